import { ApiError } from '@charity/rules/contract/errors';
import { currentLanguage, i18n } from './i18n';
import { FORMATS } from './useFormat';

/** Any failure in the reader's language. A refusal with no translation keeps the server's words. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('common.unexpected', { detail: error instanceof Error ? error.message : String(error) });
  }
  const { code, message, nextAllowedAt } = error.reply;
  const { dateTime, ago } = FORMATS[currentLanguage()];
  const retry = nextAllowedAt ? { date: dateTime(nextAllowedAt), wait: ago(nextAllowedAt) } : {};
  return i18n.t(`errors.${code}`, { ...retry, defaultValue: message });
}
