import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow, SwitchRow } from '../../components/common/Settings';
import { showError } from '../../components/common/toast';
import { useExportAccount, useMe, useUpdateMe } from '../../queries/me';

export function PrivacySettings() {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const download = useExportAccount();
  return (
    <Section title={t('account.privacy.title')}>
      <SettingsGroup>
        <SwitchRow
          icon="eye-off-outline"
          label={t('account.privacy.private')}
          hint={t('account.privacy.privateHint')}
          value={Boolean((update.isPending ? update.variables : me).isPrivate)}
          onChange={(isPrivate) =>
            update.isPending || void update.mutateAsync({ isPrivate }).catch(showError)
          }
        />
        <SettingsRow
          icon="download-outline"
          label={t('account.privacy.export')}
          hint={t(download.isPending ? 'account.privacy.exporting' : 'account.privacy.exportHint')}
          onPress={() => download.isPending || download.mutate()}
        />
      </SettingsGroup>
    </Section>
  );
}
