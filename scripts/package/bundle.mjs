// Bundles the server, so that an installed copy runs the locked versions and needs no TypeScript.
import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { BUNDLE_OPTIONS } from './bundleOptions.mjs';
import './bundlePdfJobs.mjs';

// As deep as backend/src/core/paths.ts, whose relative paths must still hold.
const outdir = 'backend/dist/cli';

rmSync(outdir, { recursive: true, force: true });
await build({ ...BUNDLE_OPTIONS, entryPoints: ['backend/src/cli/main.ts'], outdir, splitting: true });
