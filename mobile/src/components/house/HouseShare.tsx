import type { HouseTotal } from '@charity/rules/contract/leaderboards';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from './HouseEmblem';
import { ShareBar } from './ShareBar';

/** A House's points and its share of the month. */
export function HouseShare({ total: { houseId, points, share } }: { total: HouseTotal }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="md">
      <Row gap="md">
        <HouseEmblem houseId={houseId} size={40} />
        <Column fill>
          <AppText variant="strong">{t(`common.houses.${houseId}.name`)}</AppText>
          <AppText variant="small" tone="faint">
            {t('common.pointsValue', { points: format.integer(points) })}
          </AppText>
        </Column>
        <AppText testID={`share-${houseId}`} variant="stat" color={usePalette().houses[houseId]}>
          {format.share(share)}
        </AppText>
      </Row>
      <ShareBar houseId={houseId} share={share} />
    </Column>
  );
}
