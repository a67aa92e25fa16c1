import { formatHundredths } from '@charity/rules/format';
import type { PointConfig } from '@charity/rules/scoring/config';
import { MAX_SCORING_SECONDS, MIN_SCORING_DISTANCE_M } from '@charity/rules/scoring/flaws';
import { pointsPer100Km } from '@charity/rules/scoring/formula';
import { PACE_WINDOW_DAYS } from '@charity/rules/scoring/score';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { iconOfKind } from '../../components/activities/PointsCard';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LastUpdated, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { useFormat } from '../../i18n/useFormat';
import { scoringBasisQuery } from '../../queries/points';

/** A bonus that the operator has set to nothing is left out. */
function WaysToEarn({ config }: { config: PointConfig }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activities.how' });
  const { language } = useFormat();
  const { paceBonusPts, streakBonusPts, planBonusPct } = config;
  const walk = formatHundredths(pointsPer100Km(config, 'walk'), language);
  const ways = [
    { kind: 'distance', count: config.ptsPerKmRun, hint: t('distance.hint', { walk }) },
    { kind: 'pace', count: paceBonusPts, hint: t('pace.hint', { days: PACE_WINDOW_DAYS }) },
    { kind: 'plan', count: Math.max(...Object.values(planBonusPct)), hint: t('plan.hint', planBonusPct) },
    { kind: 'streak', count: streakBonusPts, hint: t('streak.hint') },
  ] as const;
  return (
    <>
      <SettingsGroup>
        {ways
          .filter(({ count }) => count > 0)
          .map(({ kind, count, hint }) => (
            <SettingsRow
              key={kind}
              icon={iconOfKind(kind)}
              label={t(`${kind}.label`, { count })}
              hint={hint}
            />
          ))}
      </SettingsGroup>
      <AppText variant="small" tone="faint">
        {t('rounding')}
        {paceBonusPts + streakBonusPts > 0 && ` ${t('perDay', { count: config.bonusActivitiesPerDay })}`}
      </AppText>
    </>
  );
}

export function HowPointsWorkScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery({ ...scoringBasisQuery, refetchOnMount: 'always' });
  const limits = { least: format.distance(MIN_SCORING_DISTANCE_M), hours: MAX_SCORING_SECONDS / 3600 };
  return (
    <Screen title={t('activities.how.title')}>
      <QueryView query={query} skeleton={[320]}>
        {({ config }) => <WaysToEarn config={config} />}
      </QueryView>
      {query.data && query.isError && <LastUpdated atMs={query.dataUpdatedAt} />}
      <Section title={t('activities.how.purposeTitle')}>
        <Card>
          <AppText>{t('activities.how.purpose')}</AppText>
          <AppText tone="muted">{t('common.fundWording')}</AppText>
        </Card>
      </Section>
      <Section title={t('activities.how.limitsTitle')}>
        <Card>
          <AppText>{t('activities.how.limits', limits)}</AppText>
        </Card>
      </Section>
    </Screen>
  );
}
