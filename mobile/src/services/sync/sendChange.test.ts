import { deleteActivity, editActivity, saveActivity } from '@charity/rules/contract/activities';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { getMyPoints } from '@charity/rules/contract/points';
import { waitFor } from '@testing-library/react-native';
import { signIn, signUp } from '../../testing/backend';
import { startSession } from '../session';
import { sendChange } from './sendChange';
import { drained, intercept, launchSync, onServer, queued, refuse, runAt } from './testing/phone';
import { queueDelete, queueEdit, queueUpload, retryRefused } from './uploadQueue';

const send = (member, { id }) => sendChange(member.id, id, () => {});

function loseReplies() {
  intercept(async (_, pass) => {
    await pass();
    throw new TypeError('Network request failed');
  });
}
const passAll = () => intercept((_, pass) => pass());

test('a lost reply and two retries at once make one activity, and totals agree', async () => {
  const member = await signIn();
  const run = runAt(1);
  await queueUpload(member.id, run);
  loseReplies();
  await expect(send(member, run)).rejects.toMatchObject({ status: 0 });
  passAll();
  await Promise.all([send(member, run), send(member, run)]);

  const query = { month: '2026-12' };
  expect(await onServer(member)).toMatchObject([{ id: run.id, points: 32 }]);
  expect(await member.call(getMyPoints, { query })).toMatchObject({ points: 32, activityCount: 1 });
  const board = await member.call(getLeaderboard, { query: { ...query, scope: 'community' } });
  expect(board.own.points).toBe(32);
  expect(await queued(member)).toEqual([]);
});

test('an activity deleted on another phone stays deleted', async () => {
  const member = await signIn();
  const [replayed, edited] = [runAt(1), runAt(2)];
  for (const body of [replayed, edited]) {
    await member.call(saveActivity, { body });
    await member.call(deleteActivity, { params: body });
  }
  await queueUpload(member.id, replayed);
  await queueEdit(member.id, edited.id, { title: 'Too late' });
  const { onAnswer } = launchSync(member);
  await drained(member);
  expect(await onServer(member)).toEqual([]);
  expect(onAnswer.mock.calls).toEqual([
    [edited.id, null],
    [replayed.id, null],
  ]);
});

test('a malformed upload is kept with its reason, and the queue moves on', async () => {
  const member = await signIn();
  const [malformed, sound] = [runAt(1, { movingSeconds: 1.5 }), runAt(2)];
  await queueUpload(member.id, malformed);
  await queueUpload(member.id, sound);
  const { onSynced } = launchSync(member);
  await waitFor(() => expect(onSynced).toHaveBeenCalled());
  expect(await onServer(member)).toMatchObject([{ id: sound.id }]);
  expect(await queued(member)).toMatchObject([{ upload: malformed, refusal: { field: 'movingSeconds' } }]);
});

test.each([
  [409, 'house_needed'],
  [404, 'not_found'],
])('an upload refused with %i is not sent again until the runner asks', async (status, code) => {
  const member = await signIn();
  const run = runAt(1);
  await queueUpload(member.id, run);
  const requests = intercept(() => refuse(status, code));
  await send(member, run);
  await send(member, run);
  expect(requests).toHaveBeenCalledTimes(1);

  passAll();
  await retryRefused(member.id, run.id);
  await send(member, run);
  expect(await onServer(member)).toMatchObject([{ id: run.id }]);
});

test.each([408, 429, 500, 503])('a %i keeps the run, unrefused', async (status) => {
  const member = await signIn();
  const run = runAt(1);
  await queueUpload(member.id, run);
  intercept(() => refuse(status, 'busy'));
  await expect(send(member, run)).rejects.toMatchObject({ status });
  expect(await queued(member)).toEqual([{ id: run.id, upload: run }]);
});

test("after a 401 the run waits for its own account's next sign-in, and goes to no other", async () => {
  const [member, other] = [await signUp(), await signUp()];
  const run = runAt(1);
  await startSession(member.id, 'revoked');
  await queueUpload(member.id, run);
  await expect(send(member, run)).rejects.toMatchObject({ status: 401 });

  await startSession(other.id, other.token);
  await expect(send(member, run)).rejects.toMatchObject({ status: 401 });
  await startSession(member.id, member.token);
  await send(member, run);
  expect([await onServer(member), await onServer(other)]).toMatchObject([[{ id: run.id }], []]);
});

test('an edit made after a lost reply still reaches the server', async () => {
  const member = await signIn();
  const run = runAt(1);
  await queueUpload(member.id, run);
  loseReplies();
  await expect(send(member, run)).rejects.toMatchObject({ status: 0 });
  await queueEdit(member.id, run.id, { type: 'walk' });
  passAll();
  await send(member, run);
  expect(await onServer(member)).toMatchObject([{ type: 'walk', points: 16 }]);
});

test('edits made while requests are in flight all arrive, the last one winning', async () => {
  const member = await signIn();
  const run = runAt(1);
  const typed = [{ title: 'One', type: 'hike' }, { title: 'Two' }, { title: '' }];
  await queueUpload(member.id, run);
  intercept(async (_, pass) => {
    if (typed.length > 0) await queueEdit(member.id, run.id, typed.shift());
    return pass();
  });
  await send(member, run);
  expect(await onServer(member)).toMatchObject([{ title: '', type: 'hike' }]);
  expect([typed, await queued(member)]).toEqual([[], []]);
});

test.each([
  ['accepted', (pass) => pass()],
  ['refused', () => refuse(409, 'house_needed')],
])('a deletion made during an upload that is then %s wins', async (_, answer) => {
  const member = await signIn();
  const run = runAt(1);
  await queueUpload(member.id, run);
  intercept(async ({ method }, pass) => {
    if (method !== 'POST') return pass();
    await queueDelete(member.id, run.id);
    return answer(pass);
  });
  await send(member, run);
  expect([await onServer(member), await queued(member)]).toEqual([[], []]);
});

test("two phones converge: a replay undoes no edit, and each phone's field stands", async () => {
  const member = await signIn();
  const run = runAt(1, { title: 'First title' });
  await queueUpload(member.id, run);
  await member.call(saveActivity, { body: run });
  await member.call(editActivity, { params: run, body: { title: 'From the other phone' } });
  await queueEdit(member.id, run.id, { type: 'walk' });
  await send(member, run);
  expect(await onServer(member)).toMatchObject([{ title: 'From the other phone', type: 'walk' }]);
});
