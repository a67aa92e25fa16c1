import { deleteActivity, listActivities, saveActivity } from '@charity/rules/contract/activities';
import {
  editProgram,
  enrollInProgram,
  getProgram,
  leaveProgram,
  listEditablePrograms,
  listPrograms,
  markSession,
  restartProgram,
} from '@charity/rules/contract/programs';
import { uploadOf } from '@charity/rules/testing/uploads';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { CATALOGUE } from '../data/programs/catalogue';
import { programs as programsTable } from '../db/schema/programs';
import { restoreBackup } from '../db/restore';
import { installPrograms } from '../services/programs/programContent';
import { connectTestDatabase } from '../testing/database';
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

function runSession(member: TestMember, sessionId: string, figures = {}) {
  server.clock.advance({ days: 1 });
  return member.call(saveActivity, {
    body: uploadOf({ startedAt: inDays(server, -0.1), sessionId, ...figures }),
  });
}

const summaryOf = async (member: TestMember, id: string) =>
  (await member.call(listPrograms)).programs.find((program) => program.id === id);
const doneIn = async (member: TestMember, id: string) =>
  (await member.call(getProgram, { params: { id } })).enrollment?.completedSessionIds;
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

test('a run completes its session from 80% of the target, and no longer once it is deleted', async () => {
  const member = await follower('first-5k');
  await runSession(member, 'first-5k-w1d1', { distanceM: 0, movingSeconds: 40 });
  await runSession(member, 'first-5k-w1d1', { distanceM: 1599 });
  expect(await doneIn(member, 'first-5k')).toEqual([]);
  const { activity } = await runSession(member, 'first-5k-w1d1', { distanceM: 1600 });
  expect(await doneIn(member, 'first-5k')).toEqual(['first-5k-w1d1']);
  await member.call(deleteActivity, { params: { id: activity.id } });
  expect(await doneIn(member, 'first-5k')).toEqual([]);
});

test('a session is marked done or not done, and a new run completes it again', async () => {
  const member = await follower('first-5k');
  const mark = (sessionId: string, done: boolean, id = 'first-5k') =>
    member.call(markSession, { params: { id, sessionId }, body: { done } });
  await runSession(member, 'first-5k-w1d1');
  await Promise.all([mark('first-5k-w1d1', false), mark('first-5k-w1d3', true), mark('first-5k-w1d3', true)]);
  expect(await doneIn(member, 'first-5k')).toEqual(['first-5k-w1d3']);
  await mark('first-5k-w1d3', false);
  await runSession(member, 'first-5k-w1d1');
  expect(await doneIn(member, 'first-5k')).toEqual(['first-5k-w1d1']);

  for (const id of ['first-5k-w1d7', 'marathon-w1d1'])
    await expect(mark(id, true)).rejects.toMatchObject({ status: 404 });
  await expect(mark('marathon-w1d1', true, 'marathon')).rejects.toMatchObject({
    reply: { code: 'not_enrolled' },
  });
});

test('restarting or leaving clears the progress of that program alone, and keeps the activities', async () => {
  const member = await follower('first-5k');
  const params = { id: 'first-5k' };
  await member.call(enrollInProgram, { params: { id: 'ramadan' } });
  for (const id of ['first-5k-w1d1', 'ramadan-w1d2']) await runSession(member, id);
  await member.call(markSession, { params: { ...params, sessionId: 'first-5k-w2d1' }, body: { done: true } });
  expect((await member.call(restartProgram, { params })).enrollment?.completedSessionIds).toEqual([]);

  await runSession(member, 'first-5k-w1d1');
  expect(await doneIn(member, params.id)).toEqual(['first-5k-w1d1']);
  await member.call(leaveProgram, { params });
  expect(await summaryOf(member, params.id)).toMatchObject({ progress: null });
  expect((await member.call(enrollInProgram, { params })).enrollment?.completedSessionIds).toEqual([]);
  expect(await doneIn(member, 'ramadan')).toEqual(['ramadan-w1d2']);
  expect((await member.call(listActivities, { query: {} })).activities).toHaveLength(3);
});

test("release 1.0's programs are corrected, with every session's id and a runner's progress kept", async () => {
  const database = await connectTestDatabase();
  await restoreBackup(
    database.db,
    fileURLToPath(new URL('../db/fixtures/release-1.0.jsonl.gz', import.meta.url)),
  );
  const installed = () => database.db.select().from(programsTable).orderBy(programsTable.position);
  const sessionIds = (rows) => rows.map(({ sessions }) => sessions.map(({ id }) => id));
  const before = await installed();
  const upgraded = await startTestServer({ now: '2027-01-16T12:00:00Z', openDatabase: async () => database });
  onTestFinished(upgraded.close);

  const after = await installed();
  expect(after).not.toEqual(before);
  expect(after).toEqual(
    before.map((row) => (row.version > 0 ? row : { ...row, ...CATALOGUE[row.position] })),
  );
  expect(sessionIds(after)).toEqual(sessionIds(before));
  const owner = await upgraded.signUp({ email: 'owner@example.com', houseId: null });
  expect(await doneIn(owner, 'first-steps')).toEqual(['first-steps-w1d1']);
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
  const inFull = { distanceM: 5000, movingSeconds: 1800 };
  await runSession(member, 'first-10k-w1d1', inFull);
  await runSession(member, 'first-10k-w1d3', inFull);
  const before = await editable(params.id);
  const [moved, removed, ...others] = before.sessions;
  const sessions = [{ ...moved, week: 11, targetDistanceM: 4500 }, { ...removed, id: undefined }, ...others];

  const saved = await operator.call(editProgram, { params, body: { ...before, sessions } });
  await Promise.all([installPrograms(server.db), installPrograms(server.db)]);

  expect(await editable(params.id)).toEqual(saved);
  expect(saved).toMatchObject({ version: 1, weeks: 11, enrolledCount: 1 });
  expect(saved.sessions.at(-1)).toMatchObject({ id: moved.id, targetDistanceM: 4500 });
  expect(await summaryOf(member, params.id)).toMatchObject({ progress: { completed: 1, total: 30 } });
  await runSession(member, saved.sessions[0].id, inFull);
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
