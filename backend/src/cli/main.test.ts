import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { launch, scratchFolder, startProcess } from '../testing/process';

test('a stop lets the request under way finish, and a busy port is explained', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await startProcess({ env });
  const token = await server.signUp('runner@example.com');

  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.address}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');
  const stopped = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.address}/health`)).rejects.toThrow(), { timeout: 5000 });
  const [response] = await once(slow.end('{"displayName":"Last one in"}'), 'response');
  expect(await json(response)).toMatchObject({ displayName: 'Last one in' });
  expect((await stopped).code).toBe(0);

  const taken = createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  onTestFinished(() => void taken.close());
  const { port } = taken.address() as AddressInfo;
  expect(await launch([], { env: { ...env, PORT: String(port) } }).exited).toEqual({
    code: 1,
    output: `Cannot listen on 127.0.0.1 port ${port}: it is in use. Set another PORT or HOST.\n`,
  });
});

test.each([
  [[], { NODE_ENV: 'production' }, /^Check these settings:\n {2}DATABASE_URL/],
  [['backup', 'never.gz'], {}, /^There is no database in /],
  [['restore', 'never.gz'], {}, /^never.gz does not exist/],
])('%j with %j is refused in plain words, and makes no database', async (args, env, message) => {
  const DATA_DIR = join(scratchFolder(), 'data');
  expect(await launch(args, { env: { ...env, DATA_DIR } }).exited).toEqual({
    code: 1,
    output: expect.stringMatching(message),
  });
  expect(existsSync(DATA_DIR)).toBe(false);
});
