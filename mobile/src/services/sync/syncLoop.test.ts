import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { signIn } from '../../testing/backend';
import { drained, intercept, launchSync, onServer, queued, refuse, runAt } from './testing/phone';
import { queueUpload } from './uploadQueue';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A phone with one run to send, on a clock that the test moves. Returns when each attempt was made. */
async function failingWith(answer) {
  const member = await signIn();
  await queueUpload(member.id, runAt(1));
  jest.useFakeTimers({ now: 0 });
  const attemptsAtSeconds = [];
  intercept(() => {
    attemptsAtSeconds.push(Date.now() / 1000);
    return answer();
  });
  return { member, attemptsAtSeconds, ...launchSync(member) };
}

test('what was queued before a launch goes at launch, oldest first, with one refresh', async () => {
  const member = await signIn();
  const runs = [runAt(3), runAt(1), runAt(2)];
  for (const run of runs) await queueUpload(member.id, run);
  const { onAnswer, onSynced } = launchSync(member);
  await drained(member);
  expect(onAnswer.mock.calls.map(([id]) => id)).toEqual([runs[1].id, runs[2].id, runs[0].id]);
  expect(onSynced).toHaveBeenCalledTimes(1);
});

test('nothing is sent offline, and one upload follows the reconnection', async () => {
  const member = await signIn();
  const requests = intercept((_, forward) => forward());
  onlineManager.setOnline(false);
  launchSync(member);
  await queueUpload(member.id, runAt(1));
  expect(await queued(member)).toHaveLength(1);
  expect(requests).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await drained(member);
  expect(requests).toHaveBeenCalledTimes(1);
  expect(await onServer(member)).toHaveLength(1);
});

test('the wait doubles from two seconds, and stops growing at five minutes', async () => {
  const { attemptsAtSeconds } = await failingWith(() => refuse(503, 'unavailable'));
  await pass(1800);
  const waits = attemptsAtSeconds.slice(1).map((at, index) => at - attemptsAtSeconds[index]);
  [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].forEach((least, index) => {
    expect(waits[index]).toBeGreaterThanOrEqual(least - 0.01);
    expect(waits[index]).toBeLessThanOrEqual(least * 1.25);
  });
});

test('the wait also grows when uploads fail but the connection probe keeps succeeding', async () => {
  const { attemptsAtSeconds } = await failingWith(() =>
    Promise.reject(new TypeError('Network request failed')),
  );
  setInterval(() => onlineManager.setOnline(true), 5000);
  await pass(600);
  expect(attemptsAtSeconds.length).toBeGreaterThan(5);
  expect(attemptsAtSeconds.length).toBeLessThan(11);
});

test('the end of an outage, and a return to the foreground, each cut a long wait short', async () => {
  const { attemptsAtSeconds } = await failingWith(() => refuse(503, 'unavailable'));
  await pass(330);
  onlineManager.setOnline(false);
  await pass(30);
  onlineManager.setOnline(true);
  await pass(10);
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await pass(1);
  expect(attemptsAtSeconds.slice(-2)).toEqual([360, 370]);
});

test('signing out stops the retries', async () => {
  const { attemptsAtSeconds, stop } = await failingWith(() => refuse(503, 'unavailable'));
  await pass(1);
  stop();
  await pass(600);
  expect(attemptsAtSeconds).toHaveLength(1);
});

test('a run that the server keeps failing on holds up no other', async () => {
  const member = await signIn();
  const [stuck, next] = [runAt(1), runAt(2)];
  intercept(({ body }, forward) => (body.includes(stuck.id) ? refuse(500, 'internal') : forward()));
  await queueUpload(member.id, stuck);
  const { onAnswer } = launchSync(member);
  await queueUpload(member.id, next);
  await new Promise((resolve) => onAnswer.mockImplementation(resolve));
  expect(await onServer(member)).toMatchObject([{ id: next.id }]);
});

test('a storage failure is reported, and the run is sent all the same', async () => {
  const member = await signIn();
  await queueUpload(member.id, runAt(1));
  jest.spyOn(AsyncStorage, 'removeItem').mockRejectedValueOnce(new Error('disk I/O error'));
  const { onError } = launchSync(member);
  await drained(member);
  expect(onError.mock.calls).toEqual([[new Error('disk I/O error')]]);
  expect(await onServer(member)).toHaveLength(1);
});
