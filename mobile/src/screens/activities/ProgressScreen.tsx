import type { Progress } from '@charity/rules/contract/progress';
import { formatElapsed } from '@charity/rules/format';
import { BEST_DISTANCES_KM, recentWeeks, streakDays } from '@charity/rules/progress';
import { useTranslation } from 'react-i18next';
import { WeeksChart } from '../../components/activities/WeeksChart';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LastUpdated, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { useProgress } from '../../hooks/useLocalTotals';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n/useFormat';
import { useOpenActivity } from './useOpenActivity';

function Weeks({ weeks }: { weeks: Progress['weeks'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = weeks.map(({ monday, distanceM }) =>
    t('activities.progress.weekOf', { date: format.date(monday), distance: format.distance(distanceM) }),
  );
  const longestM = Math.max(...weeks.map(({ distanceM }) => distanceM));
  return (
    <Card>
      <Column accessible>
        <AppText variant="section" tone="faint">
          {t('activities.progress.thisWeek')}
        </AppText>
        <AppText variant="display" testID="week-distance">
          {format.km(weeks.at(-1)?.distanceM ?? 0)}
          <AppText variant="stat" tone="faint">{` ${t('common.km')}`}</AppText>
        </AppText>
      </Column>
      <Column accessible role="img" aria-label={spoken.join('. ')}>
        <WeeksChart weeks={weeks} height={longestM > 0 ? 112 : 64} />
      </Column>
      <Row wrap justify="space-between">
        <AppText variant="small" tone="faint">
          {t('activities.progress.lastWeeks', { weeks: weeks.length })}
        </AppText>
        <AppText variant="small" tone="faint">
          {t('activities.progress.longestWeek', { distance: format.distance(longestM) })}
        </AppText>
      </Row>
    </Card>
  );
}

function Bests({ bests }: Pick<Progress, 'bests'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenActivity();
  return (
    <Section title={t('activities.bests.title')}>
      <SettingsGroup>
        {BEST_DISTANCES_KM.map((km) => {
          const best = bests.find((each) => each.km === km);
          return (
            <SettingsRow
              key={km}
              icon={best ? 'trophy' : 'trophy-outline'}
              label={`${km} ${t('common.km')}`}
              hint={best ? format.date(best.date) : t('activities.bests.none', { km })}
              right={best && <Figure text={formatElapsed(best.seconds)} testID={`best-${km}`} />}
              onPress={best && (() => open(best.activityId))}
            />
          );
        })}
      </SettingsGroup>
      <AppText variant="small" tone="faint">
        {t('activities.bests.hint')}
      </AppText>
    </Section>
  );
}

function Figure({ text, testID }: { text: string; testID: string }) {
  return (
    <AppText variant="stat" testID={testID}>
      {text}
    </AppText>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { query, progress } = useProgress();
  return (
    <Screen title={t('activities.progress.title')} onRefresh={query.refetch}>
      <QueryView query={{ ...query, data: progress }} skeleton={[260, 130, 190]}>
        {(shown) => (
          <>
            <Weeks weeks={recentWeeks(shown, today)} />
            <SettingsGroup>
              <SettingsRow
                icon="flame"
                label={t('activities.progress.streak')}
                right={
                  <Figure
                    text={t('activities.progress.days', { count: streakDays(shown, today) })}
                    testID="streak"
                  />
                }
              />
              <SettingsRow
                icon="navigate"
                label={t('activities.progress.allTime')}
                hint={t('home.activities', { count: shown.activityCount })}
                right={<Figure text={format.distance(shown.distanceM)} testID="all-time-distance" />}
              />
            </SettingsGroup>
            <Bests bests={shown.bests} />
            {query.isError && <LastUpdated atMs={query.dataUpdatedAt} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
