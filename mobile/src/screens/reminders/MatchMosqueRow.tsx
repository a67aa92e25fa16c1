import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/common/Settings';
import type { Reminders } from '../../hooks/useReminders';

/** Leads to Match my mosque, and says which corrections hold here. */
export function MatchMosqueRow({ reminders: { settings, mosque } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function hint(): string {
    if (mosque?.convention) return t('reminders.match.typed', { count: mosque.days.length });
    if (mosque) return t('reminders.match.offsetsOnly');
    const left = settings.mosques.at(-1);
    if (!left) return t('reminders.match.hint');
    return left.name ? t('reminders.match.leftCity', { city: left.name }) : t('reminders.match.leftPlace');
  }

  return (
    <SettingsRow
      icon="reader-outline"
      label={t('reminders.match.title')}
      hint={hint()}
      onPress={() => navigation.navigate('MatchMosque')}
    />
  );
}
