import type { z } from 'zod';

/** One API call. The server's routes, its OpenAPI document and both clients are all typed from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  access: 'public' | 'member' | 'operator';
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

/** A call whose answer is not JSON, or whose body the server's handler reads itself (multipart). */
export type RawEndpoint = Omit<Endpoint, 'response'>;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type InputOf<E extends RawEndpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a route receives once it is checked. */
export type CheckedInputOf<E extends RawEndpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = z.output<E['response']>;
/** The input argument of a client call, left out when the endpoint takes nothing. */
export type InputArgs<E extends RawEndpoint> = keyof InputOf<E> extends never ? [] : [InputOf<E>];

type Values = Record<string, string | number | boolean | undefined>;

export function requestFor<E extends RawEndpoint>(target: E, ...[input]: InputArgs<E>) {
  const {
    params = {},
    query = {},
    body,
  } = (input ?? {}) as { params?: Values; query?: Values; body?: unknown };
  const path = target.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return {
    method: target.method,
    url: search ? `${path}?${search}` : path,
    json: body === undefined ? undefined : JSON.stringify(body),
  };
}
