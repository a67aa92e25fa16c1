import { checkReply } from '@charity/rules/contract/checkReply';
import {
  requestFor,
  type Endpoint,
  type InputArgs,
  type RawEndpoint,
  type ReplyOf,
} from '@charity/rules/contract/endpoint';
import { ApiError, readRefusal, readReply, unreachable } from '@charity/rules/contract/errors';
import { exportMe } from '@charity/rules/contract/me';
import { SERVER_URL } from '../config/server';
import { markOffline } from './connection';
import { noteServerTime } from './serverClock';
import { currentAccountId, noteRefusedToken, sessionToken } from './session';

const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 60_000;
/** An export can run to tens of megabytes. */
const EXPORT_TIMEOUT_MS = 300_000;

/** The full address of a path that the server gave, such as an avatar's. */
export const serverUrl = (path: string) => SERVER_URL + path;

type Request = ReturnType<typeof requestFor>;

async function send({ method, url, json }: Request, token: string | null) {
  const abort = new AbortController();
  const readTimeoutMs = url === exportMe.path ? EXPORT_TIMEOUT_MS : READ_TIMEOUT_MS;
  const timer = setTimeout(() => abort.abort(), method === 'GET' ? readTimeoutMs : WRITE_TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl(url), {
      method,
      body: json,
      signal: abort.signal,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    return { status: response.status, date: response.headers.get('date'), text: await response.text() };
  } catch (cause) {
    markOffline();
    throw unreachable(cause);
  } finally {
    clearTimeout(timer);
  }
}

async function tokenOf(accountId: string | null): Promise<string | null> {
  const token = await sessionToken().catch((cause: unknown) => {
    throw unreachable(cause);
  });
  if (accountId !== currentAccountId()) {
    throw new ApiError(401, { code: 'signed_out', message: 'This account is no longer signed in.' });
  }
  return token;
}

/** Calls the server for one account, and never with another's token. Every failure is an ApiError. */
async function exchange<Reply>(
  accountId: string | null,
  { access }: Pick<Endpoint, 'access'>,
  request: Request,
  read: (status: number, text: string) => Reply,
): Promise<Reply> {
  const token = access === 'public' ? null : await tokenOf(accountId);
  const { status, date, text } = await send(request, token);
  try {
    const reply = read(status, text);
    noteServerTime(date);
    return reply;
  } catch (error) {
    if (error instanceof ApiError && error.status === 0) markOffline();
    const sessionRefused = error instanceof ApiError && error.status === 401 && access !== 'public';
    if (sessionRefused && accountId !== null) await noteRefusedToken(accountId, token, error.reply.code);
    throw error;
  }
}

export function apiAs<E extends Endpoint>(
  accountId: string | null,
  target: E,
  ...input: InputArgs<E>
): Promise<ReplyOf<E>> {
  return exchange(accountId, target, requestFor(target, ...input), (status, text) =>
    checkReply(target, readReply(status, text)),
  );
}

export function api<E extends Endpoint>(target: E, ...input: InputArgs<E>): Promise<ReplyOf<E>> {
  return apiAs(currentAccountId(), target, ...input);
}

/** For a token that is no longer the session's. */
export async function apiWithToken<E extends Endpoint>(
  token: string | null,
  target: E,
  ...input: InputArgs<E>
) {
  const { status, text } = await send(requestFor(target, ...input), token);
  return checkReply(target, readReply(status, text));
}

/** For a reply that is a file rather than JSON. The caller checks that it is the file that it asked for. */
export function apiText<E extends RawEndpoint>(target: E, ...input: InputArgs<E>): Promise<string> {
  return exchange(currentAccountId(), target, requestFor(target, ...input), (status, text) => {
    if (status >= 400) throw readRefusal(status, text);
    return text;
  });
}
