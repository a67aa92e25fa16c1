import { requestCode, signInWithApple, verifyCode } from '@charity/rules/contract/auth';
import { getMe, updateMe } from '@charity/rules/contract/me';
import { findUsers } from '@charity/rules/contract/operators';
import { getFeatures } from '@charity/rules/contract/server';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { routes } from './routes';
import { startTestServer, type TestServer } from './testing/server';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  ADMIN_EMAILS: 'ana@example.org',
};

describe('in production', () => {
  const log: string[] = [];
  let server: TestServer;
  beforeAll(async () => {
    const logStream = { write: (line: string) => void log.push(line) };
    server = await startTestServer({ env: { ...PRODUCTION, LOG_LEVEL: 'info' }, logStream });
  });
  afterAll(() => server.close());

  test('nothing local is on, and the local operator is a plain member', async () => {
    expect(Object.values(await server.call(getFeatures))).not.toContain(true);
    expect((await server.signUp({ email: 'admin@example.com' })).user.isOperator).toBe(false);
    await expect(server.call(signInWithApple, { body: { identityToken: 'x' } })).rejects.toMatchObject({
      status: 401,
    });
  });

  test.each(['/features', '/me', '/nowhere'])(
    '%s has the security headers and is not cached',
    async (url) => {
      expect((await server.inject({ url })).headers).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
    },
  );

  test('the OpenAPI document describes every route from its contract', async () => {
    const { paths } = (await server.inject({ url: '/openapi.json' })).json();
    for (const { method, path, summary } of routes.map(({ endpoint }) => endpoint)) {
      expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
    }
    const { schema } = paths['/auth/otp/verify'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['email', 'code']);
  });

  test.each([
    ['application/json', '{"email":', 400, { field: 'body' }],
    ['application/json', '', 400, { field: 'body' }],
    ['application/json', '{"email":7}', 400, { field: 'email' }],
    ['application/xml', '<email/>', 415, { code: 'bad_request' }],
  ])('a %s body of %j gets %i', async (type, payload, status, reply) => {
    const headers = { 'content-type': type };
    const response = await server.inject({ method: 'POST', url: requestCode.path, headers, payload });
    expect([response.statusCode, response.json()]).toMatchObject([status, reply]);
  });

  test('a body over the limit is refused, and the limit is named', async () => {
    await expect(server.call(requestCode, { body: { email: 'x'.repeat(2 ** 20) } })).rejects.toMatchObject({
      status: 413,
      reply: { code: 'too_large', message: expect.stringContaining('1 MB') },
    });
  });

  test('neither the log nor a failure shows an address, a code, a token or a stored value', async () => {
    const operator = await server.signUpOperator();
    await operator.call(findUsers, { query: { search: 'wanted@example.org' } });
    await server.db.execute(
      sql`alter table users add constraint broken check (display_name not like 'Private%')`,
    );
    const failure = await operator
      .call(updateMe, { body: { displayName: 'Private\n    at Home' } })
      .catch((e) => e);
    expect(failure.reply).toEqual({ code: 'server_error', message: 'Something went wrong on the server.' });

    const written = log.join('');
    expect(written).toMatch(/admin\/api\/users.*23514.*profile\.ts/s);
    for (const secret of ['example.org', 'Private', 'Home', operator.token])
      expect(written).not.toContain(secret);
    expect(written).not.toMatch(new RegExp(`(?<![\\d.])${server.codes.get(operator.email)}(?!\\d)`));
  });
});

test('rates are counted by account, then by address, and only a trusted proxy may name the address', async () => {
  const server = await startTestServer({
    env: { RATE_LIMIT_PER_MINUTE: '3', TRUSTED_PROXIES: '10.0.0.0/8' },
  });
  onTestFinished(server.close);
  const LIMITED = { status: 429, reply: { code: 'rate_limited', nextAllowedAt: expect.any(String) } };

  const [busy, quiet] = [await server.signUp(), await server.signUp()];
  await Promise.all([busy.call(getMe), busy.call(getMe)]);
  await expect(busy.call(getMe)).rejects.toMatchObject(LIMITED);
  await quiet.call(getMe);

  await server.call(requestCode, { body: { email: 'third@example.com' } });
  await expect(server.call(requestCode, { body: { email: 'fourth@example.com' } })).rejects.toMatchObject(
    LIMITED,
  );
  await server.call(verifyCode, {
    body: { email: 'third@example.com', code: server.codes.get('third@example.com') },
  });

  async function refusedOf31(remoteAddress: string, forwardedFor: (index: number) => string) {
    const responses = await Promise.all(
      Array.from({ length: 31 }, (_, index) =>
        server.inject({
          url: '/features',
          remoteAddress,
          headers: { 'x-forwarded-for': forwardedFor(index) },
        }),
      ),
    );
    return responses.filter(({ statusCode, headers }) => statusCode === 429 && headers['retry-after']).length;
  }
  expect(await refusedOf31('10.0.0.1', (index) => `192.0.2.${index}`)).toBe(0);
  expect(await refusedOf31('10.0.0.1', (index) => `192.0.2.${index}, 198.51.100.1`)).toBe(1);
  expect(await refusedOf31('203.0.113.1', (index) => `192.0.2.${index}`)).toBe(1);
});
