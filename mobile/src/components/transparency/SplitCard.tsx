import { splitPool } from '@charity/rules/fund/split';
import type { Figures } from '@charity/rules/fund/statement';
import { HOUSE_IDS, type HouseId } from '@charity/rules/houses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Column } from '../common/Stack';
import { AmountLine } from './Amounts';
import { HouseLine } from './HouseLine';
import { useMoney } from './useMoney';

export function SplitCard({ figures }: { figures: Figures }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const money = useMoney(figures.currency);
  const [showsArithmetic, setShowsArithmetic] = useState(false);
  const split = splitPool(figures.poolAmount, figures.points, figures.currency);
  const pointsLabel = (points: number) => t('common.pointsValue', { points: format.integer(points) });

  function arithmetic(houseId: HouseId): string {
    const { points, exactAmount, roundedDown, getsSpareUnit, amount } = split.houses[houseId];
    const part = split.isEqual ? '÷ 4' : `× ${format.integer(points)} ÷ ${format.integer(split.totalPoints)}`;
    const rounding = getsSpareUnit
      ? `${money(roundedDown)} + ${money(split.unitAmount)} = ${money(amount)}`
      : t('transparency.split.roundedDown', { amount: money(amount) });
    const sum = `${money(figures.poolAmount)} ${part}`;
    return exactAmount === amount
      ? `${sum} = ${money(amount)}`
      : `${sum} ≈ ${money(exactAmount)}\n${rounding}`;
  }

  return (
    <Card title={t('transparency.split.title')} icon="pie-chart-outline">
      <AppText variant="small" tone="muted">
        {t(split.isEqual ? 'transparency.split.equal' : 'transparency.split.hint')}
      </AppText>
      {HOUSE_IDS.map((houseId) => (
        <Column key={houseId} gap="sm" testID={`split-${houseId}`}>
          <HouseLine
            houseId={houseId}
            value={money(figures.perHouse[houseId])}
            detail={`${pointsLabel(figures.points[houseId])} · ${format.share(split.houses[houseId].share)}`}
          />
          {showsArithmetic && (
            <AppText variant="small" tone="muted" style={styles.arithmetic}>
              {arithmetic(houseId)}
            </AppText>
          )}
        </Column>
      ))}
      <Divider />
      <AmountLine isTotal label={pointsLabel(split.totalPoints)} amount={money(figures.poolAmount)} />
      {showsArithmetic && (
        <AppText variant="small" tone="faint">
          {t('transparency.split.rounding', { unit: money(split.unitAmount) })}
        </AppText>
      )}
      <Button
        look="secondary"
        size="small"
        icon="calculator-outline"
        label={t(showsArithmetic ? 'transparency.split.hide' : 'transparency.split.show')}
        aria-expanded={showsArithmetic}
        onPress={() => setShowsArithmetic(!showsArithmetic)}
      />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  arithmetic: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.inset,
    fontVariant: ['tabular-nums'],
  },
}));
