import { signInWithApple } from '@charity/rules/contract/auth';
import { deleteMe, getMe } from '@charity/rules/contract/me';
import { getFeatures } from '@charity/rules/contract/server';
import { UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { sha256 } from '../core/hash';
import { newSigningKey, startAppleStandIn } from '../testing/apple';
import { startTestServer, TEST_NOW, type TestServer } from '../testing/server';

let apple: Awaited<ReturnType<typeof startAppleStandIn>>;
let server: TestServer;
beforeAll(async () => {
  apple = await startAppleStandIn();
  server = await startTestServer({ env: { ...apple.env, LOG_LEVEL: 'silent' } });
});
afterEach(() => {
  apple.state.isDown = false;
});
afterAll(() => server.close().then(apple.close));

const REFUSED = { status: 401, reply: { code: 'apple_refused' } };
const present = (identityToken: string, extra = {}) =>
  server.call(signInWithApple, { body: { identityToken, ...extra } });
const signIn = async (claims: JWTPayload, extra = {}) => present(await apple.issue(claims), extra);

test("when Apple's keys cannot be fetched, the answer is to try again, not a refusal", async () => {
  // New settings, because keys that were fetched once are remembered.
  server.ctx.settings.apple = { ...server.ctx.settings.apple };
  apple.state.isDown = true;
  await expect(signIn({ sub: 'early' })).rejects.toMatchObject({ status: 503 });
});

test('a token alone signs in, and the same subject always reaches the same account', async () => {
  expect((await server.call(getFeatures)).appleSignIn).toBe(true);
  const firsts = await Promise.all([1, 2, 3].map(() => signIn({ sub: '001.a' }, { name: 'ليلى حداد' })));
  const later = await signIn(
    { sub: '001.a', email: 'new@example.com', email_verified: true },
    { name: 'Other' },
  );
  expect(firsts.map(({ user }) => user)).toEqual([later.user, later.user, later.user]);
  expect(later.user).toMatchObject({ displayName: 'ليلى حداد', email: null, houseId: null });
});

test.each([
  [true, true],
  ['true', true],
  [false, false],
  ['false', false],
  [undefined, false],
])('email_verified %j reaches an existing email account: %s', async (verified, isLinked) => {
  const member = await server.signUp();
  const { user } = await signIn({
    sub: member.id,
    email: member.email.toUpperCase(),
    email_verified: verified,
  });
  expect([user.id === member.id, user.email]).toEqual([isLinked, isLinked ? member.email : null]);
});

test.each<[string, JWTPayload]>([
  ['for another app', { aud: 'org.example.other' }],
  ['from another issuer', { iss: 'https://example.com' }],
  ['that has expired', { exp: Date.parse(TEST_NOW) / 1000 - 1 }],
  ['that never expires', { exp: undefined }],
  ['with no subject', { sub: undefined }],
])('a token %s is refused', async (_what, claims) => {
  await expect(signIn({ sub: 'x', ...claims })).rejects.toMatchObject(REFUSED);
});

test('a token that Apple did not sign is refused', async () => {
  const forged = await apple.issue({ sub: 'x' }, newSigningKey().privateKey);
  for (const token of [forged, new UnsecuredJWT({ sub: 'x' }).encode(), 'nonsense']) {
    await expect(present(token)).rejects.toMatchObject(REFUSED);
  }
});

test('a token issued with a nonce needs that nonce', async () => {
  const claims = { sub: 'nonce', nonce: sha256('raw') };
  for (const nonce of [undefined, 'other', claims.nonce]) {
    await expect(signIn(claims, { nonce })).rejects.toMatchObject(REFUSED);
  }
  expect((await signIn(claims, { nonce: 'raw' })).token).toBeTruthy();
});

test('deleting the account revokes it at Apple', async () => {
  const { token } = await signIn({ sub: 'leaver' }, { authorizationCode: 'abc' });
  expect((await server.withToken(token).call(deleteMe)).revokeAppleByHand).toBe(false);
  expect(apple.state.revoked).toEqual(['refresh-abc']);
});

test('Apple being down stops neither a sign-in nor a deletion, and the runner is told to revoke by hand', async () => {
  const withToken = await signIn({ sub: 'before' }, { authorizationCode: 'abc' });
  apple.state.isDown = true;
  const withoutToken = await signIn({ sub: 'during' }, { authorizationCode: 'def' });
  for (const { token } of [withToken, withoutToken]) {
    expect((await server.withToken(token).call(deleteMe)).revokeAppleByHand).toBe(true);
    await expect(server.withToken(token).call(getMe)).rejects.toMatchObject({ status: 401 });
  }
});
