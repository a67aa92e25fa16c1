import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65_534;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of the test's own, which it may stop and crash. It needs pg_ctl on PATH, or Debian's package. */
export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'charity-postgres-'));
  // PostgreSQL will not run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const debian = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((v) => join(DEBIAN_HOME, v, 'bin'))
    : [];
  const env = { PATH: [process.env.PATH, ...debian].join(':') };
  const control = (...args: string[]) =>
    promisify(execFile)('pg_ctl', ['-D', 'data', ...args], { ...user, cwd: folder, env });

  const port = await freePort();
  const start = () => control('start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  /** "fast" ends each session with a notice; "immediate" is a crash. */
  const stop = (mode: 'fast' | 'immediate') => control('stop', '-m', mode);
  await control('initdb', '-o', '-U postgres -A trust -E UTF8 --no-sync');
  await start();

  /** Freezes this cluster's processes. Their sockets stay open, and nothing answers. */
  async function whileHung(work: () => Promise<unknown>) {
    const main = parseInt(readFileSync(join(folder, 'data', 'postmaster.pid'), 'utf8'));
    process.kill(main, 'SIGSTOP');
    const { stdout } = await promisify(execFile)('pgrep', ['-P', String(main)]);
    const children = stdout.trim().split('\n').map(Number);
    for (const id of children) process.kill(id, 'SIGSTOP');
    await work().finally(() => [...children, main].forEach((id) => process.kill(id, 'SIGCONT')));
  }

  async function remove() {
    if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
    rmSync(folder, { recursive: true });
  }
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, whileHung, remove };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
