import { saveActivity } from '@charity/rules/contract/activities';
import { cheerActivity } from '@charity/rules/contract/feed';
import { blockRunner } from '@charity/rules/contract/friends';
import { getMe, updateMe } from '@charity/rules/contract/me';
import { suspendUser } from '@charity/rules/contract/moderation';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommunity, thenUndo, type Community } from '../testing/community';
import { readAllTables } from '../testing/database';
import { EVERY_ROUTE, requestOf } from '../testing/everyRoute';
import { befriend } from '../testing/friends';
import type { RouteRow } from '../testing/routeRows/row';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let community: Community;
let blocked: TestMember;
let hidden: TestMember;
let suspended: TestMember;
let before: Record<string, string[]>;

/** On the board, and a match for the search that finds the owner. */
async function runnerNamed(displayName: string) {
  const member = await server.signUp({ displayName, username: `own_${displayName.toLowerCase()}` });
  await member.call(saveActivity, { body: uploadOf({ startedAt: '2027-01-12T08:00:00Z' }) });
  return member;
}

beforeAll(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
  const { owner, other, operator, run } = community;
  [blocked, hidden, suspended] = [
    await runnerNamed('Pest'),
    await runnerNamed('Recluse'),
    await runnerNamed('Outcast'),
  ];
  for (const member of [blocked, suspended]) {
    await befriend(member, owner);
    await member.call(cheerActivity, { params: { id: run.id } });
  }
  await owner.call(blockRunner, { params: { id: blocked.id } });
  await hidden.call(updateMe, { body: { isPrivate: true } });
  await operator.call(suspendUser, { params: { id: suspended.id }, body: { reason: 'Abuse' } });
  // A session's first use after a while is recorded, which would otherwise count as a change.
  await other.call(getMe);
  before = await readAllTables(server.db);
});
afterAll(() => server.close());

const rowsOfOwner = (tables: typeof before) =>
  Object.values(tables).flatMap((rows) => rows.filter((row) => row.includes(community.owner.id)));

function statusWhileSuspended([route, [stranger, member]]: RouteRow): number {
  const isPublicOrAWayOut = stranger === member || ['POST /auth/sign-out', 'DELETE /me'].includes(route);
  const isOwnRead = /^GET (?!\/(feed|friends|me\/news))/.test(route);
  return isPublicOrAWayOut || isOwnRead ? member : 403;
}

/** Each caller, the status that it gets, and the members whose names it must never be told. */
function rolesOf(row: RouteRow) {
  const [route, [stranger, member, own, operating]] = row;
  const { other, owner, operator } = community;
  const unnamed = [hidden, suspended];
  return [
    ['stranger', server, stranger, [owner, ...unnamed]],
    ['member', other, member, unnamed],
    [
      'owner',
      owner,
      own,
      ['GET /friends', 'GET /me/export'].includes(route) ? unnamed : [blocked, ...unnamed],
    ],
    ['operator', operator, operating, route.includes('/admin/') ? [] : unnamed],
    ['blocked', blocked, member, [owner, ...unnamed]],
    ['private', hidden, member, [suspended]],
    ['suspended', suspended, statusWhileSuspended(row), [hidden]],
  ] as const;
}

test('the table lists every route that the server has', () => {
  const served = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(new Set(EVERY_ROUTE.map(([route]) => route))).toEqual(new Set(served));
});

test.each(EVERY_ROUTE)(
  '%s gives each role its status, and nothing that is hidden from it',
  async (...row) => {
    const [route, , input] = row;
    const { owner, operator, run } = community;
    for (const [role, caller, status, unnamed] of rolesOf(row)) {
      await thenUndo(server, async () => {
        const { statusCode, body } = await caller.inject(requestOf(route, input?.(community)));
        expect(statusCode, `${role}: ${body.slice(0, 300)}`).toBe(status);
        // Whoever holds the owner's code is the owner.
        if (route === 'POST /auth/otp/verify') return;
        const traces = unnamed.flatMap(({ id, user }) => [id, `"${user.username}"`, user.displayName]);
        expect(
          traces.filter((trace) => body.includes(trace)),
          role,
        ).toEqual([]);
        if (caller === owner) return;

        expect(body).not.toContain(JSON.stringify(run.polyline));
        if (caller === operator && route.includes('/admin/')) return;
        expect(body).not.toContain(owner.email);
        if (route.startsWith('GET')) return;
        const after = await readAllTables(server.ctx.db);
        if (statusCode >= 400) expect(after).toEqual(before);
        // The owner's block or friendship goes with the account on its other side.
        else if (![blocked, suspended].includes(caller) || route !== 'DELETE /me')
          expect(rowsOfOwner(after)).toEqual(rowsOfOwner(before));
      });
    }
  },
);
