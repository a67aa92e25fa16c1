import { z } from 'zod';
import { toLatinDigits } from '../digits';
import { withoutInvisibles } from '../invisibles';
import { endpoint } from './endpoint';
import { done, email, instant, text } from './fields';
import { me } from './me';

export const LONG_CODE_DIGITS = 20;

/** The six digits or the long code of the same email. Mail apps and people group the digits: "123 456". */
export const signInCode = z
  .string()
  .max(80)
  .overwrite((typed) => toLatinDigits(withoutInvisibles(typed)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^(\\d{6}|\\d{${LONG_CODE_DIGITS}})$`), 'Enter the six digits from the email.');

const session = z.object({ token: z.string(), user: me });
export type SignInReply = z.infer<typeof session>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/otp/request',
  access: 'public',
  summary: 'Email a one-time code (429 too_many_codes)',
  body: z.object({ email }),
  response: done.extend({ resendAt: instant }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  access: 'public',
  summary: 'Trade a code for a session token (401 wrong_code)',
  body: z.object({ email, code: signInCode }),
  response: session,
});

export const signInWithApple = endpoint({
  method: 'POST',
  path: '/auth/apple',
  access: 'public',
  summary: 'Trade an Apple identity token for a session token (401 apple_refused)',
  body: z.object({
    identityToken: z.string().min(1).max(8000),
    /** The raw value, whose SHA-256 in hex was given to Apple. */
    nonce: z.string().max(200).optional(),
    authorizationCode: z.string().max(1000).optional(),
    name: text(0, 200).optional(),
  }),
  response: session,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'member',
  summary: 'End this session',
  response: done,
});
