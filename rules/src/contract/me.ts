import { z } from 'zod';
import { withoutInvisibles } from '../invisibles';
import { endpoint } from './endpoint';
import { done, houseId, instant, planId, publicUser, text } from './fields';

export const AVATAR_SIDE_PX = 320;
export const MAX_AVATAR_BYTES = 10 * 1024 * 1024;

export const username = z
  .string()
  .overwrite(withoutInvisibles)
  .trim()
  .overwrite((typed) => typed.toLowerCase().replace(/^@/, ''))
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters (a–z), digits or underscores.');
export const displayName = text(1, 40).overwrite((name) => name.replace(/\s+/g, ' '));

export const me = publicUser.omit({ isAnonymous: true }).extend({
  email: z.string().nullable(),
  houseChangedAt: instant.nullable(),
  /** Set while a House change is blocked, by the server's clock. */
  nextHouseChangeAt: instant.nullable(),
  /** "free" once a plan has lapsed. */
  plan: planId,
  planExpiresAt: instant.nullable(),
  isOperator: z.boolean(),
  /** Counts for the House, and is named only to friends. */
  isPrivate: z.boolean(),
  /** The operator's words, while the account is suspended. */
  suspensionReason: z.string().nullable(),
  createdAt: instant,
});
export type Me = z.infer<typeof me>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'member',
  summary: 'The signed-in account',
  response: me,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'member',
  summary: 'Change the name, username, House or privacy (409 username_taken, house_change_blocked)',
  body: z.object({ displayName, username, houseId, isPrivate: z.boolean() }).partial(),
  response: me,
});

export const setAvatar = endpoint({
  method: 'PUT',
  path: '/me/avatar',
  access: 'member',
  summary: 'Replace the avatar with a JPEG, PNG or WebP (400 not_an_image, 413 too_large)',
  body: z.object({ imageBase64: z.string().min(1) }),
  response: me,
});

export const removeAvatar = endpoint({
  method: 'DELETE',
  path: '/me/avatar',
  access: 'member',
  summary: 'Remove the avatar',
  response: me,
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  access: 'member',
  summary: 'All that the server holds on the account, routes included',
  /** Every other key holds the list of one kind of record. */
  response: z.looseObject({ exportedAt: instant, account: me }),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'member',
  summary: 'Delete the account and all that it holds',
  response: done.extend({
    /** The account used Apple sign-in and the server could not revoke it. */
    revokeAppleByHand: z.boolean(),
  }),
});
