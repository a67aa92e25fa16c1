import { ApiError } from '@charity/rules/contract/errors';
import { errorMessage } from '../../i18n/errorMessage';
import { i18n } from '../../i18n/i18n';

export function signInProblem(error: unknown): string | undefined {
  if (!error) return undefined;
  const serverIsAway = error instanceof ApiError && (error.status === 0 || error.status >= 500);
  return serverIsAway ? i18n.t('account.welcome.unreachable') : errorMessage(error);
}
