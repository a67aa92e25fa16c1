// Bundles the server, so that an installed copy runs the locked versions and needs no TypeScript.
import { build } from 'esbuild';
import { readFileSync, rmSync } from 'node:fs';

// The root package depends only on what cannot be bundled: native code, WebAssembly and pdf.js's workers.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('backend/dist', { recursive: true, force: true });
await build({
  entryPoints: ['backend/src/cli/main.ts'],
  // As deep as backend/src/core/paths.ts, whose relative paths must still hold.
  outdir: 'backend/dist/cli',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  keepNames: true,
  external: [...Object.keys(dependencies), 'pg-native'],
  // The bundled CommonJS libraries require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
