import { z } from 'zod';

export const errorReply = z.object({
  /** Stable and snake_case; the app translates it, and falls back on `message`. */
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  nextAllowedAt: z.iso.datetime().optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** A refusal, as the server throws it and as clients catch it. Status 0 means no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
    options?: ErrorOptions,
  ) {
    super(reply.message, options);
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return [0, 401, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function unreachable(cause: unknown): ApiError {
  return new ApiError(0, { code: 'unreachable', message: 'The server cannot be reached.' }, { cause });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw unreachable(cause);
  }
}

/** A page from a proxy or a Wi-Fi portal counts as no answer. */
export function readRefusal(status: number, text: string): ApiError {
  const refusal = errorReply.safeParse(parseJson(text));
  return refusal.success ? new ApiError(status, refusal.data) : unreachable(refusal.error);
}

/** Returns a reply's JSON or throws its refusal. */
export function readReply(status: number, text: string): unknown {
  if (status >= 400) throw readRefusal(status, text);
  return parseJson(text);
}
