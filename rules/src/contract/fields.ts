import { z } from 'zod';
import { HOUSE_IDS } from '../houses';
import { showsNothing, withoutInvisibles } from '../invisibles';

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const houseId = z.enum(HOUSE_IDS);
export const planId = z.enum(['free', 'essentiel', 'solidaire']);
export type PlanId = z.infer<typeof planId>;

export const month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-01.');
/** Judged in UTC, since an offset can carry a date out of the years that a month may be in. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(
    (value) => Math.floor(new Date(value).getUTCFullYear() / 1000) === 2,
    'Use a date from the year 2000 on.',
  );
export const count = z.int().min(0);
export const share = z.number().min(0).max(1);
export const cursor = z.string().max(200);
/** The version last read. A call with an older one is refused with 409 `stale_version`. */
export const versioned = z.object({ version: count });
export const done = z.object({ ok: z.literal(true) });

// PostgreSQL refuses NUL and half a surrogate pair; other control characters are only ever pasted by accident.
const STORABLE = /^(?:[^\0-\x08\v\f\x0e-\x1f\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

/**
 * Text typed by a person, in any script. Its length is counted in characters, so an emoji is one.
 * Text that shows nothing is empty.
 */
export function text(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .normalize()
    .overwrite((value) => (showsNothing(value) ? '' : value))
    .min(minLength, 'This cannot be empty.')
    .refine((value) => value.length <= 2 * maxLength && [...value].length <= maxLength, {
      message: `Use at most ${maxLength} characters.`,
      abort: true,
    })
    .refine((value) => STORABLE.test(value), 'Remove the control characters.');
}

export const email = z
  .string()
  .overwrite(withoutInvisibles)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid email address.'));

/** What other runners may see of a user. */
export const publicUser = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  /** A path on the server. */
  avatarUrl: z.string().nullable(),
  houseId: houseId.nullable(),
  /** The caller may not know who this is, so the other fields say nothing of them. */
  isAnonymous: z.literal(true).optional(),
});
export type PublicUser = z.infer<typeof publicUser>;
