import { isDefaultName } from '@charity/rules/names';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { ME_KEY, useMe } from '../../queries/me';
import { LegalLinks } from '../legal/LegalLinks';

/** For Home: a suspension and its reason, or else the question that a member with no name has yet to answer. */
export function AccountNotice() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { displayName: name, suspensionReason: reason } = useMe();
  useRefreshOnFocus(ME_KEY);
  if (reason) {
    return (
      <Notice
        tone="bad"
        title={t('account.suspended.title')}
        message={t('account.suspended.message', { reason })}
      >
        <LegalLinks />
      </Notice>
    );
  }
  if (!isDefaultName(name)) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="person-outline"
        label={t('account.askName.title')}
        hint={t('account.askName.hint', { name })}
        onPress={() => navigate('EditProfile')}
      />
    </SettingsGroup>
  );
}
