import { editActivity } from '@charity/rules/contract/activities';
import { waitFor } from '@testing-library/react-native';
import { cutNetwork, signIn } from '../../testing/backend';
import { registered, runWorker } from '../../testing/mocks/backgroundTask';
import { tasks } from '../../testing/mocks/taskManager';
import { wakeApp } from '../../testing/process';
import { loadQueue } from './queueStorage';
import { drained, launchSync, onServer, queued, runAt } from './testing/phone';
import { queueDelete, queueEdit, queueUpload } from './uploadQueue';
import './uploadTask';

afterEach(() => jest.restoreAllMocks());

/** Saves a run, and closes the app before it is sent. */
async function leaveUnsent(run) {
  const member = await signIn();
  await loadQueue(member.id);
  await queueUpload(member.id, run);
  await waitFor(() => expect([...registered]).toEqual(['send-uploads']));
  return member;
}

test('a launch with no screen defines every task', () => {
  wakeApp();
  expect([...tasks.keys()].sort()).toEqual(['record-activity', 'send-uploads', 'top-up-reminders']);
});

test('a saved run reaches the server with the app closed, and stays on show until the app hears so', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const run = runAt(1);
  const member = await leaveUnsent(run);
  const restoreNetwork = cutNetwork();
  wakeApp();
  await runWorker();
  expect([await onServer(member), [...registered]]).toEqual([[], ['send-uploads']]);

  restoreNetwork();
  await runWorker();
  expect(await onServer(member)).toMatchObject([{ id: run.id }]);
  expect(await queued(member)).toMatchObject([{ upload: run, delivered: true }]);

  const { onAnswer } = launchSync(member);
  await drained(member);
  expect(onAnswer.mock.calls).toMatchObject([[run.id, { activity: { id: run.id } }]]);
  await waitFor(() => expect([...registered]).toEqual([]));
});

test('edits and deletions go too, and opening the app undoes nothing done elsewhere since', async () => {
  const [kept, dropped] = [runAt(1), runAt(2)];
  const member = await leaveUnsent(kept);
  await queueEdit(member.id, kept.id, { title: 'Canal' });
  await queueDelete(member.id, dropped.id);
  wakeApp();
  await runWorker();
  expect(await onServer(member)).toMatchObject([{ title: 'Canal' }]);

  await member.call(editActivity, { params: { id: kept.id }, body: { title: 'From the website' } });
  launchSync(member);
  await drained(member);
  expect(await onServer(member)).toMatchObject([{ title: 'From the website' }]);
});

test('a change made after the run went in the background is sent as well', async () => {
  const run = runAt(1);
  const member = await leaveUnsent(run);
  wakeApp();
  await runWorker();
  await queueEdit(member.id, run.id, { type: 'walk' });
  launchSync(member);
  await drained(member);
  expect(await onServer(member)).toMatchObject([{ type: 'walk' }]);
});
