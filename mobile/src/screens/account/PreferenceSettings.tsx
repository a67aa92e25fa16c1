import { LANGUAGES } from '@charity/rules/format';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { Segmented } from '../../components/common/Segmented';
import { SettingsGroup, SettingsRow, SwitchRow } from '../../components/common/Settings';
import { showError } from '../../components/common/toast';
import { changePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { THEME_CHOICES } from '../../theme/ThemeProvider';

export function PreferenceSettings() {
  const { t } = useTranslation();
  const { theme, language, voice } = usePreferencesStore();
  const change: typeof changePreferences = (preferences) => changePreferences(preferences).catch(showError);
  return (
    <Section title={t('account.profile.preferences')}>
      <SettingsGroup>
        <SwitchRow
          icon="volume-high-outline"
          label={t('live.setting')}
          hint={t('live.settingHint')}
          value={voice}
          onChange={(value) => void change({ voice: value })}
        />
        <SettingsRow icon="contrast-outline" label={t('account.profile.theme')}>
          <Segmented
            orange
            label={t('account.profile.theme')}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`account.choices.${value}`) }))}
            value={theme}
            onChange={(value) => void change({ theme: value })}
          />
        </SettingsRow>
        <SettingsRow icon="language-outline" label={t('account.profile.language')}>
          <Segmented
            orange
            label={t('account.profile.language')}
            options={(['system', ...LANGUAGES] as const).map((value) => ({
              value,
              label: t(`account.choices.${value}`),
            }))}
            value={language}
            onChange={(value) => void change({ language: value })}
          />
        </SettingsRow>
        <SettingsRow
          icon="speedometer-outline"
          label={t('account.profile.units')}
          hint={t('account.profile.kilometres')}
        />
      </SettingsGroup>
    </Section>
  );
}
