import type { CheckedInputOf, Endpoint, RawEndpoint, ReplyOf } from '@charity/rules/contract/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Context, Operator, Warn } from '../core/context';

interface CallerByAccess {
  public: undefined;
  member: Caller;
  operator: Operator;
}

type Call<E extends RawEndpoint> = CheckedInputOf<E> & {
  user: CallerByAccess[E['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

interface RouteOptions {
  /** In bytes, where the default is too small. */
  bodyLimit?: number;
  /** It sends mail or decodes a picture, so an hour allows what a minute otherwise would. */
  isCostly?: boolean;
  /** Runs once the caller is admitted, and before the body is read. */
  beforeBody?: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
}

export interface Route extends RouteOptions {
  endpoint: RawEndpoint & Partial<Endpoint>;
  handle(ctx: Context, call: object): unknown;
}

/** Answers a contract endpoint. Access, input and the reply's shape are checked around the handler. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
  options?: RouteOptions,
): Route {
  return { endpoint, handle, ...options };
}

/** As `route`, but the handler sets its own headers on `reply` and returns a Buffer, a string or a stream. */
export function rawRoute<const E extends RawEndpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => unknown,
  options?: RouteOptions,
): Route {
  return { endpoint, handle, ...options };
}

export const DONE = { ok: true } as const;

export function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function warnFor(request: FastifyRequest): Warn {
  return (err) => void request.log.warn({ req: request, err }, 'carried on after a failure');
}
