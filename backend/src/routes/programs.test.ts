import { listActivities, saveActivity } from '@charity/rules/contract/activities';
import {
  editProgram,
  enrollInProgram,
  getProgram,
  listEditablePrograms,
  listPrograms,
} from '@charity/rules/contract/programs';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { installPrograms } from '../services/programs/programContent';
import { inDays, subscribe } from '../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterAll(() => server.close());

const LOCKED = { status: 403, reply: { code: 'solidaire_needed' } };

async function follower(id: string) {
  const member = await server.signUp();
  await subscribe(server, member);
  await member.call(enrollInProgram, { params: { id } });
  return member;
}

function runSession(member: TestMember, sessionId: string) {
  server.clock.advance({ days: 1 });
  return member.call(saveActivity, { body: uploadOf({ startedAt: inDays(server, -0.1), sessionId }) });
}

const summaryOf = async (member: TestMember, id: string) =>
  (await member.call(listPrograms)).programs.find((program) => program.id === id);
const editable = async (id: string) =>
  (await operator.call(listEditablePrograms)).programs.find((program) => program.id === id);

test('without Solidaire, the API gives ten titles and nothing more', async () => {
  const member = await server.signUp();
  await subscribe(server, member, 'essentiel');
  const { programs } = await member.call(listPrograms);
  expect(programs.filter(({ locked }) => locked)).toHaveLength(10);
  expect(Object.keys(programs[0]).sort()).toEqual(['id', 'level', 'locked', 'progress', 'title', 'weeks']);
  await expect(member.call(getProgram, { params: { id: 'ramadan' } })).rejects.toMatchObject(LOCKED);
  await expect(member.call(enrollInProgram, { params: { id: 'ramadan' } })).rejects.toMatchObject(LOCKED);
});

test('a saved run completes its session once; any other id still saves and completes nothing', async () => {
  const member = await follower('first-5k');
  for (const id of ['first-5k-w1d1', 'first-5k-w1d1', 'marathon-w1d1', 'gone']) await runSession(member, id);
  const { enrollment } = await member.call(enrollInProgram, { params: { id: 'first-5k' } });
  expect(enrollment?.completedSessionIds).toEqual(['first-5k-w1d1']);
  expect(await summaryOf(member, 'first-5k')).toMatchObject({ progress: { completed: 1, total: 24 } });
  expect(await summaryOf(member, 'marathon')).toMatchObject({ locked: false, progress: null });
  await expect(member.call(getProgram, { params: { id: 'ultra' } })).rejects.toMatchObject({ status: 404 });
});

test('a lapsed plan loses the programs and the bonus, and keeps its history and progress', async () => {
  const member = await follower('first-5k');
  const params = { id: 'first-5k' };
  await runSession(member, 'first-5k-w1d1');
  server.clock.advance({ days: 29 });

  await expect(member.call(getProgram, { params })).rejects.toMatchObject(LOCKED);
  await runSession(member, 'first-5k-w1d3');
  const { activities } = await member.call(listActivities, { query: {} });
  expect(activities.map(({ points }) => points)).toEqual([32, 38]);
  expect(await summaryOf(member, 'first-5k')).toMatchObject({ locked: true, progress: { completed: 2 } });

  await subscribe(server, member);
  expect((await member.call(getProgram, { params })).enrollment?.completedSessionIds).toHaveLength(2);
});

test('an edit keeps progress, and outlasts the next start of the server', async () => {
  const member = await follower('first-10k');
  const params = { id: 'first-10k' };
  await runSession(member, 'first-10k-w1d1');
  await runSession(member, 'first-10k-w1d3');
  const before = await editable(params.id);
  const [moved, removed, ...others] = before.sessions;
  const sessions = [{ ...moved, week: 11, targetDistanceM: 4500 }, { ...removed, id: undefined }, ...others];

  const saved = await operator.call(editProgram, { params, body: { ...before, sessions } });
  await Promise.all([installPrograms(server.db), installPrograms(server.db)]);

  expect(await editable(params.id)).toEqual(saved);
  expect(saved).toMatchObject({ version: 1, weeks: 11, enrolledCount: 1 });
  expect(saved.sessions.at(-1)).toMatchObject({ id: moved.id, targetDistanceM: 4500 });
  expect(await summaryOf(member, params.id)).toMatchObject({ progress: { completed: 1, total: 30 } });
  await runSession(member, saved.sessions[0].id);
  expect(await summaryOf(member, params.id)).toMatchObject({ progress: { completed: 2 } });
});

test('of two edits to one version, one is saved and the other refused', async () => {
  const input = { params: { id: 'marathon' }, body: await editable('marathon') };
  const results = await Promise.allSettled([1, 2].map(() => operator.call(editProgram, input)));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, reply: { code: 'program_changed' } } },
  ]);
});

test.each([
  ['sessions.1.id', { id: 'marathon-w1d1' }],
  ['sessions.1.id', { id: 'ramadan-w1d2' }],
  ['sessions.1.day', { day: 2 }],
  ['sessions.1.targetSeconds', { targetSeconds: null }],
  ['sessions.1.intervals', { intervals: { repeats: 40, workSeconds: 600, recoverySeconds: 60 } }],
])('a faulty session is refused at %s', async (field, fault) => {
  const before = await editable('ramadan');
  const sessions = before.sessions.map((session, index) =>
    index === 1 ? { ...session, ...fault } : session,
  );
  await expect(
    operator.call(editProgram, { params: { id: 'ramadan' }, body: { ...before, sessions } }),
  ).rejects.toMatchObject({ status: 400, reply: { field } });
  expect(await editable('ramadan')).toEqual(before);
});
