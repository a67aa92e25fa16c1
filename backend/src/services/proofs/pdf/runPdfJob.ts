import { ApiError } from '@charity/rules/contract/errors';
import { proofFault } from '@charity/rules/proofs/faults';
import type { Redaction } from '@charity/rules/proofs/redaction';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import pidusage from 'pidusage';
import type { JobRequest, JobResult } from './answerParent';
import { jobProgram, type JobName } from './jobProgram';

/** A page of text takes a third of a second and 150 MB, and a colour scan 180 MB. */
const LIMITS = { timeMs: 90_000, memoryBytes: 256 * 2 ** 20 };
const WATCH_INTERVAL_MS = 20;

function start(program: URL): ChildProcess {
  return fork(program, {
    execArgv: ['--expose-gc', '--max-semi-space-size=2'],
    // None of the server's secrets. These two make the allocators hand freed pictures straight back to the system.
    env: { MALLOC_MMAP_THRESHOLD_: '65536', MIMALLOC_PURGE_DELAY: '0' },
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'pipe', 'ipc'],
  });
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** V8's own limit covers neither pictures nor canvases, so the process is measured from outside. */
async function watch(child: ChildProcess, limits: typeof LIMITS): Promise<never> {
  const errorOutput = child.stderr && text(child.stderr);
  const deadlineMs = performance.now() + limits.timeMs;
  while (child.pid && isRunning(child)) {
    // A process that has just ended cannot be measured, and its exit says more.
    const [usage] = await Promise.allSettled([pidusage(child.pid)]);
    if (usage.status === 'fulfilled' && usage.value.memory > limits.memoryBytes)
      throw proofFault('too_heavy');
    if (performance.now() > deadlineMs) throw proofFault('too_slow');
    await setTimeout(WATCH_INTERVAL_MS);
  }
  // The system or the canvas gave up on an allocation.
  if (child.signalCode) throw proofFault('too_heavy');
  throw new Error(`The PDF renderer failed: ${await errorOutput}`);
}

async function resultOf(
  child: ChildProcess,
  pdf: Uint8Array,
  redaction: Redaction | null,
): Promise<JobResult> {
  child.send({ sizeBytes: pdf.length, redaction } satisfies JobRequest);
  // Sending fails only if the process has ended, which `watch` explains better.
  const [[result]] = await Promise.all([
    once(child, 'message') as Promise<[JobResult]>,
    Promise.allSettled([child.stdin && pipeline([pdf], child.stdin)]),
  ]);
  return result;
}

/** Runs a job in a process of its own, which is ended once it takes too much time or memory. */
export async function runPdfJob(
  name: JobName,
  pdf: Uint8Array,
  redaction: Redaction | null,
  limits = LIMITS,
): Promise<Uint8Array> {
  const child = start(await jobProgram(name));
  await once(child, 'spawn');
  const ended = new Promise((resolve) => child.once('exit', resolve));
  try {
    const result = await Promise.race([resultOf(child, pdf, redaction), watch(child, limits)]);
    if ('refusal' in result) throw new ApiError(400, result.refusal);
    return result.pdf;
  } finally {
    child.kill('SIGKILL');
    await ended;
  }
}
