import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../components/common/toast';
import { useAccountId } from '../../hooks/useAccountId';
import { locate } from '../../services/reminders/phoneLocation';
import { changeSettings } from '../../stores/reminderStore';

/** "Use my location". A chosen city is given up only once there is a fix to take its place. */
export function useMyLocation(onFound?: () => void) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const navigation = useNavigation();
  const [state, setState] = useState<'idle' | 'busy' | 'denied' | 'unavailable'>('idle');

  async function find() {
    setState('busy');
    const place = await locate('ask');
    setState(typeof place === 'string' ? place : 'idle');
    // A slow fix must not overrule a city that the user has gone on to choose.
    if (typeof place === 'string' || !navigation.isFocused()) return;
    onFound?.();
    await changeSettings(accountId, { place });
  }

  return {
    button: {
      label: t('reminders.place.useLocation'),
      icon: 'navigate',
      busy: state === 'busy',
      onPress: () => void find().catch(showError),
    } as const,
    failure: state === 'denied' || state === 'unavailable' ? t(`reminders.place.${state}`) : null,
  };
}
