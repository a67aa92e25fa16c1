import type { HouseTotal } from '@charity/rules/contract/leaderboards';
import { perHouse } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';
import { HouseBar } from './HouseStack';

/** Shares and no money: nobody knows a month's revenue before it ends. */
export function CurrentShares({ month, houses }: { month: string; houses: HouseTotal[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const points = perHouse((houseId) =>
    String(houses.find((house) => house.houseId === houseId)?.points ?? 0),
  );
  return (
    <Card testID={`month-${month}`}>
      <Row gap="sm" justify="space-between" wrap>
        <AppText variant="heading">{format.monthTitle(month)}</AppText>
        <Badge icon="pulse" label={t('transparency.inProgress')} />
      </Row>
      <HouseBar amounts={points} />
      <Row justify="space-between" wrap gap="xs">
        {houses.map(({ houseId, share }) => (
          <Column key={houseId} accessible align="center">
            <HouseEmblem houseId={houseId} size={24} />
            <AppText variant="label">{format.share(share)}</AppText>
            <AppText variant="caption" tone="faint">
              {t(`common.houses.${houseId}.short`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="small" tone="faint">
        {t('transparency.currentHint')}
      </AppText>
    </Card>
  );
}
