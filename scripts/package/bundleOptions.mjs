import { readFileSync } from 'node:fs';

// The root package depends only on what cannot be bundled: native code, WebAssembly and pdf.js's workers.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

export const BUNDLE_OPTIONS = {
  bundle: true,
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
};
