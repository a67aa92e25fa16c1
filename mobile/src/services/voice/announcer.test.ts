import { course, COURSE_START } from '@charity/rules/recording/testing/courses';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { SCORING_BASIS_KEY } from '../storedBasis';
import { rows } from '../../testing/mocks/androidStorage';
import { deliver, resetGps } from '../../testing/mocks/location';
import { wakeApp } from '../../testing/process';
import { cacheKey, serializeCache } from '../cachePersister';
import { audio } from './testing/audio';
import { voice } from './testing/speech';

const SESSION = { sessionId: 'a', targetSeconds: 1200, repeats: 2, workSeconds: 64, recoverySeconds: 86 };
const vibrate = jest.fn();
let app;

function wake() {
  jest.clearAllTimers();
  audio.mode = {};
  app = wakeApp();
  require('react-native').Vibration.vibrate = vibrate;
}

async function start(training) {
  wake();
  await app.startSession('runner', 'token');
  await app.currentTracker().start('run', training);
  await jest.advanceTimersByTimeAsync(3010);
}

/** Hands the task ten seconds of fixes at a time. Android runs no timer between two tasks. */
async function run(fixes, { afterEachBatch } = {}) {
  for (let from = 0; from < fixes.length; from += 10) {
    const batch = fixes.slice(from, from + 10);
    const waitMs = Math.max(0, batch.at(-1).t - Date.now());
    if (Platform.OS === 'android') jest.setSystemTime(Date.now() + waitMs);
    else await jest.advanceTimersByTimeAsync(waitMs);
    let isOpen = true;
    const task = deliver(batch).finally(() => (isOpen = false));
    await jest.advanceTimersByTimeAsync(0);
    while (isOpen) await jest.advanceTimersByTimeAsync(100);
    await task;
    afterEachBatch?.();
  }
}

const texts = () => voice.heard.map(({ text }) => text);
const timeline = () => voice.heard.map(({ at, text }) => `${Math.round((at - COURSE_START) / 1000)} ${text}`);
const prefer = (choices) =>
  rows.set('preferences/v1', JSON.stringify({ theme: 'system', language: 'system', ...choices }));

