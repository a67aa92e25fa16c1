import { updateMe } from '@charity/rules/contract/me';
import sharp from 'sharp';
import { sha256 as hashOf } from '../backend/src/core/hash';
import { statements } from '../backend/src/db/schema/fund';
import { saveSettings } from '../backend/src/testing/treasurer';
import { expectAccessible } from './support/access';
import { publishDecember, viewerOf } from './support/donations';
import { button, cutNetwork, expect, shown, test } from './support/test';

const view = (page, name) => page.getByRole('radio', { name, exact: true });

test('Home tells a runner of a published month once, with its receipt and its story', async ({
  page,
  server,
  openAs,
}) => {
  const { runner } = await publishDecember(server);
  await runner.call(updateMe, { body: { houseId: 'nature' } });
  await openAs(runner);
  const card = page.getByTestId('published-month');
  await expect(card).toContainText(
    /10\.00 km.*100.*Water House66\.6\d% of all points€835\.29paid to Sample water charity/,
  );
  await expectAccessible(page);

  await button(page, 'See the receipt').click();
  await expect(viewerOf(page).getByRole('status')).toHaveText('1 / 2');
  await page.goBack();
  await button(page, 'Share story').click();
  await expect(page.getByTestId('story-preview')).toContainText(/€835\.29.*My month: 10\.00 km · 100 pts/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download image').click(),
  ]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 1080, height: 1920 });

  await Promise.all([page.waitForResponse(`${server.url}/transparency/statements`), page.goto('/app')]);
  await expect(button(page, 'History').first()).toBeVisible();
  await expect(card).toBeHidden();

  await openAs(await server.signUp({ houseId: 'orphan' }));
  await expect(card).toContainText('€417.65');
  await expect(card).not.toContainText('km');
  await button(card, 'Dismiss').click();
  await expect(card).toBeHidden();
});

test('the House picker and Transparency present a partner and its last donation', async ({
  page,
  server,
  openAs,
}) => {
  await publishDecember(server);
  const facts =
    /Drills and repairs village wells\.Registration no\. W751234567Last donation: €835\.29.*Two hand pumps/;
  await page.goto('/app/transparency');
  await view(page, 'Partners').click();
  await expect(page.getByTestId('partner-water')).toContainText(facts);
  await expectAccessible(page);
  await page.getByRole('button', { name: /Two hand pumps/ }).click();
  await expect(shown(page, 'Note: Received as 547,913 XOF.')).toBeVisible();

  await openAs(await server.signUp({ houseId: null }));
  const water = page.getByRole('radio', { name: /Water House/ });
  await water.click();
  await expect(water).toContainText(facts);
  await expectAccessible(page);
});

test('a month that misses the pledge says so, before and after it is published', async ({ page, server }) => {
  server.setTime('2026-11-20T12:00:00Z');
  await saveSettings(await server.signUpOperator(), { publishWithinDays: 10 });
  server.setTime('2027-01-15T12:00:00Z');
  await publishDecember(server);
  await page.goto('/app/transparency');
  await expect(page.getByText(/pledges to publish each month within 10 days/)).toBeVisible();
  await expect(page.getByTestId('month-2026-12')).toContainText('Published late');
  await expect(page.getByTestId('month-2026-11')).toContainText('Late: it was due by 10 Dec 2026');
});

test('"Check everything" shows its progress, passes honest books and finds a swapped proof', async ({
  page,
  server,
}) => {
  const { sha256 } = await publishDecember(server);
  const proofUrl = `${server.url}/transparency/proofs/${sha256}`;
  await page.goto('/app/transparency');
  await view(page, 'Check').click();

  await page.route(proofUrl, () => undefined, { times: 1 });
  await button(page, 'Check everything').click();
  await expect(page.getByRole('progressbar', { name: 'Proof 1 of 2' })).toBeVisible();
  await button(page, 'Stop').click();
  await button(page, 'Check everything').click();
  await expect(shown(page, 'This device checked 1 statement and 2 proofs.')).toBeVisible();
  await expectAccessible(page);

  await page.route(proofUrl, (route) => route.fulfill({ body: 'another file' }));
  await button(page, 'Check everything').click();
  await expect(page.getByRole('alert')).toContainText(
    'December 2026 · A proof is missing, or is not the file',
  );

  await cutNetwork(page);
  await button(page, 'Check everything').click();
  await expect(shown(page, 'The check could not finish')).toBeVisible();
});

test('a phone that has seen the history says so when it is rewritten or cut short', async ({
  page,
  server,
  openAs,
}) => {
  const { runner } = await publishDecember(server);
  const [honest] = await server.db.select().from(statements);
  await openAs(runner);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem(`witness/v1/${location.origin}`)))
    .toContain(honest.hash);

  const text = honest.text.replace('Two hand pumps', 'Ten hand pumps');
  await server.db.update(statements).set({ text, hash: hashOf(text) });
  await page.reload();
  await expect(shown(page, 'The published history was rewritten')).toBeVisible();
  await button(page, 'See the details').click();
  await expect(page.getByRole('alert')).toContainText(honest.hash.slice(0, 8));
  await view(page, 'Check').click();
  await button(page, 'Check everything').click();
  await expect(page.getByText(/saw earlier is no longer in the history/)).toBeVisible();
  await expectAccessible(page);

  await server.db.delete(statements);
  await page.reload();
  await expect(shown(page, 'The published history was cut short')).toBeVisible();
  await expect(shown(page, 'The published history was rewritten')).toBeVisible();
});
