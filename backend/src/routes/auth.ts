import { requestCode, signInWithApple, signOut, verifyCode } from '@charity/rules/contract/auth';
import { signInApple } from '../services/accounts/appleSignIn';
import { endSession } from '../services/accounts/sessions';
import { sendSignInCode, signInWithCode } from '../services/accounts/signInCodes';
import { bearerToken, DONE, route, warnFor } from './route';

export const authRoutes = [
  route(
    requestCode,
    async (ctx, { body }) => ({ ...DONE, resendAt: (await sendSignInCode(ctx, body.email)).toISOString() }),
    { isCostly: true },
  ),
  route(verifyCode, (ctx, { body }) => signInWithCode(ctx, body.email, body.code)),
  route(signInWithApple, (ctx, { body, request }) => signInApple(ctx, body, warnFor(request))),
  route(signOut, async (ctx, { request }) => {
    await endSession(ctx, bearerToken(request));
    return DONE;
  }),
];
