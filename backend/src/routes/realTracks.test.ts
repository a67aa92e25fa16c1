import { editActivity, saveActivity, type ActivityType } from '@charity/rules/contract/activities';
import { finishedRecording } from '@charity/rules/recording/finish';
import type { Fix } from '@charity/rules/recording/fix';
import { measureTrack } from '@charity/rules/recording/replay';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';

/** Real recordings are not ours to commit. Any that lie beside the checkout are tried too. */
const FOLDER = new URL('../../../../shared/tracks/', import.meta.url);
const files = existsSync(FOLDER) ? readdirSync(FOLDER).filter((name) => name.endsWith('.json')) : [];

interface Track {
  type: ActivityType | 'ride';
  points: Fix[];
}

const madeUp = (type: Track['type'], metresPerSecond: number): Track => ({
  type,
  points: Array.from({ length: 900 }, (_, second) => ({
    t: Date.UTC(2026, 5, 1, 6, 0, second),
    lat: 48.85 + (second * metresPerSecond) / 111_195,
    lon: 2.35 + Math.sin(second / 40) / 5000,
  })),
});

const tracks: [string, Track][] = [
  ['a made-up run', madeUp('run', 3)],
  ['a made-up ride', madeUp('ride', 8)],
  ...files.map((name): [string, Track] => [name, JSON.parse(readFileSync(new URL(name, FOLDER), 'utf8'))]),
];

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.each(tracks)('%s earns only if it was on foot, whatever its date or type becomes', async (_, track) => {
  const type = track.type === 'ride' ? 'run' : track.type;
  const totals = measureTrack(type, track.points);
  if (!totals) throw new Error('The track has no usable fix.');
  const { upload } = finishedRecording({ id: randomUUID(), type, timeZone: 'UTC' }, totals);
  const endMs = server.clock.now().getTime();
  const justNow = {
    ...upload,
    id: randomUUID(),
    startedAt: new Date(endMs - (totals.endedAt - totals.startedAt)).toISOString(),
    endedAt: new Date(endMs).toISOString(),
  };

  const member = await server.signUp();
  const params = { id: justNow.id };
  const replies = [
    await member.call(saveActivity, { body: upload }),
    await member.call(saveActivity, { body: justNow }),
    await member.call(editActivity, { params, body: { type: type === 'run' ? 'walk' : 'run' } }),
  ];
  for (const { activity } of replies) {
    expect([activity.distanceM, activity.zeroReason, activity.points > 0]).toEqual(
      track.type === 'ride' ? [upload.distanceM, 'too_fast', false] : [upload.distanceM, null, true],
    );
  }
});

test('real recordings were among them', ({ skip }) => {
  skip(!existsSync(FOLDER), 'No recordings lie beside the checkout, so only made-up tracks were tried.');
  expect(files.length).toBeGreaterThan(0);
});
