import { asStored, readChunk } from '@charity/rules/recording/codec';
import { course, COURSE_START, seededRandom, withNoise } from '@charity/rules/recording/testing/courses';
import storage, { rows, storedBytes } from '../../testing/mocks/androidStorage';
import { gps } from '../../testing/mocks/location';
import { queuedUploads, queueUpload } from '../sync/uploadQueue';
import device from './fixtures/device-v1.json';
import fixture from './fixtures/recording-v1.json';
import { clock, EDIT, launch, play, recordingRows, started } from './testing/trackers';

const storedFixes = () =>
  recordingRows()
    .flatMap(([key, text]) => (key.endsWith('header') ? [] : readChunk(text)))
    .filter((entry) => !entry.mark);

it('killed and resumed twice, a run keeps its id and leaves out the dead time', async () => {
  const fixes = course([1680, 0, 2.5]);
  let tracker = await started();
  const { id } = tracker.state.recording.header;
  await play(tracker, fixes.slice(0, 401));
  for (const rest of [fixes.slice(600, 1001), fixes.slice(1200)]) {
    tracker = await launch();
    expect(tracker.state.recording).toMatchObject({ recovered: true, reading: { phase: 'interrupted' } });
    clock.nowMs = rest[0].t;
    await tracker.resume();
    await play(tracker, rest);
  }
  await tracker.finish();
  await tracker.save(EDIT);
  expect(await queuedUploads('runner')).toMatchObject([{ id, distanceM: 3200, movingSeconds: 1280 }]);
  expect([recordingRows(), gps.updates.size]).toEqual([[], 0]);
});

it.each([3, 10])('with a new process every %i fixes, 3,000 m reads 3,000', async (count) => {
  const fixes = course([750, 0, 4]);
  await started();
  for (let from = 0; from < fixes.length; from += count)
    await (await launch()).receive(fixes.slice(from, from + count), true);
  const tracker = await launch();
  await tracker.finish();
  expect(tracker.state.recording.finished.upload).toMatchObject({
    distanceM: 3000,
    movingSeconds: 750,
    segmentBreaks: [],
  });
  expect(recordingRows()).toHaveLength(8);
});

it('keeps the title, type and trim chosen on Finish through a kill', async () => {
  const tracker = await started({ type: 'walk' });
  await play(tracker, course([500, 0, 4.2]));
  await tracker.finish();
  await tracker.amend({ type: 'run', title: 'Along the can', trim: { startM: 0, endM: 100 } });
  const { header, finished, untrimmed } = (await launch()).state.recording;
  expect([header.title, untrimmed.distanceM]).toEqual(['Along the can', 2100]);
  expect(finished.upload).toMatchObject({ type: 'run', distanceM: 2000 });
});

it('goes back into the run after Finish, with nothing trimmed', async () => {
  const fixes = course([400, 0, 2.5]);
  const tracker = await started();
  await play(tracker, fixes.slice(0, 201));
  await tracker.finish();
  await tracker.amend({ trim: { startM: 0, endM: 100 } });
  await tracker.resume();
  expect(gps.updates.size).toBe(1);
  await play(tracker, fixes.slice(201));
  await tracker.finish();
  expect((await tracker.save(EDIT)).distanceM).toBeCloseTo(1000, -1);
});

it('finished with no signal, listens for the fix that closes the gap, and no longer', async () => {
  const fixes = course([400, 0, 2.5], [5, 0, 0]);
  const tracker = await started();
  await play(tracker, fixes.slice(0, 341));
  clock.nowMs = fixes[400].t;
  await tracker.finish();
  expect(gps.updates.size).toBe(1);
  await play(tracker, fixes.slice(401));
  expect(tracker.state.recording.finished.upload.distanceM).toBeCloseTo(1000, -1);
  expect(gps.updates.size).toBe(0);
});

it('killed at 500 random points, loses no stored fix and doubles no activity', async () => {
  const random = seededRandom(3);
  // Each call to storage is two chances to die: before it takes effect, and after.
  let chancesLeft = Infinity;
  const chance = () => {
    if (chancesLeft-- <= 0) throw new Error('Killed');
  };
  for (const method of ['setItem', 'multiSet', 'multiRemove']) {
    const real = storage[method];
    jest.spyOn(storage, method).mockImplementation(async (...args) => {
      chance();
      await real(...args);
      chance();
    });
  }
  const killedIn = new Set();

  for (let trial = 0; trial < 500; trial++) {
    rows.clear();
    chancesLeft = Infinity;
    const fixes = withNoise(course([140, 1, 2.5]), trial);
    const tracker = await started();
    const { id } = tracker.state.recording.header;
    const batches = (from, to) =>
      Array.from({ length: (to - from) / 14 }, (_, n) => fixes.slice(from + 14 * n, from + 14 * n + 14));
    const steps = [
      ...batches(0, 70).map((batch) => ['recording', () => play(tracker, batch)]),
      ['paused', () => tracker.pause()],
      ['paused', () => tracker.resume()],
      ...batches(70, 140).map((batch) => ['recording', () => play(tracker, batch)]),
      ['finishing', () => tracker.finish()],
      ['saving', () => tracker.save(EDIT).catch((error) => expect(error.message).toBe('Killed'))],
    ];

    chancesLeft = Math.floor(random() * 2 * (steps.length + 2));
    let confirmed = { fixCount: 0, distanceM: 0 };
    for (const [moment, step] of steps) {
      await step();
      if (chancesLeft < 0) {
        killedIn.add(moment);
        break;
      }
      const { latestFix, reading } = tracker.state.recording;
      confirmed = { fixCount: (latestFix.t - COURSE_START) / 1000 + 1, distanceM: reading.distanceM };
    }
    expect(chancesLeft).toBeLessThan(0);

    chancesLeft = Infinity;
    const next = await launch();
    if (next.state.recording) {
      const kept = storedFixes();
      expect(kept).toEqual(fixes.slice(0, Math.max(kept.length, confirmed.fixCount)).map(asStored));
      clock.nowMs += 3_600_000;
      if (random() < 0.5) await next.resume();
      await next.finish();
      await next.save(EDIT);
    }
    const uploads = await queuedUploads('runner');
    expect(uploads).toMatchObject([{ id }]);
    expect(uploads[0].distanceM).toBeGreaterThanOrEqual(confirmed.distanceM);
    expect(uploads[0].movingSeconds).toBeLessThanOrEqual(140);
    expect(recordingRows()).toEqual([]);
  }
  expect([...killedIn].sort()).toEqual(['finishing', 'paused', 'recording', 'saving']);
});

