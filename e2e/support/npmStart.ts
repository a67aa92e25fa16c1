import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { requestFor } from '@charity/rules/contract/endpoint';
import { readReply } from '@charity/rules/contract/errors';
import { test as base, expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The product as `npm start` serves it: its own process, the real clock, and a new database on disk. */
export const test = base.extend({
  product: async ({ playwright }, provide, testInfo) => {
    const env = {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      DATA_DIR: testInfo.outputPath('data'),
    };
    const child = spawn('npm', ['start'], { env, detached: true });
    const closed = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

    async function printed(pattern) {
      await expect.poll(() => output, { timeout: 120_000 }).toMatch(pattern);
      return pattern.exec(output)[1];
    }
    const codeFor = (email) => printed(new RegExp(`code for ${email}: (\\d{6})`));

    try {
      const url = await printed(/(http:\S+)\/app/);
      const http = await playwright.request.newContext({ baseURL: url });
      const callerWith = (token) => async (target, input) => {
        const { method, url: path, json } = requestFor(target, input);
        const headers = {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        };
        const response = await http.fetch(path, { method, headers, data: json });
        return readReply(response.status(), await response.text());
      };
      async function signUp(email) {
        await callerWith()(requestCode, { body: { email } });
        const { token } = await callerWith()(verifyCode, { body: { email, code: await codeFor(email) } });
        return { call: callerWith(token) };
      }
      await provide({ url, codeFor, signUp });
    } finally {
      if (child.exitCode === null) process.kill(-child.pid, 'SIGTERM');
      await closed;
    }
  },

  baseURL: ({ product }, provide) => provide(product.url),
});
