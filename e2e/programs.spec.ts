import { editProgram, enrollInProgram, listEditablePrograms } from '@charity/rules/contract/programs';
import { subscribe } from '../backend/src/testing/plans';
import { expectAccessible } from './support/access';
import { part, save, saveAndSync } from './support/activities';
import { field, test as backOfficeTest } from './support/backOffice';
import { finishRecording } from './support/gps';
import { installRunner } from './support/runner';
import { button, cutNetwork, expect, shown, test } from './support/test';

async function follower(server) {
  const member = await server.signUp();
  await subscribe(server, member);
  await member.call(enrollInProgram, { params: { id: 'first-5k' } });
  return member;
}

test('a false start leaves the session to do; one finished offline is pending, and then done', async ({
  page,
  server,
  openAs,
}) => {
  const runner = await installRunner(page, 4);
  const card = part(page, 'next-session');
  await openAs(await follower(server));
  await expect(card).toContainText(/Week 1, day 1.*Easy run · 2.00 km/);
  await expectAccessible(page);
  await button(page, 'Start session').click();
  await runner.start();
  await runner.runFor(40);
  await finishRecording(page);
  await expect(page.getByText('This is under 80% of the target (2.00 km)')).toBeVisible();
  await saveAndSync(page);
  await page.goto('/app/');
  await expect(card).toContainText(/Week 1, day 1.*0 of 24 sessions/);

  const reconnect = await cutNetwork(page);
  await button(page, 'Start session').click();
  await runner.start();
  await runner.runFor(410);
  await finishRecording(page);
  await save(page);
  await page.goto('/app/');
  await expect(card).toContainText(
    /Next session · Week 1, day 3.*1 of 24 sessions.*Week 1, day 1.*Pending sync/,
  );

  // Only the upload gets through, so the phone must not wait for the program to be fetched again.
  await reconnect();
  await page.route(
    (url) => url.pathname.startsWith('/programs'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(card).toContainText('1 of 24 sessions');
  await expect(card).not.toContainText('Pending sync');
  await button(page, 'See program').click();
  await expect(page.getByTestId('session-first-5k-w1d1')).toContainText('Done');
  await button(page, 'Repeat: Week 1, day 1').click();
  await expect(shown(page, 'Week 1, day 1 · Easy run')).toBeVisible();
});

test('sessions are marked done or not, and a program is restarted or left', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await follower(server), 'programs/first-5k');
  await button(page, 'Mark done: Week 1, day 1').click();
  await page.getByRole('button', { name: /^Week 8/ }).click();
  await expect(page.getByTestId('session-first-5k-w8d6')).toContainText('Race day');
  await button(page, 'Mark done: Week 8, day 6').click();
  await expect(shown(page, '2 of 24 sessions')).toBeVisible();
  await expect(button(page, 'Start next session')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark not done: Week 8, day 6').click();
  await expect(shown(page, '1 of 24 sessions')).toBeVisible();

  const reconnect = await cutNetwork(page);
  await page.getByRole('button', { name: 'Restart this program' }).click();
  await button(page, 'Restart').click();
  await expect(page.getByRole('dialog')).toContainText("Can't reach the server");
  await reconnect();
  await button(page, 'Restart').click();
  await expect(shown(page, '0 of 24 sessions')).toBeVisible();

  await page.getByRole('button', { name: 'Leave this program' }).click();
  await button(page, 'Leave').click();
  await button(page, 'Follow this program').click();
  await expect(shown(page, '0 of 24 sessions')).toBeVisible();
});

test('a simulated run completes the session that it was started from', async ({ page, server, openAs }) => {
  await openAs(await follower(server), 'programs/first-5k');
  await button(page, 'Start: Week 1, day 3').click();
  await expect(page.getByText('Target: 18 min')).toContainText('4 × 20 s effort, 1 min 40 s recovery');
  await button(page, 'Try a simulated run').click();
  await expect(page).toHaveURL(/\/finish$/, { timeout: 60_000 });
  await saveAndSync(page);
  await button(page, 'Back').click();
  await expect(page.getByTestId('session-first-5k-w1d3')).toContainText('Done');
});

backOfficeTest(
  "two operators who edit different sessions keep each other's edit",
  async ({ page, operator }) => {
    const firstProgram = async () => (await operator.call(listEditablePrograms)).programs[0];
    const program = await firstProgram();
    await page.goto(`/admin/programs/${program.id}`);
    await field(page.getByRole('group', { name: 'Day 1' }), 'Notes in English').fill('Mine.');

    program.sessions[1].notes.en = 'Theirs.';
    await operator.call(editProgram, { params: { id: program.id }, body: program });
    await button(page, 'Save the program').click();
    await button(page, 'Load the latest').click();
    await expect(field(page.getByRole('group', { name: 'Day 3' }), 'Notes in English')).toHaveValue(
      'Theirs.',
    );
    await button(page, 'Save the program').click();
    await expect(shown(page, 'Saved')).toBeVisible();
    expect((await firstProgram()).sessions.slice(0, 2).map(({ notes }) => notes.en)).toEqual([
      'Mine.',
      'Theirs.',
    ]);
  },
);