it("fits a six-hour run beside 30 marathons that wait to upload, within Android's limits", async () => {
  const fixes = withNoise(course([7200, 2, 2], [7200, -2, 2], [7200, 0, -2.8]), 1);
  const marathon = await started();
  await play(marathon, fixes.slice(0, 15_000));
  await marathon.finish();
  const upload = await marathon.save(EDIT);
  for (let n = 1; n < 30; n++) await queueUpload('runner', { ...upload, id: `${n}` });

  const tracker = await started();
  for (let from = 0; from < fixes.length; from += 100) await play(tracker, fixes.slice(from, from + 100));
  await tracker.finish();
  const { finished, writeFailed } = tracker.state.recording;
  expect(writeFailed).toBe(false);
  expect(storedBytes('account/runner/recording/')).toBeLessThan(600_000);
  expect((await launch()).state.recording.finished).toEqual(finished);
  await tracker.save(EDIT);
  expect(await queuedUploads('runner')).toHaveLength(31);
  expect(storedBytes()).toBeLessThan(2_000_000);
});

it("keeps a run's full chunks out of the one file that iOS rewrites with every small value", async () => {
  await play(await started(), course([1200, 0, 0]));
  const inlined = recordingRows().filter(([, text]) => text.length <= 1024);
  // The header, and the chunk being filled.
  expect(inlined).toHaveLength(2);
});

it('shows a failed write, records on, and catches up once storage works again', async () => {
  const fixes = course([300, 0, 3]);
  const tracker = await started();
  const full = jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await play(tracker, fixes.slice(0, 201));
  expect(tracker.state.recording).toMatchObject({ writeFailed: true, reading: { distanceM: 600 } });
  full.mockRestore();
  await play(tracker, fixes.slice(201));
  expect(tracker.state.recording.writeFailed).toBe(false);
  expect((await launch()).state.recording.reading.distanceM).toBe(900);
});

it('killed while saving, keeps the recording and lets it grow no more', async () => {
  const tracker = await started();
  await play(tracker, course([300, 0, 3]));
  await tracker.finish();
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
  await expect(tracker.save(EDIT)).rejects.toThrow('Killed');
  const next = await launch();
  await next.resume();
  expect(next.state.recording.finished.upload.distanceM).toBe(900);
});

it('starts nothing over an unsaved or unreadable recording, and keeps accounts apart', async () => {
  const tracker = await started();
  await expect(tracker.start('walk')).rejects.toThrow('not saved yet');
  expect((await launch('other')).state).toEqual({ status: 'ready', recording: null });

  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('disk I/O error'));
  const next = await launch();
  await expect(next.start('walk')).rejects.toThrow('not saved yet');
  await next.load();
  expect(next.state.recording.header).toEqual(tracker.state.recording.header);
});

it('opens a recording stored by the first release', async () => {
  await storage.multiSet(Object.entries(fixture));
  const tracker = await launch();
  await tracker.finish();
  expect(await tracker.save(EDIT)).toMatchObject({
    id: '6f1c1b9e-3a52-4c0e-9d55-0d6a2f6f7a10',
    startedAt: '2026-06-01T06:00:00.000Z',
    timeZone: 'Europe/Paris',
    sessionId: 'beginner-1-1',
    distanceM: 180,
    movingSeconds: 60,
    segmentBreaks: [expect.any(Number)],
  });
});

it('opens what the first release left: a run killed, resumed and paused, and an edited one unsent', async () => {
  await storage.multiSet(Object.entries(device));
  clock.nowMs = Date.parse('2027-01-06T07:00Z');
  const tracker = await launch();
  await tracker.finish();
  await tracker.save(EDIT);
  expect(await queuedUploads('runner')).toMatchObject([
    { title: 'Le long du canal', distanceM: 1200, movingSeconds: 400, splitSeconds: [333] },
    {
      startedAt: '2027-01-05T07:00:00.000Z',
      endedAt: '2027-01-05T07:10:20.000Z',
      sessionId: 'beginner-1-1',
      distanceM: 1000,
      movingSeconds: 400,
      segmentBreaks: [expect.any(Number), expect.any(Number)],
    },
  ]);
});
