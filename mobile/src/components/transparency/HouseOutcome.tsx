import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { isZero } from '@charity/rules/fund/money';
import type { HouseId } from '@charity/rules/houses';
import { houseOutcome } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';
import { useMoney } from './useMoney';

interface Props {
  entry: PublishedMonth;
  houseId: HouseId;
  onOpenProof: (sha256: string) => void;
}

/** The money is the House's as a whole: no part of it belongs to one runner. */
export function HouseOutcome({ entry, houseId, onOpenProof }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney(entry.currency);
  const color = usePalette().houses[houseId];
  const { pointsShare, paid, shortfall, partners, purposes, openProofs } = houseOutcome(entry, houseId);
  const [receipt] = openProofs;
  return (
    <Column
      gap="md"
      style={{ padding: SPACE.lg, borderRadius: RADIUS.md, backgroundColor: tint(color, 0.07) }}
    >
      <Row accessible gap="md">
        <HouseEmblem houseId={houseId} size={36} />
        <Column fill>
          <AppText variant="strong">{t(`common.houses.${houseId}.name`)}</AppText>
          <AppText variant="label" color={color}>
            {t('transparency.news.share', { share: format.share(pointsShare) })}
          </AppText>
        </Column>
      </Row>
      <Column accessible>
        <AppText variant="figure">{money(paid)}</AppText>
        <AppText variant="small">{t('transparency.news.paidTo', { partner: partners })}</AppText>
        {purposes.length > 0 && (
          <AppText variant="small" tone="muted">
            {purposes.join(' · ')}
          </AppText>
        )}
        {!isZero(shortfall) && (
          <AppText variant="label" tone="caution">
            {t('transparency.stillToPay', { amount: money(shortfall) })}
          </AppText>
        )}
      </Column>
      {receipt && (
        <Button
          look="outline"
          size="small"
          icon="receipt-outline"
          label={t('transparency.news.receipt', { count: openProofs.length })}
          onPress={() => onOpenProof(receipt.sha256)}
        />
      )}
    </Column>
  );
}
