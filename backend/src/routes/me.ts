import { idParams } from '@charity/rules/contract/fields';
import {
  deleteMe,
  exportMe,
  getMe,
  MAX_AVATAR_BYTES,
  removeAvatar,
  setAvatar,
  updateMe,
} from '@charity/rules/contract/me';
import { Readable } from 'node:stream';
import { deleteAccount } from '../services/accounts/accountDeletion';
import { exportAccount } from '../services/accounts/accountExport';
import { readMe } from '../services/accounts/accounts';
import { readAvatar, removeOwnAvatar, replaceAvatar } from '../services/accounts/avatars';
import { updateProfile } from '../services/accounts/profile';
import { oneLargeBodyAtATime } from './largeBodies';
import { DONE, rawRoute, route, warnFor } from './route';

export const meRoutes = [
  route(getMe, (ctx, { user }) => readMe(ctx, user.id)),
  route(updateMe, (ctx, { user, body }) => updateProfile(ctx, user.id, body)),
  route(deleteMe, async (ctx, { user, request }) => ({
    ...DONE,
    ...(await deleteAccount(ctx, user.id, warnFor(request))),
  })),
  route(setAvatar, (ctx, { user, body }) => replaceAvatar(ctx, user.id, body.imageBase64), {
    // Base64 is a third longer than its bytes.
    bodyLimit: MAX_AVATAR_BYTES * 1.4,
    beforeBody: oneLargeBodyAtATime,
    isCostly: true,
  }),
  route(removeAvatar, (ctx, { user }) => removeOwnAvatar(ctx, user.id)),
  rawRoute(
    exportMe,
    async (ctx, { user, reply }) => {
      const json = Readable.from(await exportAccount(ctx, user.id), { objectMode: false });
      void reply.type('application/json; charset=utf-8');
      return json;
    },
    { isCostly: true },
  ),
  // An image tag sends no token. The id is random, and only signed-in runners are told it.
  rawRoute(
    {
      method: 'GET',
      path: '/avatars/:id',
      access: 'public',
      summary: 'An avatar, as a JPEG',
      params: idParams,
    },
    async (ctx, { params, reply }) => {
      const jpeg = await readAvatar(ctx, params.id);
      void reply.type('image/jpeg').header('cache-control', 'private, max-age=31536000, immutable');
      return jpeg;
    },
  ),
];
