import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';

const SCRIPT = 'console.log("run");'.repeat(1000);
const root = mkdtempSync(join(tmpdir(), 'charity-'));
function write(path: string, content: string) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}

let server: TestServer;
beforeAll(async () => {
  write('app/index.html', 'the app');
  write('app/_expo/static/js/web/index-1a2b.js', SCRIPT);
  write('secret.txt', 'secret');
  server = await startTestServer({ webBuildDirs: { app: join(root, 'app'), admin: join(root, 'admin') } });
});
afterAll(() => server.close().then(() => rmSync(root, { recursive: true })));

test('the root leads to the app', async () => {
  expect((await server.inject({ url: '/' })).headers.location).toBe('/app');
});

test.each(['/app', '/app/', '/app/plans', '/app/transparency/2027-01?from=a.b'])(
  '%s is the app',
  async (url) => {
    const { statusCode, body, headers } = await server.inject({ url });
    expect([statusCode, body, headers['cache-control']]).toEqual([200, 'the app', 'no-cache']);
  },
);

test('a script is compressed, and cached for good', async () => {
  const { rawPayload, headers } = await server.inject({
    url: '/app/_expo/static/js/web/index-1a2b.js',
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(gunzipSync(rawPayload).toString()).toBe(SCRIPT);
  expect(headers['cache-control']).toContain('immutable');
});

test.each([
  '/app/old.js',
  '/admin/api/nothing',
  '/application',
  '/app/..%2fsecret.txt',
  '/app/%00',
  '/app/%',
])('%s is refused in JSON, not answered with a page', async (url) => {
  const response = await server.inject({ url });
  expect([400, 403, 404]).toContain(response.statusCode);
  expect(response.json()).toHaveProperty('code');
});

test('a missing build says how to make it, and is served once it is there', async () => {
  expect((await server.inject({ url: '/admin' })).json().message).toContain('npm start');
  write('admin/index.html', 'the back office');
  expect((await server.inject({ url: '/admin/months' })).body).toBe('the back office');
});
