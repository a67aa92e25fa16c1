import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type JobName = 'shrinkScans' | 'drawPages';

const IS_CHECKOUT = import.meta.url.endsWith('.ts');
const ROOT = new URL(IS_CHECKOUT ? '../../../../../' : '../../../', import.meta.url);

let isBundled = !IS_CHECKOUT;

/** A job's program. Even a checkout runs it bundled: under tsx, pdf.js takes twice the memory. */
export async function jobProgram(name: JobName): Promise<URL> {
  if (!isBundled)
    await promisify(execFile)(process.execPath, ['scripts/package/bundlePdfJobs.mjs'], { cwd: ROOT });
  isBundled = true;
  return new URL(`backend/dist/pdf/${name}.job.js`, ROOT);
}
