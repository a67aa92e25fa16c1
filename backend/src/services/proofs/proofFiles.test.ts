import { MAX_PROOF_BYTES } from '@charity/rules/contract/proofFiles';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { cleanProofFile } from './proofFiles';
import { lockedPdf, PHOTO_COLOURS, samplePdf, samplePhoto } from './testing/proofSamples';
import { colourAt } from './testing/storedPages';

const FORMATS = ['jpeg', 'png', 'webp'] as const;

const expectRefusal = (bytes: Buffer, name: string, code: string, claimedType?: string) =>
  expect(cleanProofFile({ bytes, name, claimedType })).rejects.toMatchObject({ reply: { code } });

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

describe('a PDF', () => {
  test('may have blank lines before it and padding after it', async () => {
    const bytes = Buffer.concat([Buffer.from('\r\n\r\n'), await samplePdf(), Buffer.alloc(5000)]);
    expect((await cleanProofFile({ bytes, name: 'a.pdf' })).mediaType).toBe('application/pdf');
  });

  test.each([0.1, 0.5, 0.99])('is refused when cut to %d of its length', async (part) => {
    const bytes = await samplePdf(3);
    await expectRefusal(bytes.subarray(0, bytes.length * part), 'a.pdf', 'proof_damaged');
  });

  test('is refused when only its two ends look right', () =>
    expectRefusal(Buffer.from('%PDF-1.7\nnothing here\n%%EOF\n'), 'a.pdf', 'proof_damaged'));

  test('is refused when it asks for a password', async () =>
    expectRefusal(await lockedPdf(), 'a.pdf', 'proof_locked'));

  test('is refused past 200 pages', async () =>
    expectRefusal(await samplePdf(201), 'a.pdf', 'proof_too_long'));
});

describe('a photo', () => {
  test.each(FORMATS)('in %s is turned upright and loses its tags', async (format) => {
    const bytes = await samplePhoto(format);
    expect((await sharp(bytes).metadata()).exif).toBeDefined();

    const cleaned = await cleanProofFile({ bytes, name: `photo.${format}` });

    expect(cleaned.mediaType).toBe(`image/${format}`);
    const { width, height, exif, xmp, iptc } = await sharp(cleaned.bytes).metadata();
    expect({ width, height, exif, xmp, iptc }).toEqual({ width: 600, height: 800 });
    const topRight = await sharp(cleaned.bytes)
      .extract({ left: 590, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    PHOTO_COLOURS.top.forEach((value, channel) => expect(topRight[channel]).toBeCloseTo(value, -1));
  });

  test.each(FORMATS)('in %s is refused when cut off', async (format) => {
    const bytes = await samplePhoto(format);
    await expectRefusal(bytes.subarray(0, bytes.length * 0.8), `photo.${format}`, 'proof_damaged');
  });

  const redaction = { pages: [{ number: 1, boxes: [{ left: 0.5, top: 0, width: 0.6, height: 0.25 }] }] };

  test('in WebP takes no boxes while it is on its side', async () => {
    const upload = { bytes: await samplePhoto('webp'), name: '', redaction };
    await expect(cleanProofFile(upload)).rejects.toThrow('stored on its side');
  });

  test.each(['jpeg', 'png'] as const)(
    'in %s has its boxes burnt in where they were drawn',
    async (format) => {
      const { bytes } = await cleanProofFile({ bytes: await samplePhoto(format), name: '', redaction });
      expect(await colourAt(bytes, 0.999, 0.2)).toEqual([0, 0, 0]);
      expect(await colourAt(bytes, 0.4, 0.2)).toEqual(PHOTO_COLOURS.top);
    },
  );

  test('loses what lies under its transparent pixels', async () => {
    const background = { r: 200, g: 30, b: 30, alpha: 0 };
    const png = sharp({ create: { width: 8, height: 8, channels: 4, background } }).png();
    const { bytes } = await cleanProofFile({ bytes: await png.toBuffer(), name: '' });
    expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
  });

  test('is scaled down to about 16 megapixels', async () => {
    const { bytes } = await cleanProofFile({ bytes: await blank(5000, 5000).jpeg().toBuffer(), name: 'a' });
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 4000, height: 4000 });
  });

  test('is refused past 120 megapixels, before it is decoded', async () => {
    const bytes = await blank(8, 8).jpeg().toBuffer();
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(12_000, frameHeader + 5);
    bytes.writeUInt16BE(12_000, frameHeader + 7);
    await expectRefusal(bytes, 'a.jpg', 'proof_too_many_pixels');
  });
});

describe('any upload', () => {
  test('is refused when its name or its claimed type contradicts its content', async () => {
    await expectRefusal(await samplePhoto('png'), 'receipt.pdf', 'proof_mislabelled');
    await expectRefusal(await samplePdf(), 'receipt.html', 'proof_mislabelled');
    await expectRefusal(await samplePhoto(), 'receipt', 'proof_mislabelled', 'application/pdf');
  });

  test('is refused when it is of another kind', async () => {
    await expectRefusal(Buffer.from('<html>Session expired</html>'), 'a.pdf', 'proof_unsupported');
    await expectRefusal(
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'a.png',
      'proof_unsupported',
    );
    await expect(
      cleanProofFile({ bytes: await blank(8, 8).gif().toBuffer(), name: 'a.gif' }),
    ).rejects.toThrow('this is a GIF file');
  });

  test('is refused when empty or over 20 MB', async () => {
    await expectRefusal(Buffer.alloc(0), 'a.pdf', 'proof_empty');
    await expectRefusal(Buffer.alloc(MAX_PROOF_BYTES + 1), 'a.pdf', 'too_large');
  });

  test.each(['C:\\Scans\\إيصال.JPEG', 'scan 12.03.2027', ''])('may be named %j', async (name) => {
    const upload = { bytes: await samplePhoto(), name, claimedType: 'application/octet-stream' };
    expect((await cleanProofFile(upload)).mediaType).toBe('image/jpeg');
  });
});
