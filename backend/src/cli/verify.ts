import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import { sha256Hex } from '@charity/rules/fund/statement';
import {
  CannotVerify,
  DOWNLOAD_TIMEOUT_MS,
  publicServer,
  type Device,
} from '@charity/rules/transparency/publicServer';
import { verifyDonations, type Verdict } from '@charity/rules/transparency/verifyDonations';
import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const computer: Device = {
  async get(url) {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, retryAfter: response.headers.get('retry-after'), bytes };
  },
  sha256: (bytes) => hash('sha256', bytes),
  utf8: (bytes) => new TextDecoder().decode(bytes),
  wait: setTimeout,
};

/** Takes any address of the site as people paste it, a month's link included. */
function originOf(typed: string): string {
  const address = typed.trim();
  const scheme = /^(localhost|127\.0\.0\.1)\b/.test(address) ? 'http' : 'https';
  const url = URL.parse(address.includes('://') ? address : `${scheme}://${address}`);
  if (url && ['http:', 'https:'].includes(url.protocol)) return url.origin;
  throw new CannotVerify(
    'bad_input',
    `"${typed}" is not a web address. Give one such as https://run.example.org.`,
  );
}

function report({ problems, statements, takenDown, proofsChecked }: Verdict): string[] {
  const latest = new Map(statements.map((sealed) => [sealed.month, sealed]));
  const sound = [...latest.values()].filter(
    ({ month }) => !problems.some((problem) => problem.month === month),
  );
  const head = statements.at(-1);
  const checked = `${statements.length} statement(s) and ${proofsChecked} proof(s)`;
  const success = head
    ? `Everything adds up: ${checked}. To be sure later that none was rewritten, add:\n  --seen ${head.hash}`
    : 'Nothing has been published yet.';
  return [
    ...sound.map((sealed) => {
      const { owed, paid, shortfall } = balancesOf(sealed).total;
      const unpaid = isZero(shortfall) ? '' : `, ${shortfall} still to pay`;
      return `ok    ${sealed.month}  revision ${sealed.revision}: ${sealed.currency} ${owed} owed, ${paid} paid${unpaid}`;
    }),
    // Quoted, so that a server's text cannot pass for a line of this report.
    ...takenDown.map(({ sha256, note }) => `note  proof ${sha256} was taken down: ${JSON.stringify(note)}`),
    ...problems.map(({ month, message }) => `FAIL  ${month ? `${month}  ` : ''}${message}`),
    problems.length > 0 ? `${problems.length} mismatch(es) in ${checked}.` : success,
  ];
}

/** The exit code is 0 if all is well, 1 on a mismatch and 2 where no verdict can be given. */
export async function verifyCommand(
  address: string,
  seen?: string,
): Promise<{ exitCode: number; output: string }> {
  try {
    // The app shows a hash in groups of eight.
    const seenHash = seen?.replace(/\s/g, '').toLowerCase();
    if (!sha256Hex.optional().safeParse(seenHash).success) {
      throw new CannotVerify('bad_input', "--seen takes a statement's SHA-256: 64 hexadecimal digits.");
    }
    const verdict = await verifyDonations(publicServer(originOf(address), computer), { seenHash });
    return { exitCode: verdict.problems.length > 0 ? 1 : 0, output: report(verdict).join('\n') };
  } catch (error) {
    if (error instanceof CannotVerify) return { exitCode: 2, output: error.message };
    throw error;
  }
}
