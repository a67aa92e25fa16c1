import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommunity, thenUndo, type Community } from '../testing/community';
import { readAllTables } from '../testing/database';
import { EVERY_ROUTE, requestOf } from '../testing/everyRoute';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
let community: Community;
let before: Record<string, string[]>;
beforeAll(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
  before = await readAllTables(server.db);
});
afterAll(() => server.close());

const rowsOfOwner = (tables: typeof before) =>
  Object.values(tables).flatMap((rows) => rows.filter((row) => row.includes(community.owner.id)));

test('the table lists every route that the server has', () => {
  const served = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(new Set(EVERY_ROUTE.map(([route]) => route))).toEqual(new Set(served));
});

test.each(EVERY_ROUTE)(
  '%s answers a stranger, another member, the owner and an operator with %j',
  async (...row) => {
    const [route, statuses, input] = row;
    const { other, owner, operator, run } = community;
    for (const [index, caller] of [server, other, owner, operator].entries()) {
      await thenUndo(server, async () => {
        const { statusCode, body } = await caller.inject(requestOf(route, input?.(community)));
        expect(statusCode, `caller ${index}: ${body.slice(0, 300)}`).toBe(statuses[index]);
        if (caller === owner) return;

        expect(body).not.toContain(JSON.stringify(run.polyline));
        // An operator may act on an account, and whoever holds the owner's code is the owner.
        if ((caller === operator && route.includes('/admin/')) || route === 'POST /auth/otp/verify') return;
        expect(body).not.toContain(owner.email);
        if (route.startsWith('GET')) return;
        const after = await readAllTables(server.ctx.db);
        if (statusCode >= 400) expect(after).toEqual(before);
        else expect(rowsOfOwner(after)).toEqual(rowsOfOwner(before));
      });
    }
  },
);
