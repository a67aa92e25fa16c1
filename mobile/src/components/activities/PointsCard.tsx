import type { PointLine } from '@charity/rules/contract/activities';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';

const KIND_ICONS: Record<PointLine['kind'], IconName> = {
  distance: 'navigate',
  pace: 'speedometer',
  plan: 'ribbon',
  streak: 'flame',
};

function Line({ kind, points }: PointLine) {
  const { t } = useTranslation();
  const earned = points > 0;
  return (
    <Row accessible gap="md">
      <Icon name={KIND_ICONS[kind]} size={16} tone={earned ? 'accent' : 'faint'} />
      <AppText variant={earned ? 'strong' : 'body'} tone={earned ? 'text' : 'faint'} style={{ flex: 1 }}>
        {t(`activities.kinds.${kind}`)}
      </AppText>
      <AppText variant="value" tone={earned ? 'text' : 'faint'} testID={`points-${kind}`}>
        {useFormat().integer(points)}
      </AppText>
    </Row>
  );
}

export function PointsCard({ activity }: { activity: ShownActivity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, pointLines, zeroReason, voidNote, isEstimate } = activity;
  return (
    <Card>
      <Row accessible gap="md" justify="space-between">
        <AppText variant="heading" style={{ flexShrink: 1 }}>
          {t(isEstimate ? 'activities.pointsEstimate' : 'activities.pointsEarned')}
        </AppText>
        <AppText variant="figure" tone={points > 0 ? 'accent' : 'faint'} testID="points-total">
          {t('common.pointsValue', { points: format.integer(points) })}
        </AppText>
      </Row>
      {zeroReason && <Notice message={t(`activities.zero.${zeroReason}`, { note: voidNote })} />}
      <Divider />
      <Column gap="sm">
        {pointLines.map((line) => (
          <Line key={line.kind} {...line} />
        ))}
      </Column>
    </Card>
  );
}
