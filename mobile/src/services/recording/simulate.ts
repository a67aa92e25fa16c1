import { getScoringBasis } from '@charity/rules/contract/points';
import type { Training } from '@charity/rules/cues/training';
import { simulatedRun } from '@charity/rules/recording/simulation';
import { api } from '../api';
import { queuedUploads } from '../sync/uploadQueue';
import type { Tracker } from './tracker';

const FRAMES = 60;
const FRAME_MS = 60;

async function plotRun(accountId: string, training?: Training) {
  // The queue is read first, so an activity that uploads meanwhile is in one list or the other.
  const queued = (await queuedUploads(accountId)).map(({ startedAt, endedAt }) => ({
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
  }));
  const { asOf, recent, plans = [] } = await api(getScoringBasis);
  const now = Date.parse(asOf);
  const held = plans.filter(({ startsAtMs, endsAtMs }) => startsAtMs <= now && now < endsAtMs);
  const planSinceMs = Math.max(0, ...held.map(({ startsAtMs }) => startsAtMs));
  return simulatedRun([...queued, ...recent], now, Math.random(), { training, planSinceMs });
}

/** Plays a made-up run through the real recorder and storage, in a few seconds. */
export async function playSimulatedRun(tracker: Tracker, training?: Training): Promise<void> {
  const fixes = await plotRun(tracker.accountId, training);
  const recording = await tracker.startSimulated(fixes[0]?.t ?? 0, training);
  const perFrame = Math.ceil(fixes.length / FRAMES);
  for (let from = 0; from < fixes.length; from += perFrame) {
    await recording.addFixes(fixes.slice(from, from + perFrame));
    await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    if (tracker.state.recording?.header.id !== recording.snapshot.header.id) return;
  }
  await recording.mark('finish', fixes.at(-1)?.t ?? 0);
}
