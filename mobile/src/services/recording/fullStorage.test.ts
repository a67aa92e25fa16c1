import { course } from '@charity/rules/recording/testing/courses';
import { waitFor } from '@testing-library/react-native';
import { signIn } from '../../testing/backend';
import storage, { fillStorage, freeStorage, rows } from '../../testing/mocks/androidStorage';
import { cacheKey } from '../cachePersister';
import { loadQueue } from '../sync/queueStorage';
import { drained, launchSync, onServer } from '../sync/testing/phone';
import { EDIT, launch, play, recordingRows, started } from './testing/trackers';

const fixes = course([1200, 0, 2.5]);

/** Runs 3 km, with no room left from half-way. */
async function runOutOfRoom(accountId) {
  const tracker = await started({ accountId });
  await play(tracker, fixes.slice(0, 601));
  fillStorage();
  await play(tracker, fixes.slice(601));
  await tracker.finish();
  return tracker;
}

function storeCache(accountId, essentialChars, otherChars) {
  const queries = [
    { meta: { essential: true }, data: 'e'.repeat(essentialChars) },
    { data: 'o'.repeat(otherChars) },
  ];
  return storage.setItem(cacheKey(accountId), JSON.stringify({ buster: '1', clientState: { queries } }));
}

it('takes room from the cache, and leaves what opens the app offline', async () => {
  await storeCache('runner', 1000, 100_000);
  expect((await runOutOfRoom('runner')).state.recording.writeFailed).toBe(false);
  expect((await launch()).state.recording.finished.upload.distanceM).toBe(3000);
  expect(JSON.parse(rows.get(cacheKey('runner')))).toMatchObject({
    buster: '1',
    clientState: { queries: [{ meta: { essential: true } }] },
  });
});

it("takes all of a cache if it must, another account's too", async () => {
  await storeCache('someone else', 100_000, 0);
  expect((await runOutOfRoom('runner')).state.recording.writeFailed).toBe(false);
});

it('with no room at all, says so and uploads the whole run from memory', async () => {
  const member = await signIn();
  const tracker = await runOutOfRoom(member.id);
  expect(tracker.state.recording.writeFailed).toBe(true);
  const { id } = await tracker.save(EDIT);
  expect([...(await loadQueue(member.id)).unstored]).toEqual([id]);
  // What a kill at this moment would leave.
  expect((await launch(member.id)).state.recording.reading.distanceM).toBe(1500);

  launchSync(member);
  await drained(member);
  expect(await onServer(member)).toMatchObject([{ id, distanceM: 3000, points: 30 }]);
  await waitFor(() => expect(recordingRows()).toEqual([]));
});

it('stores the saved run once there is room, without touching the next one', async () => {
  const tracker = await runOutOfRoom('runner');
  const { id } = await tracker.save(EDIT);
  freeStorage();
  await tracker.start('walk');
  expect((await loadQueue('runner')).unstored.size).toBe(0);
  await tracker.load();
  expect(JSON.parse(rows.get(`account/runner/queue/v1/${id}`)).upload.distanceM).toBe(3000);
  expect((await launch()).state.recording.header.type).toBe('walk');
});
