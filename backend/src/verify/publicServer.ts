import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '@charity/rules/contract/endpoint';
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const MAX_WAIT_SECONDS = 60;

/** No verdict can be given: the server did not answer, or is not one of ours. */
export class CannotVerify extends Error {}

/** The server answered, but not with what it had published. */
export class BadAnswer extends Error {}

/** Takes any address of the site as people paste it, a month's link included. */
export function originOf(typed: string): string {
  const address = typed.trim();
  const scheme = /^(localhost|127\.0\.0\.1)\b/.test(address) ? 'http' : 'https';
  const url = URL.parse(address.includes('://') ? address : `${scheme}://${address}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new CannotVerify(`"${typed}" is not a web address. Give one such as https://run.example.org.`);
  }
  return url.origin;
}

async function download(url: string, retriesLeft = 3): Promise<Buffer> {
  const unreachable = (cause: unknown) => {
    throw new CannotVerify(`${url} cannot be reached. Check the address and your connection.`, { cause });
  };
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(unreachable);
  const bytes = Buffer.from(await response.arrayBuffer().catch(unreachable));
  if (response.ok) return bytes;
  if (![429, 502, 503, 504].includes(response.status))
    throw new BadAnswer(`${url} answers ${response.status}`);
  if (retriesLeft === 0) throw new CannotVerify(`${url} is too busy to answer. Try again later.`);
  await setTimeout(Math.min(Number(response.headers.get('retry-after')) || 1, MAX_WAIT_SECONDS) * 1000);
  return download(url, retriesLeft - 1);
}

export function parsed<T>(schema: { parse(value: unknown): T }, bytes: Buffer, what: string): T {
  try {
    return schema.parse(JSON.parse(bytes.toString()));
  } catch (cause) {
    throw new BadAnswer(`${what} is not in a format that this version knows`, { cause });
  }
}

/** Addresses come from the contract and never from a reply, so a server cannot send the checker elsewhere. */
export function publicServer(origin: string) {
  const file = <E extends Endpoint>(target: E, ...input: InputArgs<E>) =>
    download(origin + requestFor(target, ...input).url);
  const json = async <E extends Endpoint>(target: E, ...input: InputArgs<E>) =>
    parsed(target.response, await file(target, ...input), requestFor(target, ...input).url) as ReplyOf<E>;
  return { file, json };
}

export type PublicServer = ReturnType<typeof publicServer>;
