import { DrizzleQueryError } from 'drizzle-orm';

// Libraries quote the values that they choke on, and mail servers repeat the address.
const QUOTED_OR_ADDRESS = /".*"|'.*'|[^\s@]{1,64}@\S+/gs;

/** An error and its causes for the log, without the codes, tokens, addresses or routes that they may carry. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `A ${typeof error} was thrown`;
  // Drizzle's message lists the bound values.
  const message =
    error instanceof DrizzleQueryError
      ? `in ${error.query.slice(0, 300)}`
      : error.message.replace(QUOTED_OR_ADDRESS, '…').slice(0, 500);
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  return `${error.name}${code}: ${message}${error.cause ? `; caused by ${describeError(error.cause)}` : ''}`;
}

/** Where it was thrown. A stack begins with the message, which is left out. */
export function stackFrames({ stack = '', message }: Error): string {
  return (stack.replace(message, '').match(/^ +at .*$/gm) ?? []).join('\n');
}
