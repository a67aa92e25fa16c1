// Bundles the programs that the server starts for each PDF.
import { build } from 'esbuild';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { BUNDLE_OPTIONS } from './bundleOptions.mjs';

const outdir = 'backend/dist/pdf';
const entryPoints = ['backend/src/services/proofs/pdf/*.job.ts'];
const { outputFiles } = await build({ ...BUNDLE_OPTIONS, entryPoints, outdir, write: false });

mkdirSync(outdir, { recursive: true });
for (const { path, contents } of outputFiles) {
  // Another server of this checkout may be starting the program at this moment.
  writeFileSync(`${path}.${process.pid}`, contents);
  renameSync(`${path}.${process.pid}`, path);
}
