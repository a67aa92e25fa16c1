import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '@charity/rules/contract/endpoint';
import { readReply, unreachable } from '@charity/rules/contract/errors';
import { updateMe } from '@charity/rules/contract/me';
import type { HouseId } from '@charity/rules/houses';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

interface Launch {
  /** Settings. None is inherited, so a developer's own DATABASE_URL is never reached. */
  env?: Record<string, string>;
  /** The checkout's own command by default. */
  command?: string[];
  cwd?: string;
}

/** It is removed when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'charity-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the command as an operator would. It is killed when the test ends. */
export function launch(args: string[], options: Launch = {}) {
  const {
    env,
    cwd = ROOT,
    command = [process.execPath, '--import', 'tsx', 'backend/src/cli/main.ts'],
  } = options;
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  onTestFinished(() => stop('SIGKILL').then(() => undefined));

  async function waitFor(pattern: RegExp): Promise<RegExpExecArray> {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      if (child.exitCode !== null) throw new Error(`It ended without printing ${pattern}:\n${output}`);
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }

  return { exited, stop, waitFor, output: () => output };
}

export function httpClient(address: string, token?: string) {
  return async <E extends Endpoint>(target: E, ...input: InputArgs<E>): Promise<ReplyOf<E>> => {
    const { method, url, json } = requestFor(target, ...input);
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const [status, text] = await fetch(address + url, { method, headers, body: json })
      .then(async (response) => [response.status, await response.text()] as const)
      .catch((cause: unknown) => Promise.reject(unreachable(cause)));
    return readReply(status, text) as ReplyOf<E>;
  };
}

/** A server in a process of its own, once it listens. */
export async function startProcess(options: Launch, args: string[] = []) {
  const running = launch(args, options);
  const [, address] = await running.waitFor(/(http:\S+)\/app/);
  const call = httpClient(address);
  const codeFor = async (email: string) =>
    (await running.waitFor(new RegExp(`code for ${email}: (\\d{6})`)))[1];

  /** Returns the session token. */
  async function signUp(email: string, houseId: HouseId = 'water'): Promise<string> {
    await call(requestCode, { body: { email } });
    const { token } = await call(verifyCode, { body: { email, code: await codeFor(email) } });
    await httpClient(address, token)(updateMe, { body: { houseId } });
    return token;
  }

  return { ...running, address, call, codeFor, signUp };
}
