import { encodeRoute } from '@charity/rules/route';
import sharp from 'sharp';
import { expectAccessible } from './support/access';
import { part, saved } from './support/activities';
import { installGps, recordTrack, straightCourse } from './support/gps';
import { button, expect, test } from './support/test';

const INK = { route: '#FF7A33', figures: '#F5F5F5', water: '#5CBDF7', nature: '#5BD68A', sick: '#FB8DB8' };

async function exportStory(page, label = 'Download image') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  const { data, info } = await sharp(await download.path())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  /** The pixels of one colour between two rows. */
  function inked(color, top, bottom) {
    const channels = Buffer.from(color.slice(1), 'hex');
    const found = [];
    for (let at = top * info.width; at < bottom * info.width; at++) {
      if (channels.every((value, channel) => Math.abs(data[at * 3 + channel] - value) < 12)) found.push(at);
    }
    return found;
  }
  return {
    size: [info.width, info.height],
    route: inked(INK.route, 0, 1100),
    distance: inked(INK.figures, 1110, 1310),
    badge: (houseId) => inked(INK[houseId], 1450, 1750),
  };
}

test('check 12: the exported story holds the route, the distance and the House badge', async ({
  page,
  openAs,
}) => {
  await installGps(page);
  const member = await openAs();
  await recordTrack(page, straightCourse(3204, 3));
  await button(page, 'Share story').click();
  await expect(part(page, 'story-preview')).toContainText(/3\.20km.*5:3\d \/km.*Ran for the Water House/);
  await expectAccessible(page);

  const story = await exportStory(page);
  expect(story.size).toEqual([1080, 1920]);
  expect(story.route.length).toBeGreaterThan(5000);
  expect(story.distance.length).toBeGreaterThan(10_000);
  expect(story.badge('water').length).toBeGreaterThan(5000);
  expect(story.badge('nature')).toEqual([]);

  // It is drawn at full size, not enlarged from the preview, so a tiny window gives the same pixels.
  await page.setViewportSize({ width: 320, height: 480 });
  expect((await exportStory(page)).badge('water')).toEqual(story.badge('water'));

  // The figures in the image are this activity's own: another distance draws other pixels.
  const { id } = await saved(member, { startedAt: '2027-01-10T08:00:00Z', distanceM: 1110 });
  await page.goto(`/app/activities/${id}/story`);
  await button(page, 'Later').click();
  expect((await exportStory(page)).distance.length).toBeLessThan(story.distance.length * 0.85);
});

test.describe('in French, on a dense screen', () => {
  test.use({ locale: 'fr-FR', deviceScaleFactor: 2.625 });

  test("a story takes its activity's verb and House, and hides its ends unless told not to", async ({
    page,
    server,
    openAs,
  }) => {
    const member = await server.signUp({ houseId: 'sick' });
    // North for 1 km, then east for 150 m: the turn is within the hidden end.
    const polyline = encodeRoute([
      [
        { lat: 48, lon: 2 },
        { lat: 48.009, lon: 2 },
        { lat: 48.009, lon: 2.002 },
      ],
    ]).polyline;
    const { id } = await saved(member, {
      startedAt: '2027-01-10T08:00:00Z',
      type: 'walk',
      distanceM: 1150,
      polyline,
    });
    await openAs(member, `activities/${id}/story`);
    await expect(part(page, 'story-preview')).toContainText(/1,15km.*J'ai marché pour la Maison du Soin/);
    const routeWidth = ({ route }) => new Set(route.map((at) => at % 1080)).size;

    const hidden = await exportStory(page, "Télécharger l'image");
    expect(hidden.size).toEqual([1080, 1920]);
    expect(hidden.badge('sick').length).toBeGreaterThan(5000);
    expect(routeWidth(hidden)).toBeLessThan(20);
    await page.getByRole('switch').click();
    expect(routeWidth(await exportStory(page, "Télécharger l'image"))).toBeGreaterThan(70);
  });
});
