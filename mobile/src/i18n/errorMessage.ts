import { ApiError } from '@charity/rules/contract/errors';
import { i18n } from './i18n';

/** Any failure in the reader's language. A refusal with no translation keeps the server's words. */
export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) return i18n.t(`errors.${error.reply.code}`, { defaultValue: error.message });
  return i18n.t('common.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
