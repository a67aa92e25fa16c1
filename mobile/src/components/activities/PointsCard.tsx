import type { PointLine } from '@charity/rules/contract/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { usePointReason } from './usePointReason';

const KIND_ICONS: Partial<Record<PointLine['kind'], IconName>> = {
  distance: 'navigate',
  pace: 'speedometer',
  plan: 'ribbon',
  streak: 'flame',
};

/** A newer server may send a kind that this app does not know. */
export const iconOfKind = (kind: PointLine['kind']) => KIND_ICONS[kind] ?? 'star';

function Line({ line, activity }: { line: PointLine; activity: ShownActivity }) {
  const { t } = useTranslation();
  const reason = usePointReason(line, activity);
  const earned = line.points > 0;
  return (
    <Row accessible gap="md">
      <IconDisc name={iconOfKind(line.kind)} size={32} tone={earned ? 'accent' : 'faint'} />
      <Column fill>
        <AppText variant="strong" tone={earned ? 'text' : 'muted'}>
          {t(`activities.kinds.${line.kind}`)}
        </AppText>
        {reason && (
          <AppText variant="small" tone="faint">
            {reason}
          </AppText>
        )}
      </Column>
      <AppText
        variant={earned ? 'stat' : 'value'}
        tone={earned ? 'text' : 'faint'}
        testID={`points-${line.kind}`}
      >
        {useFormat().integer(line.points)}
      </AppText>
    </Row>
  );
}

export function PointsCard({ activity, link }: { activity: ShownActivity; link: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, pointLines, isEstimate } = activity;
  return (
    <Card>
      <Row accessible gap="md" justify="space-between">
        <AppText variant="heading" style={{ flexShrink: 1 }}>
          {t(isEstimate ? 'activities.pointsEstimate' : 'activities.pointsEarned')}
        </AppText>
        <AppText variant="stat" tone={points > 0 ? 'accent' : 'faint'} testID="points-total">
          {t('common.pointsValue', { points: format.integer(points) })}
        </AppText>
      </Row>
      {pointLines.map((line) => (
        <Line key={line.kind} line={line} activity={activity} />
      ))}
      {link}
    </Card>
  );
}