beforeEach(() => {
  jest.useFakeTimers({ now: COURSE_START - 3000 });
  Object.assign(voice, { heard: [], engine: 'ready' });
  vibrate.mockClear();
  resetGps();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('speaks each kilometre of 5 km once, over lowered music that then comes back', async () => {
  await start();
  await run(course([1260, 0, 4]), { afterEachBatch: () => expect(audio.music).toBe('playing') });
  expect(voice.heard).toMatchObject(
    [1, 2, 3, 4, 5].map((km) => ({
      text: `Kilometre ${km} in 4 minutes 10 seconds. ${km}0 points so far.`,
      language: 'en',
      music: 'lowered',
    })),
  );
  expect(vibrate).not.toHaveBeenCalled();
});

it('repeats nothing when each batch finds a new process, or comes twice', async () => {
  const fixes = course([520, 0, 4]);
  await start();
  await run(fixes.slice(0, 240));
  await run([...fixes.slice(240, 270), ...fixes.slice(240, 280)], { afterEachBatch: wake });
  await run(fixes.slice(280));
  expect(texts()).toEqual([expect.stringMatching(/^Kilometre 1 /), expect.stringMatching(/^Kilometre 2 /)]);
});

it('times intervals to the second, through a pause, a standing recovery and a kill', async () => {
  const fixes = course([764, 0, 2], [86, 0, 0], [470, 0, 2]);
  await start(SESSION);
  await run(fixes.slice(1, 621));
  await app.currentTracker().pause();
  await run(fixes.slice(621, 721));
  await app.currentTracker().resume();
  await run(fixes.slice(721, 871));
  wake();
  await run(fixes.slice(891));

  expect(timeline()).toEqual([
    '0 Warm up for 10 minutes.',
    expect.stringMatching(/^5[01]0 Kilometre 1 in 8 minutes 2[01] seconds. 10 points so far.$/),
    '597 Three, two, one.',
    '600 Effort 1 of 2, for 1 minute 4 seconds. Halfway.',
    '761 Three, two, one.',
    '764 Recovery 1 of 2, for 1 minute 26 seconds.',
    '847 Three, two, one.',
    '850 Effort 2 of 2, for 1 minute 4 seconds.',
    '911 Three, two, one.',
    '914 Recovery 2 of 2, for 1 minute 26 seconds.',
    '997 Three, two, one.',
    '1000 Cool down for 5 minutes.',
    expect.stringMatching(/ Kilometre 2 in 8 minutes \d+ seconds. 20 points so far.$/),
    '1297 Three, two, one.',
    '1300 Target reached. Well done.',
  ]);
  const [once, twice, thrice] =
    Platform.OS === 'ios'
      ? [[0], [0, 600], [0, 600, 600]]
      : [
          [0, 400],
          [0, 400, 200, 400],
          [0, 400, 200, 400, 200, 400],
        ];
  expect(vibrate.mock.calls.flat()).toEqual([once, twice, once, twice, once, once, thrice]);
});

it("speaks French under release 1.0's preferences, and counts the plan's bonus from the stored cache", async () => {
  prefer({ language: 'fr' });
  const client = new QueryClient();
  client.setQueryData(SCORING_BASIS_KEY, {
    asOf: new Date().toISOString(),
    config: DEFAULT_POINT_CONFIG,
    plan: 'solidaire',
    planExpiresAt: null,
    housePoints: { orphan: 0, water: 0, nature: 0, sick: 0 },
    recent: [],
  });
  rows.set(cacheKey('runner'), serializeCache({ clientState: dehydrate(client) }));
  await start();
  wake();
  await run(course([260, 0, 4]));
  expect(voice.heard).toMatchObject([
    { text: "Kilomètre 1 en 4 minutes 10 secondes. 12 points jusqu'ici.", language: 'fr' },
  ]);
});

it('muted, it still vibrates, and does not catch up once the voice is back', async () => {
  const fixes = course([520, 0, 4]);
  prefer({ voice: false });
  await start(SESSION);
  await run(fixes.slice(0, 300));
  expect([texts(), vibrate.mock.calls.length]).toEqual([[], 1]);
  prefer({ voice: true });
  await run(fixes.slice(300));
  expect(texts()).toEqual([expect.stringMatching(/^Kilometre 2 /)]);
});

it('says the next prayer once, the buffer before, also across a kill', async () => {
  const place = {
    source: 'city',
    name: 'Paris',
    countryCode: 'FR',
    lat: 48.853,
    lon: 2.349,
    timeZone: 'Europe/Paris',
  };
  rows.set(
    'account/runner/reminders/v1',
    JSON.stringify({ settings: { avoidPrayer: true, bufferMin: 20, place } }),
  );
  wake();
  await app.startSession('runner', 'token');
  const { next } = await require('../reminders/prayerStatus').readPrayerStatus(place, COURSE_START);
  const shiftMs = next.at - 22 * 60_000 - COURSE_START;
  const fixes = course([300, 0, 3]).map((fix) => ({ ...fix, t: fix.t + shiftMs }));
  jest.setSystemTime(Date.now() + shiftMs);
  await start();
  await run(fixes.slice(1, 201));
  wake();
  await run(fixes.slice(201));
  expect(timeline()).toEqual([`${Math.round(shiftMs / 1000) + 120} Dhuhr in 20 minutes.`]);
});

it.each(['failed', 'shut down'])(
  'with a speech engine that has %s, the run and the music go on',
  async (engine) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    voice.engine = engine;
    await start();
    await run(course([300, 0, 4]));
    expect(warn.mock.calls).toEqual([['A cue was not spoken', expect.any(Error)]]);
    expect([audio.music, app.trackerStore.getState().recording.reading.distanceM]).toEqual(['playing', 1200]);
  },
);
