import { listActivities } from '@charity/rules/contract/activities';
import { seedCommunity, VISITOR_EMAIL } from '../backend/src/demo/seed';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const LOOKS = [
  { width: 390, colorScheme: 'light', locale: 'en-GB' },
  { width: 390, colorScheme: 'dark', locale: 'en-GB' },
  { width: 320, colorScheme: 'light', locale: 'fr-FR' },
  { width: 320, colorScheme: 'dark', locale: 'fr-FR' },
];

const paths = (activityId) => ({
  home: '',
  community: 'leaderboards',
  houses: 'leaderboards?scope=houses',
  feed: 'feed',
  friends: 'friends',
  profile: 'profile',
  'edit-profile': 'profile/edit',
  'house-picker': 'profile/house',
  record: 'record',
  history: 'history',
  activity: `activities/${activityId}`,
  story: `activities/${activityId}/story`,
  'my-points': 'points',
  'how-points-work': 'points/how',
  progress: 'progress',
  reminders: 'reminders',
  'city-picker': 'reminders/city',
  'match-mosque': 'reminders/mosque',
  'week-times': 'reminders/week',
  'prayer-method': 'reminders/method',
  plans: 'plans',
  programs: 'programs',
  transparency: 'transparency',
  'donation-month': 'transparency/2026-11',
  'donation-story': 'transparency/2026-11/story',
});

for (const { width, colorScheme, locale } of LOOKS) {
  const look = `${width}-${colorScheme}-${locale.slice(0, 2)}`;

  test.describe(look, () => {
    test.use({
      viewport: { width, height: width === 390 ? 844 : 640 },
      colorScheme,
      locale,
      deviceScaleFactor: 2,
    });

    // Set SCREENSHOTS to a folder to keep a picture of each.
    test('the sample community fills every screen, and each is accessible', async ({
      page,
      server,
      openAs,
    }) => {
      test.slow();
      await seedCommunity(server.db, server.ctx.settings, server.clock.now());
      const visitor = await server.signUp({ email: VISITOR_EMAIL });
      const { activities } = await visitor.call(listActivities, { query: {} });

      const inspect = async (name) => {
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ })).toHaveCount(0);
        await expect(page.getByRole('button', { name: /^(Try again|Réessayer)$/ })).toHaveCount(0);
        await expectAccessible(page, name);
        expect(await page.locator('body').innerText(), name).not.toMatch(/{{|undefined|NaN|Invalid date/);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${name}.png` });
      };

      await page.goto('/app/');
      await inspect('welcome');
      await openAs(visitor);
      for (const [name, path] of Object.entries(paths(activities[0].id))) {
        await page.goto(`/app/${path}`);
        await inspect(name);
      }
    });
  });
}
