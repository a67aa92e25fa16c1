import { changeMosque, hasSeasonChanged } from '@charity/rules/prayer/mosque';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Stack';
import type { Reminders } from '../../hooks/useReminders';
import { NoticeAction } from './NoticeAction';

/** Suggests typing today from the mosque's table, once the days typed so far are of another season. */
export function SeasonNotice({
  reminders: { settings, mosque, today, zone, timetable, change },
}: {
  reminders: Reminders;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place } = settings;
  if (!place || !timetable || !mosque || !hasSeasonChanged(mosque, today, zone)) return null;
  const decline = () =>
    change(({ mosques }) => ({ mosques: changeMosque(mosques, place, () => ({ declinedOn: today })) }));
  return (
    <Notice icon="partly-sunny" title={t('reminders.season.title')} message={t('reminders.season.message')}>
      <Row wrap>
        <NoticeAction
          label={t('reminders.season.accept')}
          onPress={() => navigation.navigate('MatchMosque')}
        />
        <NoticeAction look="text" label={t('reminders.notNow')} onPress={decline} />
      </Row>
    </Notice>
  );
}
