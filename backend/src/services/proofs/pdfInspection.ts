import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { z } from 'zod';

const TIME_LIMIT_MS = 45_000;
const verdict = z.enum(['readable', 'locked', 'damaged', 'too_long']);

// Inline, so that it is found in the sources and in the packaged bundle alike.
const INSPECTOR = `
  import { buffer } from 'node:stream/consumers';
  const [pdfjsUrl, maxPages] = process.argv.slice(1);
  const data = new Uint8Array(await buffer(process.stdin));
  const { getDocument } = await import(pdfjsUrl);
  async function inspect() {
    const pdf = await getDocument({ data, isEvalSupported: false, verbosity: 0 }).promise;
    if (pdf.numPages > Number(maxPages)) return 'too_long';
    for (let page = 1; page <= Math.max(1, pdf.numPages); page++) await pdf.getPage(page);
    return 'readable';
  }
  const found = await inspect().catch((error) => (error.name === 'PasswordException' ? 'locked' : 'damaged'));
  process.stdout.write('\\n' + found, () => process.exit());
`;

/**
 * Opens every page with the library that will later draw it. That happens in a process of its own: on Node, pdf.js
 * parses on the main thread and replaces built-ins such as JSON.parse with slower polyfills.
 */
export async function inspectPdf(bytes: Buffer, maxPages: number): Promise<z.infer<typeof verdict>> {
  const pdfjs = createRequire(import.meta.url).resolve('pdfjs-dist/legacy/build/pdf.min.mjs');
  const flags = ['--input-type=module', '--max-old-space-size=512'];
  const run = promisify(execFile)(
    process.execPath,
    [...flags, '--eval', INSPECTOR, pathToFileURL(pdfjs).href, String(maxPages)],
    { timeout: TIME_LIMIT_MS },
  );
  try {
    const [{ stdout }] = await Promise.all([run, run.child.stdin && pipeline([bytes], run.child.stdin)]);
    return verdict.parse(stdout.split('\n').at(-1));
  } catch (error) {
    // It ran out of time or memory, as it would on a reader's phone.
    if (run.child.signalCode) return 'damaged';
    throw error;
  }
}
