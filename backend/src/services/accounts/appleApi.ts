import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleSettings } from '../../core/settings';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const identityClaims = z.object({
  sub: z.string().regex(/^[\w.-]{1,255}$/),
  email: z.string().optional(),
  // Apple sends a boolean or a string, and "false" is one of the strings.
  email_verified: z.union([z.boolean(), z.string()]).optional(),
  nonce: z.string().optional(),
});
export type AppleIdentity = z.infer<typeof identityClaims>;

/** jose caches Apple's keys inside each key set. */
const keySets = new WeakMap<AppleSettings, ReturnType<typeof createRemoteJWKSet>>();

const KEY_FETCH_FAILURES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** Undefined for a token that is not good. It throws when Apple's keys cannot be fetched. */
export async function verifyIdentity(apple: AppleSettings, token: string, now: Date) {
  const keys = keySets.get(apple) ?? createRemoteJWKSet(new URL('/auth/keys', apple.url));
  keySets.set(apple, keys);
  try {
    const { payload } = await jwtVerify(token, keys, {
      issuer: ISSUER,
      audience: apple.bundleId,
      algorithms: ['RS256'],
      // Without this, jose accepts a token that never expires.
      requiredClaims: ['exp'],
      currentDate: now,
    });
    return identityClaims.safeParse(payload).data;
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code)) return undefined;
    throw error;
  }
}

async function postSigned(apple: AppleSettings, now: Date, path: string, fields: Record<string, string>) {
  if (!apple.signer) throw new Error('The Apple key is not set.');
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.signer.keyId })
    .setIssuer(apple.signer.teamId)
    .setSubject(apple.bundleId)
    .setAudience(ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + 300_000))
    .sign(apple.signer.key);
  const response = await fetch(new URL(path, apple.url), {
    method: 'POST',
    body: new URLSearchParams({ client_id: apple.bundleId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}.`);
  return text;
}

export async function fetchRefreshToken(apple: AppleSettings, code: string, now: Date): Promise<string> {
  const reply = await postSigned(apple, now, '/auth/token', { grant_type: 'authorization_code', code });
  return z.object({ refresh_token: z.string() }).parse(JSON.parse(reply)).refresh_token;
}

export async function revokeRefreshToken(apple: AppleSettings, token: string, now: Date): Promise<void> {
  await postSigned(apple, now, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
