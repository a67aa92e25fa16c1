import type { Day } from '@charity/rules/clock';
import { byPrayer } from '@charity/rules/prayer/convention';
import { usualMethod } from '@charity/rules/prayer/methods';
import { dayWorthTyping, hasSeasonChanged } from '@charity/rules/prayer/mosque';
import { MAX_TYPED_DAYS, type TypedDay } from '@charity/rules/prayer/mosqueFit';
import type { Place } from '@charity/rules/prayer/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { showError } from '../../components/common/toast';
import { useReminders, type Reminders } from '../../hooks/useReminders';
import { MosqueDayForm } from './MosqueDayForm';
import { MosqueDays } from './MosqueDays';
import { MosqueFitCard } from './MosqueFitCard';
import { PlaceNotice } from './PlaceNotice';
import { RemindersUnloaded } from './RemindersUnloaded';
import { useDayNames } from './useDayNames';
import { useMosqueTable } from './useMosqueTable';

const blank = (day: Day): TypedDay => ({ day, times: byPrayer(() => '') });

function MatchMosque({ reminders, place }: { reminders: Reminders; place: Place }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const goBack = useGoBack();
  const table = useMosqueTable(reminders, place);
  const { settings, mosque, today, zone, countryCode } = reminders;
  const [editing, setEditing] = useState(() =>
    mosque && hasSeasonChanged(mosque, today, zone) ? blank(today) : null,
  );
  const close = () => setEditing(null);

  if (editing || !mosque?.convention) {
    return (
      <>
        <AppText tone="muted">{t('reminders.match.intro')}</AppText>
        {Object.values(mosque?.offsetsMin ?? {}).some(Boolean) && (
          <Notice message={t('reminders.match.replacesOffsets')} />
        )}
        <MosqueDayForm
          table={table}
          start={editing ?? blank(today)}
          today={today}
          onSaved={close}
          onCancel={mosque?.convention ? close : undefined}
        />
      </>
    );
  }

  const worthTyping = dayWorthTyping(mosque, today);
  const isFull = mosque.days.length >= MAX_TYPED_DAYS;
  return (
    <>
      <MosqueFitCard
        days={mosque.days}
        convention={mosque.convention}
        localMethod={settings.method ?? usualMethod(countryCode)}
      />
      <MosqueDays
        days={mosque.days}
        onEdit={setEditing}
        onRemove={(day) => void table.remove(day).catch(showError)}
      />
      {worthTyping !== null && (
        <Notice
          icon="partly-sunny"
          message={t('reminders.match.worthTyping', { month: names.format(worthTyping, 'MMMM') })}
        />
      )}
      {isFull && <Notice message={t('reminders.match.full', { max: MAX_TYPED_DAYS })} />}
      <Button
        look="outline"
        icon="add"
        label={t('reminders.match.add')}
        disabled={isFull}
        onPress={() => setEditing(blank(worthTyping ?? today))}
      />
      <Button label={t('reminders.match.done')} onPress={goBack} />
    </>
  );
}

export function MatchMosqueScreen() {
  const { t } = useTranslation();
  const reminders = useReminders();
  const place = reminders?.timetable ? reminders.settings.place : null;
  return (
    <Screen
      title={t('reminders.match.title')}
      subtitle={reminders?.mosque?.name ?? (place?.source === 'city' ? place.name : undefined)}
    >
      {!reminders && <RemindersUnloaded />}
      {reminders &&
        (place ? <MatchMosque reminders={reminders} place={place} /> : <PlaceNotice reminders={reminders} />)}
    </Screen>
  );
}
