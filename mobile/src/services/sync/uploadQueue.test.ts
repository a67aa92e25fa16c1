import { encodeRoute } from '@charity/rules/route';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fillStorage, freeStorage, rows, storedBytes } from '../../testing/mocks/androidStorage';
import fixture from './fixtures/queue-v1.json';
import { loadQueue } from './queueStorage';
import { queued, runAt } from './testing/phone';
import { queueDelete, queuedUploads, queueEdit, queueUpload } from './uploadQueue';

const amina = { id: 'amina' };

test('saving the same run twice queues it once, with the title chosen last', async () => {
  const run = runAt(1);
  await Promise.all([queueUpload(amina.id, run), queueUpload(amina.id, run)]);
  await queueUpload(amina.id, { ...run, title: 'Second try' });
  expect(await queuedUploads(amina.id)).toEqual([{ ...run, title: 'Second try' }]);
  expect(await queuedUploads('another account')).toEqual([]);
});

test('changes made at the same moment all survive', async () => {
  const run = runAt(1);
  await Promise.all([
    queueUpload(amina.id, run),
    queueEdit(amina.id, run.id, { title: 'Canal' }),
    queueEdit(amina.id, run.id, { type: 'walk' }),
  ]);
  expect(await queuedUploads(amina.id)).toEqual([{ ...run, title: 'Canal', type: 'walk' }]);
});

test('a deleted run loses its route at once, and neither a save nor an edit brings it back', async () => {
  const run = runAt(1);
  await queueUpload(amina.id, run);
  await queueDelete(amina.id, run.id);
  await queueUpload(amina.id, run);
  await queueEdit(amina.id, run.id, { title: 'Too late' });
  expect(await queued(amina)).toEqual([{ id: run.id, deleted: true }]);
});

test('an edit that cannot be stored rejects, and the next one works', async () => {
  fillStorage();
  await expect(queueEdit(amina.id, 'run', { title: 'Canal' })).rejects.toThrow('disk is full');
  freeStorage();
  await queueEdit(amina.id, 'run', { title: 'Canal' });
  expect(await queued(amina)).toEqual([{ id: 'run', edit: { title: 'Canal' } }]);
});

test('a run opens whole with a field that is new, or past the limits of the server', async () => {
  const run = runAt(1, { cadence: 172, title: 'x'.repeat(500), elevationGainM: 9e9 });
  await queueUpload(amina.id, run);
  expect(await queuedUploads(amina.id)).toEqual([run]);
  rows.set('account/amina/queue/v1/odd', JSON.stringify({ id: 'odd', upload: { ...run, polyline: 7 } }));
  expect((await loadQueue(amina.id)).unreadableCount).toBe(1);
});

test("30 six-hour runs fit Android's storage beside a six-hour recording and a full cache", async () => {
  await AsyncStorage.setItem('recording', 'x'.repeat(600_000));
  await AsyncStorage.setItem('cache', '€'.repeat(500_000));
  const everySecond = Array.from({ length: 21_600 }, (_, second) => ({
    lat: 48 + 0.02 * Math.sin(second / 600),
    lon: 2 + 0.03 * Math.cos(second / 700),
  }));
  const long = { distanceM: 65_000, movingSeconds: 21_600, ...encodeRoute([everySecond]) };
  for (let slot = 0; slot < 30; slot++) await queueUpload(amina.id, runAt(slot * 24, long));
  expect(await queuedUploads(amina.id)).toHaveLength(30);
  expect(storedBytes('account/amina/queue')).toBeLessThan(2_000_000);
});

test('a damaged row is counted and kept, and hides no other', async () => {
  const run = runAt(1);
  rows.set('account/amina/queue/v1/damaged', '{"id":');
  await queueUpload(amina.id, run);
  expect(await loadQueue(amina.id)).toEqual({
    changes: new Map([[run.id, { id: run.id, upload: run }]]),
    unstored: new Set(),
    unreadableCount: 1,
  });
  expect(rows.has('account/amina/queue/v1/damaged')).toBe(true);
});

test('a queue stored by the first release opens whole', async () => {
  for (const [id, row] of Object.entries(fixture))
    rows.set(`account/amina/queue/v1/${id}`, JSON.stringify(row));
  expect(await queued(amina)).toEqual(Object.values(fixture));
});
