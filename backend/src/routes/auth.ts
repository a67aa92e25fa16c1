import { requestCode, signOut, verifyCode } from '@charity/rules/contract/auth';
import { endSession } from '../services/sessions';
import { sendSignInCode, signInWithCode } from '../services/signInCodes';
import { bearerToken, DONE, route } from './route';

export const authRoutes = [
  route(requestCode, async (ctx, { body }) => {
    const resendAt = await sendSignInCode(ctx, body.email);
    return { ...DONE, resendAt: resendAt.toISOString() };
  }),
  route(verifyCode, (ctx, { body }) => signInWithCode(ctx, body.email, body.code)),
  route(signOut, async (ctx, { request }) => {
    await endSession(ctx, bearerToken(request));
    return DONE;
  }),
];
