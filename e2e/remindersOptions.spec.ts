import { expectAccessible } from './support/access';
import { BIRMINGHAM, chooseCity, chooseDay, row, setTime, watchNotifications } from './support/reminders';
import { button, expect, shown, test } from './support/test';

const BRADFORD = 'Bradford, West Yorkshire, England, United Kingdom';

test.use({ timezoneId: 'Europe/London' });
test.beforeEach(({ page }) => watchNotifications(page));

const comingWeek = (page) => page.getByTestId('coming-reminder');

async function typeTimes(page, times) {
  for (const [name, text] of Object.entries(times)) await page.getByRole('textbox', { name }).fill(text);
}

test("one day typed from a mosque's table sets the coming week, in that city only", async ({
  page,
  openAs,
}) => {
  await openAs(undefined, 'reminders');
  await chooseCity(page, 'Bradford, West Yorkshire', BRADFORD);
  await expect(row(page, /Calculation method/)).toContainText('United Kingdom (Moonsighting Committee)');
  await setTime(page, '14:30');
  for (const day of ['Friday', 'Sunday', 'Wednesday']) await chooseDay(page, day);
  await expect(comingWeek(page)).toHaveText([/14:30$/, /14:30$/, /14:30$/]);

  await row(page, /Match my mosque/).click();
  await typeTimes(page, { Fajr: '06h11', Dhuhr: '1:15', Asr: '4.28', Maghrib: '٤:٢١', Isha: '6:04' });
  await button(page, 'Use these times').click();
  await expect(shown(page, 'Is 16:28 right? Asr comes before Maghrib (16:21).')).toBeVisible();
  await expectAccessible(page, 'typing a day');
  await typeTimes(page, { Asr: '2.28' });
  await button(page, 'Use these times').click();
  await expect(page.getByRole('dialog')).toContainText('Dhuhr at 13:15, where we expected about 12:21');
  await button(page, 'Yes, use them').click();
  await expect(page.getByTestId('mosque-fit')).toContainText('Fajr 18°, Isha 15°, Hanafi Asr');
  await expect(page.getByTestId('mosque-fit')).toContainText('Dhuhr+54');
  await expectAccessible(page, 'the fit');
  await button(page, 'Done').click();

  await expect(page.getByTestId('time-isha')).toHaveText('Isha18:04');
  const followed = [/14:48, moved from 14:30 for Asr \(14:28\)/, /14:52, .*Asr/, /14:57, .*Asr/];
  await expect(comingWeek(page)).toHaveText(followed);

  await chooseCity(page, 'Londres', 'Londres, London, Greater London, England, United Kingdom');
  await expect(row(page, /Match my mosque/)).toContainText('corrections for Bradford are kept');
  await expect(page.getByTestId('time-dhuhr')).toHaveText('Dhuhr12:15');
  await page.reload();
  await chooseCity(page, 'BD8 7AA', BRADFORD);
  await expect(comingWeek(page)).toHaveText(followed);
});

test("days take their own times, and Friday noon is offered Jumu'ah", async ({ page, openAs }) => {
  await openAs(undefined, 'reminders');
  await chooseCity(page, 'birmingham', BIRMINGHAM);
  await setTime(page, '13:18');
  for (const day of ['Friday', 'Saturday', 'Sunday']) await chooseDay(page, day);
  await button(page, 'Keep Jumu’ah free').click();
  await page.getByLabel('Time', { exact: true }).fill('13:30');
  await button(page, 'Save').click();

  await row(page, /More options/).click();
  await row(page, /A time for each day/).click();
  await row(page, /Saturday · 13:18/).click();
  await page.getByRole('radio', { name: /After a prayer/ }).click();
  await expectAccessible(page, 'times by day');
  await row(page, /Sunday · 13:18/).click();
  await page.getByRole('radio', { name: /Finish before a prayer/ }).click();
  await button(page, 'Back').click();
  await expect(comingWeek(page)).toHaveText([
    /14:50, moved from 13:18 for Jumu’ah \(13:30\)/,
    /07:00, 30 min after Fajr \(06:30\)/,
    /15:24, to finish before Maghrib \(16:29\)/,
  ]);
});

