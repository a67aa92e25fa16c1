import { getActivity, saveActivity } from '@charity/rules/contract/activities';
import { listMonthSubscribers } from '@charity/rules/contract/fundReview';
import { deleteMe } from '@charity/rules/contract/me';
import { getPaymentOptions, getPlanStatus } from '@charity/rules/contract/plans';
import * as calls from '@charity/rules/contract/subscribers';
import { memberReferenceOf } from '@charity/rules/memberReference';
import { periodOfDays } from '@charity/rules/paidPeriods';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../db/schema/users';
import { TEST_PRICES } from '../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

const HEADER = 'Member,Plan,First day,Last day,Reference';
let server: TestServer;
let operator: TestMember;
let runner: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
  runner = await server.signUp({ username: 'runner', email: 'runner@example.com' });
});
afterAll(() => server.close());

const preview = (lines: string[], dateOrder?: calls.DateOrder) =>
  operator.call(calls.previewImport, { body: { csv: lines.join('\n'), dateOrder } });
const record = ({ periods }: calls.ImportPreview) =>
  operator.call(calls.importPeriods, {
    body: { periods: periods.map((period) => ({ ...period, userId: period.member.id })) },
  });

test("a member gets the operator's prices, and links that carry their own reference", async () => {
  const save = (solidaire: object) =>
    operator.call(calls.savePlanSettings, {
      body: {
        ...TEST_PRICES,
        plans: { ...TEST_PRICES.plans, solidaire: { ...TEST_PRICES.plans.solidaire, ...solidaire } },
      },
    });
  for (const paymentLink of ['javascript://example.org/%0Aalert(1)', 'http://pay.example.org'])
    await expect(save({ paymentLink })).rejects.toMatchObject({
      reply: { field: 'plans.solidaire.paymentLink' },
    });
  for (const price of ['', '0', '1,234'])
    await expect(save({ price })).rejects.toMatchObject({ reply: { field: 'plans.solidaire.price' } });
  await save({});
  await expect(save({})).rejects.toMatchObject({ reply: { code: 'stale_version' } });

  const reference = memberReferenceOf(runner.id);
  expect(await runner.call(getPaymentOptions)).toEqual({
    reference,
    currency: 'EUR',
    plans: {
      essentiel: { price: '3.50', paymentUrl: null },
      solidaire: {
        price: '7.00',
        paymentUrl: `https://pay.example.org/solidaire?client_reference_id=${reference}`,
      },
    },
    linksOnPhones: false,
  });
});

test('an import gives the plan, its bonus and its donations, and importing it again adds nothing', async () => {
  const [member, leaver] = [await server.signUp(), await server.signUp()];
  const run = uploadOf({ startedAt: '2027-01-14T08:00:00Z' });
  await member.call(saveActivity, { body: run });
  const file = [
    HEADER,
    `${member.email},Solidaire,2026-12-10,2027-01-10,INV-1`,
    `${member.id},Solidaire,2027-01-10,2027-02-10,INV-2`,
    `${memberReferenceOf(member.id)},Solidaire,2027-01-10,2027-02-10,INV-2`,
    `${leaver.email},Essentiel,2027-01-10`,
  ];
  const first = await preview(file);
  expect(first).toMatchObject({
    periods: [{ row: 2 }, { row: 3 }, { row: 5 }],
    repeatCount: 1,
    problems: [],
  });
  expect(await member.call(getPlanStatus)).toMatchObject({ plan: 'free' });

  await leaver.call(deleteMe);
  const clicks = await Promise.all([record(first), record(first)]);
  expect(clicks.map(({ addedCount }) => addedCount).sort()).toEqual([0, 2]);
  expect(await preview(file)).toMatchObject({ periods: [], repeatCount: 3 });
  expect(await member.call(getPlanStatus)).toMatchObject({
    plan: 'solidaire',
    planExpiresAt: '2027-02-11T00:00:00.000Z',
  });
  expect((await member.call(getActivity, { params: run })).activity.points).toBe(38);
  expect(
    (await operator.call(listMonthSubscribers, { params: { month: '2026-12' }, query: {} })).subscribers,
  ).toHaveLength(1);
});

test('the rows of a member who left and came back are not imported again', async () => {
  const member = await server.signUp();
  const file = [HEADER, `${member.email},Solidaire,2026-10-01`];
  expect(await record(await preview(file))).toEqual({ addedCount: 1 });
  await member.call(deleteMe);
  await server.signUp({ email: member.email });
  expect((await preview(file)).problems).toEqual([
    { row: 2, message: expect.stringContaining('deleted one') },
  ]);
});

test.each([
  [
    'semicolons under a title',
    [
      '\ufeffPayments, January;;',
      ';;',
      'MEMBER; plan ;First_Day;\r',
      '@Runner;SOLIDAIRE;2027-01-31;\r',
      ';;;',
      '',
    ],
    4,
  ],
  [
    'tabs and an empty row',
    ['first day\tnotes\tplan\temail', '  ', '2027-01-31\t\tSolidaire\t\u200eRunner@Example.com '],
    3,
  ],
  [
    'French names',
    [
      'sep=;',
      'Courriel;Formule;Date de début;Statut',
      'runner@example.com;Solidaire mensuel;31/01/2027;Payé',
    ],
    3,
  ],
  [
    'a line break in a cell',
    [
      '"Date (UTC)", "Customer Email", "Plan", "Bank\nnote"',
      '"2027-01-31 23:10", "runner@example.com", "Solidaire", "a, ""b"""',
    ],
    2,
  ],
])('a file with %s is read', async (_name, lines, row) => {
  expect(await preview(lines)).toMatchObject({
    periods: [
      { row, member: { id: runner.id }, plan: 'solidaire', ...periodOfDays('2027-01-31', '2027-02-28') },
    ],
    problems: [],
  });
});

