import * as calls from '@charity/rules/contract/fund';
import { getMe } from '@charity/rules/contract/me';
import { recordPaidPeriod } from '@charity/rules/contract/plans';
import { getPointSettings, setPointConfig } from '@charity/rules/contract/pointsAdmin';
import {
  enrollInProgram,
  getProgram,
  listEditablePrograms,
  markSession,
} from '@charity/rules/contract/programs';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { samplePdf } from '../backend/src/services/proofs/testing/proofSamples';
import {
  attach,
  card,
  confirm,
  expectAccessibleEverywhere,
  field,
  fileOf,
  fill,
  link,
  signIn,
  test,
} from './support/backOffice';
import { button, expect, shown } from './support/test';

test('a wrong code is refused, and a member is told that they are no operator', async ({ page, server }) => {
  await page.goto('/admin/log');
  await field(page, 'Email').fill('member@example.com');
  await expectAccessibleEverywhere(page, 'sign-in');
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  const code = server.codes.get('member@example.com');
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(field(page, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessibleEverywhere(page, 'code');
  await field(page, 'Code').fill(code.replace(/^.../, '$& '));
  await button(page, 'Sign in').click();
  await expect(shown(page, 'This account is not an operator')).toBeVisible();
  await expectAccessibleEverywhere(page, 'not an operator');

  await button(page, 'Use another address').click();
  await signIn(page, server, 'admin@example.com');
  await expect(shown(page, 'Nothing has been changed yet.')).toBeVisible();
});

test('signing out warns of unsaved entries, erases them and ends the session', async ({ page, operator }) => {
  await page.goto('/admin/months/2026-12');
  await field(page, 'Total revenue').fill('98765');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('will be erased from this browser: Revenue');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('98765');
  await expect(operator.call(getMe)).rejects.toMatchObject({ status: 401 });
});

test('point parameters are checked, refused from a stale tab, saved and logged', async ({
  page,
  operator,
}) => {
  await page.goto('/admin/settings');
  await fill(page, { 'Points per kilometre run': '1,000', 'Walk and hike factor': '0,6' });
  await button(page, 'Save the point parameters').click();
  await expect(field(page, 'Points per kilometre run')).toHaveAccessibleDescription(/whole number/);
  await field(page, 'Points per kilometre run').fill('5000');
  await expect(field(page, 'Points per kilometre run')).toHaveAccessibleDescription('Use at most 1000.');
  await field(page, 'Points per kilometre run').fill('12');
  await operator.call(setPointConfig, { body: { ...DEFAULT_POINT_CONFIG, paceBonusPts: 7, version: 0 } });
  await button(page, 'Save the point parameters').click();
  await button(page, 'Load the latest').click();
  await expect(field(page, 'Pace bonus')).toHaveValue('7');
  await button(page, 'Save the point parameters').click();
  await expect(field(page, 'Walk and hike factor')).toHaveValue('0.6');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect((await operator.call(getPointSettings)).config).toMatchObject({ ptsPerKmRun: 12, walkFactor: 0.6 });

  await link(page, 'Log').click();
  const entry = page.getByRole('listitem').filter({ hasText: 'Point parameters changed' }).first();
  await expect(entry).toContainText('admin@example.com');
  await expect(entry).toContainText('Points per kilometre: 10 → 12');
});

test("a paid period is recorded, and an activity's points are voided and restored", async ({
  page,
  runners,
  operator: _operator,
}) => {
  await page.goto('/admin/runners');
  await field(page, 'Name, username or email').fill('runner_7');
  await button(page, 'Search').click();
  await page.getByRole('link', { name: 'Runner 7K' }).click();
  await fill(page, { 'First day': '2026-12-01', 'Last day': '2026-11-30', 'Reference (optional)': 'INV-12' });
  await button(page, 'Record the paid period').click();
  await expect(field(page, 'Last day')).toHaveAccessibleDescription(/after its start/);
  await field(page, 'Last day').fill('2027-01-31');
  await button(page, 'Record the paid period').click();
  await expect(shown(page, 'Solidaire, 1 Dec 2026 to 31 Jan 2027')).toBeVisible();
  await expect(field(page, 'First day')).toHaveValue('');
  await expect(shown(page, '84 points')).toBeVisible();
  expect(await runners.water.call(getMe)).toMatchObject({ planExpiresAt: '2027-02-01T00:00:00.000Z' });

  for (const [decision, points] of [
    ['Void', '0 points'],
    ['Restore', '84 points'],
  ]) {
    await button(page, decision).click();
    await field(page, 'Reason').fill('Checked with the runner.');
    await button(page, `${decision} the points`).click();
    await expect(shown(page, points)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await confirm(page, 'Remove', 'Remove');
  await expect(shown(page, '70 points')).toBeVisible();
  await expect(card(page, 'Activities')).not.toContainText('Voided');
  await link(page, 'Log').click();
  await expect(shown(page, 'Activity restored')).toBeVisible();
});

test("a program is edited without losing anyone's progress", async ({
  page,
  operator,
  runners: { water: runner },
}) => {
  const period = { plan: 'solidaire', startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-02-01T00:00:00Z' };
  await operator.call(recordPaidPeriod, { params: { id: runner.id }, body: period });
  const [program] = (await operator.call(listEditablePrograms)).programs;
  const [done] = program.sessions;
  const params = { id: program.id };
  await runner.call(enrollInProgram, { params });
  await runner.call(markSession, { params: { ...params, sessionId: done.id }, body: { done: true } });

  await page.goto('/admin/programs');
  await page.getByRole('link', { name: program.title.en }).click();
  await field(page, 'Title in French').fill('Un nouveau titre');
  await fill(page.getByRole('group', { name: `Day ${done.day}` }), {
    Duration: '45:30',
    'Notes in English': 'Go gently.',
  });
  await button(page, 'Add a week').click();
  await button(page, 'Week 1').click();
  await page.reload();
  await button(page, 'Save the program').click();
  await expect(field(page, 'Duration')).toHaveAccessibleDescription(/target distance or duration/);
  await field(page, 'Distance').fill('5,5');
  await button(page, 'Save the program').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  const followed = await runner.call(getProgram, { params });
  expect(followed.enrollment.completedSessionIds).toEqual([done.id]);
  expect(followed.program).toMatchObject({ weeks: program.weeks + 1, title: { fr: 'Un nouveau titre' } });
  expect(followed.program.sessions[0]).toMatchObject({
    id: done.id,
    targetSeconds: 2730,
    notes: { en: 'Go gently.' },
  });
  expect(followed.program.sessions.at(-1).targetDistanceM).toBe(5500);
});

test('a page that cannot be loaded says so, and loads on a second try', async ({
  page,
  operator: _operator,
}) => {
  await page.route('**/admin/api/programs', (route) => route.abort(), { times: 1 });
  await page.goto('/admin/programs');
  await button(page, 'Try again').click();
  await expect(page.getByRole('listitem')).toHaveCount(10);
});

async function inspect(page, path, label = path.replaceAll('/', ' ')) {
  await page.goto(`/admin/${path}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expectAccessibleEverywhere(page, label);
}

test("every step of a month's flow is accessible", async ({ page, december }) => {
  await inspect(page, 'months/2027-01', 'running month');
  await december.step(calls.saveRevenue, { revenueAmount: '8765.43', solidaireRevenueAmount: '2345.67' });
  for (const step of ['revenue', 'split']) await inspect(page, `months/2026-12/${step}`);
  await december.close();
  await december.payInFull(['orphan']);
  await december.pay('water', '300', { reference: 'SEPA 2027-0108' });
  await inspect(page, 'months/2026-12/payments');

  await link(page, 'Record a payment').first().click();
  await attach(page, fileOf('A receipt from the bank, with a long name.pdf', await samplePdf(2)));
  await page.getByLabel('Choose files').setInputFiles(fileOf('empty.pdf', Buffer.alloc(0)));
  await button(page, 'Save the payment').click();
  await expectAccessibleEverywhere(page, 'payment form');
  await page.getByRole('button', { name: /^A receipt/ }).click();
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await expectAccessibleEverywhere(page, 'proof dialog');
  await page.keyboard.press('Escape');
  await button(page, 'Discard changes').click();

  await december.payInFull(['nature', 'sick']);
  await december.step(calls.saveNotes, { differenceReasons: { water: 'The rest follows in February.' } });
  await page.goto('/admin/months/2026-12/publish');
  await shown(page.frameLocator('iframe'), 'Total donated').waitFor();
  await expectAccessibleEverywhere(page, 'publish');
  await button(page, 'Publish').click();
  await expectAccessibleEverywhere(page, 'confirmation');
  await button(page, 'Publish for good').click();
  await card(page, 'Revisions').waitFor();
  await expectAccessibleEverywhere(page, 'published');
  await button(page, 'Take down').first().click();
  await expectAccessibleEverywhere(page, 'take-down');
  await december.step(calls.startRevision, { kind: 'correction' });
  await december.payInFull();
  await inspect(page, 'months/2026-12/publish', 'correction');
});

test('every other page is accessible', async ({ page, december, operator, runners }) => {
  await december.publishInFull();
  const [program] = (await operator.call(listEditablePrograms)).programs;
  for (const path of ['months', 'settings', 'log', 'programs', 'nowhere']) await inspect(page, path);
  await inspect(page, `programs/${program.id}`, 'program');
  await inspect(page, 'runners?search=runner', 'runners');
  await inspect(page, `runners/${runners.water.id}`, 'runner');
});
