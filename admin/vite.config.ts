import react from '@vitejs/plugin-react';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

/** pdf.js fetches its fonts, character maps and the decoders for scans by name, so they are copied as they are. */
function pdfjsData(): Plugin {
  const manifest = createRequire(import.meta.url).resolve('pdfjs-dist/package.json');
  const { version } = JSON.parse(readFileSync(manifest, 'utf8')) as { version: string };
  return {
    name: 'pdfjs-data',
    generateBundle() {
      for (const folder of ['cmaps', 'iccs', 'standard_fonts', 'wasm']) {
        for (const name of readdirSync(join(dirname(manifest), folder))) {
          const source = readFileSync(join(dirname(manifest), folder, name));
          this.emitFile({ type: 'asset', fileName: `assets/pdfjs-${version}/${folder}/${name}`, source });
        }
      }
    },
  };
}

export default defineConfig({
  base: '/admin/',
  plugins: [react(), pdfjsData()],
  // For `npm run dev`: the app's pages, bundles and reloads are Metro's, and the rest is the API.
  server: {
    proxy: {
      '^/(app|assets|mobile|rules|node_modules|_expo|hot|message|symbolicate)\\b': {
        target: `http://localhost:${process.env.DEV_METRO_PORT}`,
        ws: true,
      },
      '^/admin$': { target: 'unused', bypass: () => '/admin/' },
      '^/(?!admin/(?!api/))': `http://127.0.0.1:${process.env.DEV_SERVER_PORT}`,
    },
  },
  build: {
    // The viewer runs in phones' web views, which lag behind browsers.
    target: ['chrome100', 'safari15.4', 'firefox115'],
    chunkSizeWarningLimit: 700,
    rolldownOptions: { input: ['index.html', 'viewer.html'] },
  },
});
