import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { useNow } from '../../hooks/useNow';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { ACTIVITIES_KEY } from '../../queries/activities';
import { POINTS_KEY } from '../../queries/points';
import { AccountNotice } from '../account/AccountNotice';
import { ProgressCard } from '../activities/ProgressCard';
import { RecentActivities } from '../activities/RecentActivities';
import { NextSessionCard } from '../programs/NextSessionCard';
import { StartButton } from '../recording/StartButton';
import { NextReminderCard } from '../reminders/NextReminderCard';
import { SampleNotice } from '../shell/SampleNotice';
import { PublishedMonthCard } from '../transparency/PublishedMonthCard';
import { MonthPoints, OwnHouseShare } from './MonthFigures';

export function HomeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const client = useQueryClient();
  useRefreshOnFocus(POINTS_KEY, ACTIVITIES_KEY);
  return (
    <Screen
      tab
      title={t('common.appName')}
      subtitle={useFormat().longDay(useNow(60_000))}
      right={
        <IconButton
          icon="time-outline"
          label={t('account.profile.history')}
          onPress={() => navigate('History')}
        />
      }
      onRefresh={() => client.refetchQueries({ type: 'active' })}
    >
      <SampleNotice />
      <MonthPoints />
      <StartButton />
      <PublishedMonthCard />
      <AccountNotice />
      <NextSessionCard />
      <OwnHouseShare />
      <ProgressCard />
      <NextReminderCard />
      <RecentActivities />
      <SettingsGroup>
        <SettingsRow
          icon="receipt-outline"
          label={t('account.profile.transparency')}
          hint={t('home.transparencyHint')}
          onPress={() => navigate('Transparency')}
        />
        <SettingsRow
          icon="barbell-outline"
          label={t('account.profile.programs')}
          hint={t('home.programsHint')}
          onPress={() => navigate('Programs')}
        />
      </SettingsGroup>
    </Screen>
  );
}
