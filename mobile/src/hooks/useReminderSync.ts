import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showError } from '../components/common/toast';
import { onForeground } from '../services/foreground';
import { notifier } from '../services/reminders/notifier';
import { phoneClockKey } from '../services/reminders/phoneZone';
import { reschedule, topUp } from '../services/reminders/reschedule';
import { savedStore } from '../services/reminders/savedReminders';
import { setBackgroundTopUp } from '../services/reminders/topUpTask';
import { onAccountChange } from '../services/session';
import { loadReminders } from '../stores/reminderStore';
import { useAccountId } from './useAccountId';
import { useNow } from './useNow';

/** Keeps the pending notifications true to the account, its language, the phone's clock and its place. */
export function useReminderSync(): void {
  const accountId = useAccountId();
  const navigation = useNavigation();
  const { language } = useTranslation().i18n;
  const clockKey = phoneClockKey(useNow(60_000));
  const dayCount = useStore(savedStore, (state) => state.byAccount[accountId]?.settings.weekdays.length);
  const isOn = dayCount === undefined ? null : dayCount > 0;

  useEffect(() => {
    const refresh = () => void Promise.all([loadReminders(accountId), topUp('quietly')]).catch(showError);
    refresh();
    return onForeground(refresh);
  }, [accountId, language, clockKey]);

  useEffect(() => {
    if (isOn !== null) setBackgroundTopUp(isOn).catch(showError);
  }, [isOn]);

  useEffect(
    () => onAccountChange(() => void Promise.all([reschedule(), setBackgroundTopUp(false)]).catch(showError)),
    [],
  );

  useEffect(
    () => notifier.onTap(() => navigation.navigate('Record', undefined, { pop: true })),
    [navigation],
  );
}