test('Home and Reminders ask once how to plan Ramadan', async ({ page, openAs, travelTo }) => {
  await openAs(undefined, 'reminders');
  await chooseCity(page, 'birmingham', BIRMINGHAM);
  await chooseDay(page, 'Monday');
  await expect(comingWeek(page)).toHaveCount(1);
  const question = page.getByTestId('ramadan-question').filter({ visible: true });
  await expect(question).toBeHidden();

  await travelTo('2027-02-02T09:00Z');
  await page.reload();
  await expect(question).toContainText('Ramadan begins around 8 February');
  await page.goto('/app');
  await expect(page.getByRole('radio', { name: /At my usual time/ })).toContainText('during iftar');
  await expectAccessible(page, 'the Ramadan question');
  await page.getByRole('radio', { name: /After Tarawih/ }).click();
  await button(page, 'Use this plan').click();
  await expect(page.getByTestId('next-reminder')).toContainText(/20:\d\d, after Tarawih/);
  await page.goto('/app/reminders');
  await expect(comingWeek(page)).toContainText('after Tarawih');
  await expect(question).toBeHidden();
});

test("a far city's reminder is given on the phone's clock, and Record goes by the fix", async ({
  page,
  context,
  openAs,
}) => {
  await openAs(undefined, 'reminders');
  await chooseCity(page, 'Houston TX', 'Houston, Harris County, Texas, United States');
  await chooseDay(page, 'Friday');
  await setTime(page, '20:00');
  await expect(comingWeek(page)).toContainText('02:00 on this device');
  await page.goto('/app');
  await expect(page.getByTestId('next-reminder')).toContainText(
    'Tomorrow02:00 on this device. In Houston: 20:00',
  );

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.4814, longitude: -1.8998 });
  await page.goto('/app/record');
  await expect(page.getByTestId('prayer-soon')).toContainText(/Dhuhr in 2\d minYour location/);
});

test('a city list that fails to load says so, and loads on Retry', async ({ page, openAs }) => {
  await page.route(/cities.*\.js/, (route) => route.abort(), { times: 1 });
  await openAs(undefined, 'reminders/city');
  await page.getByRole('textbox', { name: 'City' }).fill('birmingham');
  await expect(shown(page, 'The city list didn’t load')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, BIRMINGHAM)).toBeVisible();
});

test('with text twice the size on a small phone, no time breaks across lines or leaves the screen', async ({
  page,
  openAs,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs(undefined, 'reminders');
  await chooseCity(page, 'birmingham', BIRMINGHAM);
  await chooseDay(page, 'Monday');
  await row(page, /More options/).click();
  await page.getByRole('switch', { name: 'Friday Jumu’ah' }).click();
  await expect(row(page, /Jumu’ah starts/)).toBeVisible();
  // As AppText does on a phone: large figures by a fifth, the rest by two.
  await page.locator('[dir=auto]').evaluateAll((texts) => {
    const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, index) => {
      if (getComputedStyle(text).fontFamily.includes('Inter')) {
        Object.assign(text.style, {
          fontSize: `${sizes[index] * (sizes[index] < 24 ? 2 : 1.2)}px`,
          lineHeight: 1.3,
        });
      }
    });
  });
  const brokenTimes = () =>
    page.evaluate(() => {
      const broken = [];
      const texts = document.createTreeWalker(document.querySelector('#root'), NodeFilter.SHOW_TEXT);
      while (texts.nextNode()) {
        for (const { 0: time, index } of texts.currentNode.data.matchAll(/\d\d:\d\d/g)) {
          const range = new Range();
          range.setStart(texts.currentNode, index);
          range.setEnd(texts.currentNode, index + time.length);
          const lines = [...range.getClientRects()];
          if (lines.length > 1 || lines.some(({ left, right }) => left < 0 || right > innerWidth))
            broken.push(time);
        }
      }
      return broken;
    });
  await expect.poll(brokenTimes).toEqual([]);
});
