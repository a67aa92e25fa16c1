import { AVATAR_SIDE_PX, MAX_AVATAR_BYTES, type Me } from '@charity/rules/contract/me';
import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { avatars } from '../../db/schema/avatars';
import { users } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { inPictureTurn, openPicture, PictureError } from '../pictures/pictures';
import { lockAccount, readMe } from './accounts';

/** Above the 200 megapixels of the largest phone cameras. */
const MAX_PIXELS = 210_000_000;
// sharp would also take SVG and other formats that no camera writes.
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];

const FIELD = { field: 'imageBase64' };
const notAnImage = () => refusal(400, 'not_an_image', 'Choose a whole JPEG, PNG or WebP picture.', FIELD);
const tooLarge = () =>
  refusal(
    413,
    'too_large',
    'This picture is too large. Scale it down, or save it as a JPEG of at most 10 MB.',
    FIELD,
  );

/** An upright square JPEG. Encoding it again drops all metadata, the place where it was taken included. */
async function toAvatar(photo: Buffer): Promise<Buffer> {
  if (photo.length > MAX_AVATAR_BYTES) throw tooLarge();
  const refuse = (error: unknown) =>
    Promise.reject(error instanceof PictureError && error.fault !== 'damaged' ? tooLarge() : notAnImage());
  if (!PHOTO_TYPES.includes((await fileTypeFromBuffer(photo).catch(refuse))?.mime ?? '')) throw notAnImage();
  const { image } = await openPicture(photo, MAX_PIXELS).catch(refuse);
  image.resize(AVATAR_SIDE_PX, AVATAR_SIDE_PX).flatten({ background: 'white' }).jpeg({ quality: 82 });
  return inPictureTurn(() => image.toBuffer().catch(refuse));
}

/** Hold the account's lock first. */
export async function dropAvatar(tx: Tx, userId: string): Promise<void> {
  await tx.delete(avatars).where(eq(avatars.userId, userId));
  await tx.update(users).set({ avatarId: null }).where(eq(users.id, userId));
}

export async function removeOwnAvatar(ctx: Context, userId: string): Promise<Me> {
  await ctx.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await dropAvatar(tx, userId);
  });
  return readMe(ctx, userId);
}

export async function replaceAvatar(ctx: Context, userId: string, imageBase64: string): Promise<Me> {
  const jpeg = await toAvatar(Buffer.from(imageBase64.replace(/^data:[^,]{0,100},/, ''), 'base64'));
  const id = randomUUID();
  await ctx.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await tx.delete(avatars).where(eq(avatars.userId, userId));
    await tx.insert(avatars).values({ id, userId, jpeg });
    await tx.update(users).set({ avatarId: id }).where(eq(users.id, userId));
  });
  return readMe(ctx, userId);
}

export async function readAvatar({ db }: Context, id: string): Promise<Buffer> {
  const [avatar] = await db.select().from(avatars).where(eq(avatars.id, id));
  if (!avatar) throw notFound('picture');
  return avatar.jpeg;
}
