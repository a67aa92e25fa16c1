import type { ActivityType } from '@charity/rules/contract/activities';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

const LOOKS = {
  run: { icon: 'flash', tone: 'accent' },
  walk: { icon: 'footsteps', tone: 'muted' },
  hike: { icon: 'trail-sign', tone: 'good' },
} as const satisfies Record<ActivityType, unknown>;

export function TypeBadge({ type }: { type: ActivityType }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.types.${type}`)} {...LOOKS[type]} />;
}
