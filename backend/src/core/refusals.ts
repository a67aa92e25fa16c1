import { ApiError, type ErrorReply } from '@charity/rules/contract/errors';

export function refusal(
  status: number,
  code: string,
  message: string,
  extra?: Pick<ErrorReply, 'field' | 'nextAllowedAt'>,
): ApiError {
  return new ApiError(status, { code, message, ...extra });
}

/** Also the answer for what exists but is not the caller's to see. */
export const notFound = (what: string) => refusal(404, 'not_found', `This ${what} does not exist.`);

export const invalid = (field: string, message: string) => refusal(400, 'invalid', message, { field });

export const signedOut = () => refusal(401, 'signed_out', 'Sign in to continue.');

export function requireVersion(stored: number, sent: number): void {
  if (stored === sent) return;
  throw refusal(
    409,
    'stale_version',
    'This was changed in another tab or by another operator. Reload to see the latest version.',
  );
}
