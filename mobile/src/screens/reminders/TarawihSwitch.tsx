import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/common/Settings';
import type { Reminders } from '../../hooks/useReminders';

export function TarawihSwitch({ reminders: { settings, change } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="people-outline"
      label={t('reminders.tarawih.label')}
      hint={t('reminders.tarawih.hint', { minutes: settings.tarawih.lengthMin })}
      value={settings.tarawih.on}
      onChange={(on) => change(({ tarawih }) => ({ tarawih: { ...tarawih, on } }))}
    />
  );
}
