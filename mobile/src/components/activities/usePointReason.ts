import type { ActivityType, PointLine, PointReasons } from '@charity/rules/contract/activities';
import { formatHundredths, formatTimePerKm } from '@charity/rules/format';
import { pointsPer100Km } from '@charity/rules/scoring/formula';
import { PACE_WINDOW_DAYS } from '@charity/rules/scoring/score';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

interface Explained {
  type: ActivityType;
  distanceM: number;
  reasons?: PointReasons | null;
}

/** Why a line was earned, or what would earn it. Undefined where the whole activity earns nothing. */
export function usePointReason({ kind, points }: PointLine, { type, distanceM, reasons }: Explained) {
  const { t } = useTranslation(undefined, { keyPrefix: 'activities.reasons' });
  const format = useFormat();
  if (!reasons) return undefined;
  const { config, plan, usualSecPerKm, bonusesUsedUp } = reasons;
  const usedUp = t('usedUp', { count: config.bonusActivitiesPerDay });

  switch (kind) {
    case 'distance': {
      const rate = formatHundredths(pointsPer100Km(config, type), format.language);
      return t(type === 'run' ? 'distance.run' : 'distance.walk', {
        distance: format.distance(distanceM),
        rate,
      });
    }
    case 'pace': {
      const values = {
        pace: formatTimePerKm(usualSecPerKm),
        days: PACE_WINDOW_DAYS,
        bonus: config.paceBonusPts,
      };
      if (config.paceBonusPts === 0) return t('notOffered');
      if (points > 0) return t('pace.earned', values);
      if (type !== 'run') return t('pace.runsOnly');
      if (bonusesUsedUp) return usedUp;
      return t(usualSecPerKm === null ? 'pace.noAverage' : 'pace.missed', values);
    }
    case 'plan': {
      const { essentiel, solidaire } = config.planBonusPct;
      if (plan === 'free')
        return essentiel + solidaire > 0 ? t('plan.none', { essentiel, solidaire }) : t('notOffered');
      return t(`plan.${plan}`, { percent: config.planBonusPct[plan] });
    }
    case 'streak': {
      if (config.streakBonusPts === 0) return t('notOffered');
      if (points > 0) return t('streak.earned');
      return bonusesUsedUp ? usedUp : t('streak.missed', { bonus: config.streakBonusPts });
    }
  }
}
