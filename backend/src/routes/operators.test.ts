import { findUsers, listAuditLog } from '@charity/rules/contract/operators';
import { memberReferenceOf } from '@charity/rules/memberReference';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { recordAudit } from '../services/operators/audit';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterAll(() => server.close());

test('an operator finds a runner by id, payment reference, address or the start of a username, and a wildcard is only text', async () => {
  const { id } = await server.signUp({ username: 'ana_b', email: 'someone@example.com' });
  await server.signUp({ username: 'anaxb' });
  const find = async (search: string) =>
    (await operator.call(findUsers, { query: { search } })).users.map(({ username }) => username);
  for (const search of [id, memberReferenceOf(id), ' Someone@example.com', '@Ana_'])
    expect(await find(search)).toEqual(['ana_b']);
  expect((await find('ana')).sort()).toEqual(['ana_b', 'anaxb']);
  expect(await find('%')).toEqual([]);
});

test('an operator finds a runner by any part of the display name, whatever its case and accents', async () => {
  const latin = await server.signUp({ displayName: 'Inès Élise-Sample' });
  const arabic = await server.signUp({ displayName: 'عدّاء سريع' });
  const find = async (search: string) => (await operator.call(findUsers, { query: { search } })).users;
  for (const search of ['ines  elise', 'ÉLISE', '\u200eSample'])
    expect(await find(search)).toEqual([latin.user]);
  expect(await find('عداء')).toEqual([arabic.user]);
});

test('the log is paged, newest first', async () => {
  for (let entry = 1; entry <= 51; entry++) {
    await recordAudit(server.db, {
      operator: { id: operator.id, email: operator.email, isOperator: true },
      at: server.clock.now(),
      action: 'month_closed',
      subject: String(entry),
    });
  }
  const first = await operator.call(listAuditLog, { query: {} });
  expect([first.entries.length, first.entries[0].subject]).toEqual([50, '51']);
  expect(await operator.call(listAuditLog, { query: { cursor: first.nextCursor } })).toMatchObject({
    entries: [{ subject: '1', operatorEmail: 'admin@example.com' }],
    nextCursor: null,
  });
});