// prettier-ignore
test.each([
  '2027/3/16', '20270316', '16/03/2027', '3/16/27', '16.03.2027', '16 Mar 2027', '16-Mar-27', 'March 16th, 2027',
  'mar. 16 mars 2027 à 9h30', '3/16/2027 9:30 PM', '2027-03-16T09:30:00Z', '46462', '46462.4', '١٦/٠٣/٢٠٢٧',
])('%s is 16 March 2027', async (day) => {
  const { periods } = await preview([HEADER, `runner,Solidaire,"${day}"`]);
  expect(periods).toMatchObject([periodOfDays('2027-03-16', '2027-04-15')]);
});

test('an ambiguous date is named with its row, unless the operator or the whole file settles it', async () => {
  const file = [HEADER, 'runner,Solidaire,03/04/2027'];
  expect(await preview(file)).toMatchObject({
    hasAmbiguousDates: true,
    problems: [{ row: 2, message: expect.stringContaining('“03/04/2027” is ambiguous') }],
  });
  expect((await preview(file, 'month_first')).periods[0].startsAt).toMatch('2027-03-04');

  const settled = await preview([...file, 'runner,Essentiel,13/01/2027']);
  expect(settled.periods[0].startsAt).toMatch('2027-04-03');
  expect(settled.notes.at(-1)).toBe(
    'Dates such as “03/04/2027” in row 2 are read day first, like “13/01/2027” in row 3.',
  );
  expect((await preview([...file, 'runner,Essentiel,13/01/2027,02/13/2027'])).problems).toMatchObject([
    { row: 2 },
  ]);
});

test("a member's reference outweighs the address that paid", async () => {
  const { periods } = await preview([
    'Email,Plan,Date,Months,Reference',
    `${operator.email},Solidaire,2027-06-01,12,VIR ${memberReferenceOf(runner.id)}`,
  ]);
  expect(periods).toMatchObject([{ member: { id: runner.id }, ...periodOfDays('2027-06-01', '2028-05-31') }]);
});

test.each([
  ['nobody@example.com,Solidaire,2027-01-01', 'No member has the address “nobody@example.com”'],
  ['RUN-000000000000,Solidaire,2027-01-01', 'No member has the reference'],
  [',Solidaire,2027-01-01', 'names no member'],
  ['runner,Solidaire,2027-01-01,,,,admin@example.com', 'or @runner'],
  ['runner,Gold,2027-01-01', '“Gold” is not a plan'],
  ['runner,Solidaire yearly,2027-01-01', 'Give the last day'],
  ['runner,Solidaire,', 'no first day'],
  ['runner,Solidaire,2027-02-30', '“2027-02-30” is not a date'],
  ['runner,Solidaire,27-01-15', '2015-01-27, is more than 2 years'],
  ['runner,Solidaire,2027-02-01,2027-01-01', 'End it after its start'],
  ['runner,Solidaire,2027-01-01,,,Refunded', 'Its status is “Refunded”'],
  ['runner,Solidaire,2027-01-01,,Re\ufffdu', 'CSV UTF-8'],
  ['runner,Essentiel,2027-05-01,,INV-9', 'already paid for 2027-05-01 to 2027-05-31, under “INV-8”'],
])('the row %s is left out with its cause', async (line, cause) => {
  expect(await preview([`${HEADER},Status,Email`, 'runner,Essentiel,2027-05-01,,INV-8', line])).toMatchObject(
    {
      periods: [{ row: 2 }],
      problems: [{ row: 3, message: expect.stringContaining(cause) }],
    },
  );
});

test.each([
  ['This file is empty', []],
  ['no rows under its header', [HEADER, ',,,']],
  ['No column is named “plan”', ['Member,First day', 'runner,2027-01-01']],
  ['This is not a CSV file', ['PK\x03\x04\0\0']],
  ['Row 3 has a quotation mark', [HEADER, 'runner,Solidaire,2027-01-01', '"runner,Solidaire', 'runner']],
  ['at most 20,000 rows', [HEADER, ...Array(calls.MAX_IMPORT_ROWS + 1).fill('a,b,c,d,e')]],
])('a whole file is refused with "%s"', async (cause, lines) => {
  await expect(preview(lines)).rejects.toThrow(cause);
});

test('paid periods and subscribers are listed once each, across pages', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `payer_${index}`);
  await server.db
    .insert(users)
    .values(names.map((username) => ({ username, displayName: username, createdAt: server.clock.now() })));
  await record(await preview([HEADER, ...names.map((name) => `${name},Solidaire,2027-09-01`)]));
  for (const [target, list] of [
    [calls.listPaidPeriods, 'periods'],
    [listMonthSubscribers, 'subscribers'],
  ]) {
    const read = (cursor?: string) =>
      operator.call(target, { params: { month: '2027-09' }, query: { cursor } });
    const first = await read();
    const listed = [...first[list], ...(await read(first.nextCursor))[list]].slice(0, 60);
    expect(listed.map(({ member }) => member.username).sort()).toEqual(names.toSorted());
  }
});
