import { dateAt, zoneNamed } from '@charity/rules/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { useForgetDeepPages, useHistory } from '../../hooks/useActivities';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { ACTIVITIES_KEY } from '../../queries/activities';
import type { ShownActivity } from '../../services/sync/localView';
import { sendNow } from '../../services/sync/uploadQueue';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { QueueNotices } from './QueueNotices';
import { useOpenActivity } from './useOpenActivity';

const dayOf = (activity: ShownActivity | undefined) =>
  activity && dateAt(Date.parse(activity.startedAt), zoneNamed(activity.timeZone));

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenActivity();
  const { query, activities } = useHistory();
  const thisYear = String(new Date(useNow(3_600_000)).getFullYear());
  useForgetDeepPages(ACTIVITIES_KEY);

  function refresh() {
    sendNow();
    return query.refetch();
  }

  // Each row draws its own slice of its day's card, so that the list stays virtualised row by row.
  function renderRow({ item, index }: { item: ShownActivity; index: number }) {
    const day = dayOf(item) ?? '';
    const opensDay = dayOf(activities[index - 1]) !== day;
    const closesDay = dayOf(activities[index + 1]) !== day;
    const year = day.startsWith(thisYear) ? '' : ` ${day.slice(0, 4)}`;
    return (
      <View>
        {opensDay && (
          <AppText role="heading" variant="label" tone="faint" style={styles.day}>
            {format.longDay(day) + year}
          </AppText>
        )}
        <View style={[styles.slice, opensDay && styles.top, closesDay && styles.bottom]}>
          <ActivityRow activity={item} onOpen={open} />
        </View>
      </View>
    );
  }

  return (
    <Screen bare title={t('activities.history.title')}>
      <PagedList
        query={{ ...query, refetch: refresh }}
        data={activities}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={
          <Column gap="sm">
            <QueueNotices />
          </Column>
        }
        empty={
          <EmptyState icon="footsteps" title={t('activities.history.empty')}>
            <Button
              label={t('activities.history.start')}
              icon="play"
              onPress={() => navigation.navigate('Record')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { marginTop: SPACE.sm, marginBottom: SPACE.sm },
  slice: { backgroundColor: palette.card, borderWidth: 1, borderTopWidth: 0, borderColor: palette.outline },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  bottom: { marginBottom: SPACE.md, borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
