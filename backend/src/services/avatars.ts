import { MAX_AVATAR_BYTES, type Me } from '@charity/rules/contract/me';
import { and, eq, isNotNull } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../core/context';
import { notFound, refusal } from '../core/refusals';
import { files } from '../db/schema/files';
import { users } from '../db/schema/users';
import { lockAccount, readMe } from './accounts';
import { storeFile } from './files';

const AVATAR_SIDE_PX = 320;
/** Above a phone's 50-megapixel photo. A small file can claim far more, to exhaust memory. */
const MAX_PIXELS = 64_000_000;
// sharp would also take SVG and other formats that no camera writes.
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];

const FIELD = { field: 'imageBase64' };
const notAnImage = () => refusal(400, 'not_an_image', 'Choose a whole JPEG, PNG or WebP picture.', FIELD);
const tooLarge = () =>
  refusal(413, 'too_large', 'Choose a picture of at most 10 MB and 64 megapixels.', FIELD);

/** An upright square JPEG. Encoding it again drops all metadata, the place where it was taken included. */
async function toAvatar(photo: Buffer): Promise<Buffer> {
  if (photo.length > MAX_AVATAR_BYTES) throw tooLarge();
  const { default: sharp } = await import('sharp');
  try {
    if (PHOTO_TYPES.includes((await fileTypeFromBuffer(photo))?.mime ?? '')) {
      return await sharp(photo, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
        .autoOrient()
        .resize(AVATAR_SIDE_PX, AVATAR_SIDE_PX)
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer();
    }
  } catch (error) {
    if (String(error).includes('exceeds pixel limit')) throw tooLarge();
  }
  throw notAnImage();
}

export async function replaceAvatar(ctx: Context, userId: string, imageBase64: string): Promise<Me> {
  const bytes = await toAvatar(Buffer.from(imageBase64.replace(/^data:[^,]{0,100},/, ''), 'base64'));
  await ctx.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await tx.delete(files).where(eq(files.ownerId, userId));
    const { id } = await storeFile(tx, {
      bytes,
      contentType: 'image/jpeg',
      ownerId: userId,
      createdAt: ctx.clock.now(),
    });
    await tx.update(users).set({ avatarId: id }).where(eq(users.id, userId));
  });
  return readMe(ctx, userId);
}

/** Proofs share the table but have no owner, so an unpublished one cannot be fetched this way. */
export async function readAvatar({ db }: Context, id: string) {
  const [file] = await db
    .select({ bytes: files.bytes, contentType: files.contentType })
    .from(files)
    .where(and(eq(files.id, id), isNotNull(files.ownerId)));
  if (!file) throw notFound('picture');
  return file;
}
