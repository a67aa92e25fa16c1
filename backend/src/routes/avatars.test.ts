import { getMe, MAX_AVATAR_BYTES, setAvatar } from '@charity/rules/contract/me';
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

test('too many bytes or pixels are refused', async () => {
  const vast = await picture(8, 8).png().toBuffer();
  vast.writeUInt32BE(12_000, 16);
  vast.writeUInt32BE(12_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  for (const bytes of [vast, Buffer.alloc(MAX_AVATAR_BYTES + 1), Buffer.alloc(MAX_AVATAR_BYTES * 1.2)]) {
    await expect(upload(bytes)).rejects.toMatchObject({ status: 413, reply: { code: 'too_large' } });
  }
});
