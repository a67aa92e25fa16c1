import { signOut } from '@charity/rules/contract/auth';
import type { Endpoint } from '@charity/rules/contract/endpoint';
import type { ApiError } from '@charity/rules/contract/errors';
import { getFeed, getNews } from '@charity/rules/contract/feed';
import { listFriends, searchRunners } from '@charity/rules/contract/friends';
import { deleteMe } from '@charity/rules/contract/me';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { refusal, signedOut } from '../../core/refusals';
import { deletedAccountTokens } from '../../db/schema/sessions';
import type { SignedInCaller } from './sessions';

type Target = Pick<Endpoint, 'method' | 'access'>;

const OPERATOR_SIGN_IN_LIFE_MS = 24 * 3_600_000;

const WAYS_TO_LEAVE: Target[] = [signOut, deleteMe];
const SOCIAL_READS: Target[] = [getFeed, getNews, listFriends, searchRunners];

/** A suspended member can still read and export what is theirs, and leave. */
const isOpenToSuspended = (target: Target) =>
  WAYS_TO_LEAVE.includes(target) ||
  (target.method === 'GET' && target.access === 'member' && !SOCIAL_READS.includes(target));

/** Why a token opens no session. */
export async function refusalOfToken({ db }: Context, token: string): Promise<ApiError> {
  const wasDeleted =
    token !== '' &&
    (await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, sha256(token))));
  return wasDeleted ? refusal(401, 'account_deleted', 'This account was deleted.') : signedOut();
}

export function requireAccess({ clock }: Context, target: Target, caller: SignedInCaller): void {
  if (caller.isSuspended && !isOpenToSuspended(target)) {
    throw refusal(403, 'account_suspended', 'This account is suspended.');
  }
  if (target.access !== 'operator') return;
  if (!caller.isOperator) throw refusal(403, 'operators_only', 'Only an operator can do this.');
  if (clock.now().getTime() - caller.signedInAtMs >= OPERATOR_SIGN_IN_LIFE_MS) {
    throw refusal(401, 'sign_in_again', 'An operator signs in again every 24 hours. Do so, then try again.');
  }
}
