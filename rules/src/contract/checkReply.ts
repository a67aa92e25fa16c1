import type { z } from 'zod';
import type { Endpoint, ReplyOf } from './endpoint';
import { unreachable } from './errors';

/** A name that this release does not know, such as a new activity type, where it knows others. */
function isNewName(issue: z.core.$ZodIssue): boolean {
  if (issue.code === 'invalid_value') return typeof issue.input === 'string';
  if (issue.code !== 'invalid_union' || !issue.discriminator) return false;
  return typeof (issue.input as Record<string, unknown>)[issue.discriminator] === 'string';
}

/** JSON of another shape is from a proxy or a Wi-Fi portal, so it is no answer. A newer server's reply passes. */
export function checkReply<E extends Endpoint>(target: E, body: unknown): ReplyOf<E> {
  const { data, error } = target.response.safeParse(body, { reportInput: true });
  if (error && !error.issues.every(isNewName)) throw unreachable(error);
  return (error ? body : data) as ReplyOf<E>;
}
