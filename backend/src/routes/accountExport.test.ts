import { saveActivity } from '@charity/rules/contract/activities';
import { blockRunner, declineFriend, requestFriend } from '@charity/rules/contract/friends';
import { exportMe, getMe } from '@charity/rules/contract/me';
import { reportRunner } from '@charity/rules/contract/moderation';
import { uploadOf } from '@charity/rules/testing/uploads';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sha256 } from '../core/hash';
import { activities } from '../db/schema/activities';
import { users } from '../db/schema/users';
import { EXPORT_SECTIONS } from '../services/accounts/exportSections';
import { buildCommunity, type Community } from '../testing/community';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
let community: Community;
beforeAll(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
});
afterAll(() => server.close());

test('every column that ties a row to a member, directly or through other tables, has its section', async () => {
  const { rows } = await server.db.execute<{ tie: string }>(sql`
    with recursive ties as (
      select conrelid, conkey from pg_constraint where confrelid = 'users'::regclass
      union select child.conrelid, child.conkey from pg_constraint child join ties on child.confrelid = ties.conrelid
    )
    select relname || '.' || attname as tie from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'users' and (
      attname in ('email', 'user_id') or exists (select from ties where conrelid = attrelid and attnum = any(conkey))
    )`);
  const exported = [activities.userId, ...Object.values(EXPORT_SECTIONS).flatMap(({ ties }) => ties)].map(
    ({ table, name }) => `${getTableName(table)}.${toSnakeCase(name)}`,
  );
  expect(rows).toContainEqual({ tie: 'cheers.activity_id' });
  expect(rows.filter(({ tie }) => !exported.includes(tie))).toEqual([]);
});

test("the export holds the account's own records, routes and photo included", async () => {
  const { owner, friend, run, friendsRun, period, program, avatarUrl } = community;
  const exported = await owner.call(exportMe);
  expect(exported).toMatchObject({
    account: await owner.call(getMe),
    photos: [{ jpegBase64: (await server.inject({ url: avatarUrl })).rawPayload.toString('base64') }],
    activities: [{ points: 38 }, { voidNote: 'A ride' }, { title: run.title, polyline: run.polyline }],
    houseHistory: [{ houseId: 'water' }, { houseId: 'nature' }],
    planPeriods: [{ id: period.id }],
    enrollments: [{ programId: program.id }],
    friendships: expect.arrayContaining([
      expect.objectContaining({ username: friend.user.username, status: 'accepted' }),
    ]),
    cheersGiven: [{ activityId: friendsRun.id }],
    cheersReceived: [{ activityId: run.id }],
    reportsMade: [{ reason: 'harassment' }],
    operatorActions: [{ subject: owner.id }, { action: 'activity_voided' }],
    sessions: [{ isReviewer: false }],
    signInCodes: [{ sentCount: 1 }],
  });
  const columns = Object.keys(getTableColumns(users));
  expect(columns.filter((key) => !(key in exported.account))).toEqual(['avatarId']);
});

test('it holds no secret, and does not say who declined, blocked or reported the member', async () => {
  const [member, wary, reporter] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const params = { id: member.id };
  await member.call(requestFriend, { params: { id: wary.id } });
  await wary.call(declineFriend, { params });
  await reporter.call(reportRunner, { params, body: { reason: 'other', note: 'My neighbour' } });
  await reporter.call(blockRunner, { params });

  const exported = await member.call(exportMe);
  expect(exported).toMatchObject({
    friendships: [{ status: 'pending' }],
    reportsReceived: [{ reason: 'other' }],
    blocks: [],
  });
  for (const trace of [reporter.id, 'neighbour', sha256(member.token)]) {
    expect(JSON.stringify(exported)).not.toContain(trace);
  }
});

test('a history longer than one read comes whole and in order', async () => {
  const member = await server.signUp();
  const ids = [];
  for (let day = 1; day <= 27; day++) {
    const body = uploadOf({ startedAt: new Date(Date.UTC(2026, 7, day)).toISOString() });
    ids.push((await member.call(saveActivity, { body })).activity.id);
  }
  expect((await member.call(exportMe)).activities.map(({ id }) => id)).toEqual(ids);
});
