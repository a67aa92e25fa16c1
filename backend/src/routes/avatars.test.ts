import { getMe, MAX_AVATAR_BYTES, removeAvatar, setAvatar } from '@charity/rules/contract/me';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let member: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  member = await server.signUp();
});
afterAll(() => server.close());

const picture = (width = 900, height = 900, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });
const upload = (bytes: Buffer) => member.call(setAvatar, { body: { imageBase64: bytes.toString('base64') } });

test('a photo is turned upright, made small, and loses its location', async () => {
  const photo = await picture()
    .composite([{ input: await picture(450, 900, 'blue').png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const response = await server.inject({ url: (await upload(photo)).avatarUrl });
  const { width, height, exif } = await sharp(response.rawPayload).metadata();
  expect([response.headers['content-type'], width, height, exif]).toEqual([
    'image/jpeg',
    320,
    320,
    undefined,
  ]);
  const [red, , blue] = await sharp(response.rawPayload)
    .extract({ left: 310, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red);
});

test("one member's flood of large uploads neither fills the queue nor comes before another's photo", async () => {
  const flooder = await server.signUp();
  const junk = { body: { imageBase64: Buffer.alloc(2 ** 20).toString('base64') } };
  const photo = await picture(700, 700).png({ compressionLevel: 0 }).toBuffer();
  const refusals = [];
  const flood = Array.from({ length: 70 }, () =>
    flooder.call(setAvatar, junk).catch(({ status }) => refusals.push(status)),
  );

  expect((await upload(photo)).avatarUrl).toMatch(/^\/avatars\//);
  expect(refusals.length).toBeLessThan(10);
  await Promise.all(flood);
  expect(refusals).toEqual(Array(70).fill(400));
});

test('a new avatar has a new address, and the old one is gone', async () => {
  const first = await upload(await picture().webp().toBuffer());
  const imageBase64 = `data:image/png;base64,${(await picture().png().toBuffer()).toString('base64')}`;
  const second = await member.call(setAvatar, { body: { imageBase64 } });
  expect((await server.inject({ url: first.avatarUrl })).statusCode).toBe(404);
  expect((await server.inject({ url: second.avatarUrl })).statusCode).toBe(200);
});

test('what is not a whole photo is refused, and the avatar stays', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const before = await upload(jpeg);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [Buffer.from('hello'), svg, jpeg.subarray(0, 200), jpeg.subarray(0, jpeg.length / 2)]) {
    await expect(upload(bytes)).rejects.toMatchObject({
      status: 400,
      reply: { code: 'not_an_image', field: 'imageBase64' },
    });
  }
  expect(await member.call(getMe)).toEqual(before);
});

/** A few bytes whose header claims this size. */
async function pngClaiming(width: number, height: number, { progressive = false } = {}) {
  const png = await picture(8, 8).png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a picture that would take much memory is refused before it is decoded', async () => {
  const heavy = [
    await pngClaiming(15_000, 15_000),
    await pngClaiming(9000, 6700, { progressive: true }),
    await pngClaiming(1_000_000, 60),
    Buffer.alloc(MAX_AVATAR_BYTES + 1),
    Buffer.alloc(MAX_AVATAR_BYTES * 1.2),
  ];
  for (const bytes of heavy) {
    await expect(upload(bytes)).rejects.toMatchObject({ status: 413, reply: { code: 'too_large' } });
  }
});

test("a phone's 108-megapixel photo and a messaging app's progressive one are taken, several at once", async () => {
  const padded = (jpeg: Buffer) => Buffer.concat([jpeg, Buffer.alloc(2 ** 20)]);
  const large = padded(await picture(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer());
  const progressive = padded(await picture(4032, 3024).jpeg({ progressive: true }).toBuffer());
  const replies = await Promise.all([large, progressive, large].map(upload));
  expect(new Set(replies.map(({ avatarUrl }) => avatarUrl)).size).toBe(3);
});

test('a removed photo is gone from its address, and removing it again is harmless', async () => {
  const { avatarUrl } = await upload(await picture().jpeg().toBuffer());
  await member.call(removeAvatar);
  expect(await member.call(removeAvatar)).toMatchObject({ avatarUrl: null });
  expect((await server.inject({ url: avatarUrl })).statusCode).toBe(404);
});
