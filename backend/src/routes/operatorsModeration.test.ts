import { deleteActivity, getActivity } from '@charity/rules/contract/activities';
import { deleteMe, getMe } from '@charity/rules/contract/me';
import {
  clearName,
  clearPhoto,
  clearTitle,
  closeReport,
  listReports,
  reportRunner,
  suspendUser,
} from '@charity/rules/contract/moderation';
import { listAuditLog } from '@charity/rules/contract/operators';
import { isDefaultName } from '@charity/rules/names';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommunity, thenUndo, type Community } from '../testing/community';
import { to } from '../testing/friends';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
let community: Community;
beforeAll(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
});
afterAll(() => server.close());

const undone = (work: (community: Community) => Promise<void>) => () =>
  thenUndo(server, () => work(community));
const reportsThatAre = async (state: 'open' | 'closed') =>
  (await community.operator.call(listReports, { query: { state } })).reports;
const readLog = async () => (await community.operator.call(listAuditLog, { query: {} })).entries;
const body = { reason: 'Against the terms' };

test(
  'a report reaches the operator once, outlives its activity, and is closed once',
  undone(async ({ owner, friend, operator, run, report: earlier }) => {
    server.clock.advance({ seconds: 1 });
    const sent = {
      ...to(owner),
      body: { reason: 'cheating', note: 'On a bicycle', activityId: run.id },
    } as const;
    for (let times = 0; times < 2; times++) await friend.call(reportRunner, sent);
    const [report, ...rest] = await reportsThatAre('open');
    expect(rest).toEqual([earlier]);
    expect(report).toMatchObject({
      user: { id: owner.id },
      reporter: { id: friend.id },
      note: 'On a bicycle',
      activity: { distanceM: run.distanceM },
    });

    await owner.call(deleteActivity, to(run));
    for (let times = 0; times < 2; times++) await operator.call(closeReport, to(report));
    expect(await reportsThatAre('closed')).toEqual([{ ...report, activity: null }]);
    expect((await readLog()).filter(({ action }) => action === 'report_closed')).toHaveLength(1);
  }),
);

test(
  'a member sends at most 20 reports a day',
  undone(async ({ owner, other }) => {
    const report = (note: number) =>
      other.call(reportRunner, { ...to(owner), body: { reason: 'other', note: String(note) } });
    for (let sent = 0; sent < 20; sent++) await report(sent);
    await expect(report(20)).rejects.toMatchObject({ status: 429, reply: { code: 'too_many_reports' } });
  }),
);

test(
  'an operator clears names, a photo and a title and suspends, and the log names the member while they exist',
  undone(async ({ owner, operator, run, avatarUrl }) => {
    for (const act of [clearName, clearPhoto, suspendUser]) await operator.call(act, { ...to(owner), body });
    await operator.call(clearTitle, { ...to(run), body });

    const me = await owner.call(getMe);
    expect(me).toMatchObject({
      username: expect.stringMatching(/^runner_/),
      avatarUrl: null,
      suspensionReason: body.reason,
    });
    expect(isDefaultName(me.displayName)).toBe(true);
    expect((await server.inject({ url: avatarUrl })).statusCode).toBe(404);
    expect((await owner.call(getActivity, to(run))).activity).toMatchObject({
      title: '',
      points: run.points,
    });
    const about = { runner: { id: owner.id, displayName: me.displayName }, details: body };
    expect((await readLog()).slice(0, 4)).toMatchObject([
      { ...about, action: 'activity_title_cleared', subjectName: '5.43 km run of 2027-01-14' },
      { ...about, action: 'account_suspended' },
      { ...about, action: 'photo_cleared' },
      { ...about, action: 'name_cleared' },
    ]);

    await owner.call(deleteMe);
    expect(JSON.stringify(await readLog())).not.toContain(me.displayName);
  }),
);

test('the log calls a proof by its file name', async () => {
  const [proof] = community.fund.closed.draft.payments[0].proofs;
  expect((await readLog()).find(({ subject }) => subject === proof.sha256).subjectName).toBe(proof.fileName);
});

test(
  'an operator cannot be suspended',
  undone(async ({ operator }) => {
    await expect(operator.call(suspendUser, { ...to(operator), body })).rejects.toMatchObject({
      status: 409,
    });
  }),
);
