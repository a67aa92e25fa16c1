import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { showError } from '../../components/common/toast';
import { useAccountId } from '../../hooks/useAccountId';
import { useReminders } from '../../hooks/useReminders';
import { followPhone } from '../../services/reminders/reschedule';
import { ComingWeek } from './ComingWeek';
import { DayCard } from './DayCard';
import { DeliveryNotices } from './DeliveryNotices';
import { JumuahOffer } from './JumuahOffer';
import { MoreOptions } from './MoreOptions';
import { PlaceNotice } from './PlaceNotice';
import { PrayerSettings } from './PrayerSettings';
import { RamadanQuestion } from './RamadanQuestion';
import { RemindersUnloaded } from './RemindersUnloaded';
import { SeasonNotice } from './SeasonNotice';
import { WhenPicker } from './WhenPicker';

export function RemindersScreen() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const reminders = useReminders();
  const wantsPlace = reminders?.settings.place === null && reminders.settings.avoidPrayer;

  // Someone who has already shared their location to record runs is not asked again.
  useEffect(() => {
    if (wantsPlace) followPhone(accountId, 'quietly').catch(showError);
  }, [accountId, wantsPlace]);

  return (
    <Screen title={t('reminders.title')}>
      {reminders ? (
        <>
          <WhenPicker reminders={reminders} />
          <DeliveryNotices reminders={reminders} />
          <PlaceNotice reminders={reminders} />
          <RamadanQuestion reminders={reminders} />
          <JumuahOffer reminders={reminders} />
          <SeasonNotice reminders={reminders} />
          <DayCard reminders={reminders} />
          <ComingWeek reminders={reminders} />
          <PrayerSettings reminders={reminders} />
          <MoreOptions reminders={reminders} />
          <AppText variant="small" tone="faint" centered>
            {t('reminders.smallPrint')}
          </AppText>
        </>
      ) : (
        <RemindersUnloaded />
      )}
    </Screen>
  );
}
