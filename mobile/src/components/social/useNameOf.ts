import type { PublicUser } from '@charity/rules/contract/fields';
import { useTranslation } from 'react-i18next';

export function useNameOf(): (user: PublicUser) => string {
  const { t } = useTranslation();
  return (user) => (user.isAnonymous ? t('social.anonymous') : user.displayName);
}
