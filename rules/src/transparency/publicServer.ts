import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '../contract/endpoint';

/** Long enough for the largest proof on a poor connection. */
export const DOWNLOAD_TIMEOUT_MS = 180_000;
const MAX_WAIT_SECONDS = 60;
const BUSY_STATUSES = [429, 502, 503, 504];

/** No verdict can be given. */
export class CannotVerify extends Error {
  constructor(
    readonly reason: 'unreachable' | 'outdated' | 'bad_input',
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** The server answered, but not with what it had published. */
export class BadAnswer extends Error {}

/** What a check needs of the computer or the phone that it runs on. */
export interface Device {
  get(url: string): Promise<{ status: number; retryAfter: string | null; bytes: Uint8Array<ArrayBuffer> }>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> | string;
  utf8(bytes: Uint8Array): string;
  wait(ms: number): Promise<void>;
}

export function parsed<T>(schema: { parse(value: unknown): T }, text: string, what: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new BadAnswer(`${what} is not in a format that this version knows`, { cause });
  }
}

/** Addresses come from the contract and never from a reply, so a server cannot send the checker elsewhere. */
export function publicServer(origin: string, device: Device) {
  async function download(url: string, retriesLeft = 3): Promise<Uint8Array<ArrayBuffer>> {
    const { status, retryAfter, bytes } = await device.get(url).catch((cause: unknown) => {
      const message = `${url} cannot be reached. Check the address and your connection.`;
      throw new CannotVerify('unreachable', message, cause);
    });
    if (status === 200) return bytes;
    if (!BUSY_STATUSES.includes(status)) throw new BadAnswer(`${url} answers ${status}`);
    if (retriesLeft === 0)
      throw new CannotVerify('unreachable', `${url} is too busy to answer. Try again later.`);
    await device.wait(Math.min(Number(retryAfter) || 1, MAX_WAIT_SECONDS) * 1000);
    return download(url, retriesLeft - 1);
  }

  async function file<E extends Endpoint>(target: E, ...input: InputArgs<E>) {
    const bytes = await download(origin + requestFor(target, ...input).url);
    return { text: () => device.utf8(bytes), sha256: () => device.sha256(bytes) };
  }

  async function json<E extends Endpoint>(target: E, ...input: InputArgs<E>) {
    const text = (await file(target, ...input)).text();
    return parsed(target.response, text, requestFor(target, ...input).url) as ReplyOf<E>;
  }

  return { file, json };
}

export type PublicServer = ReturnType<typeof publicServer>;
