import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { formatMoney } from '@charity/rules/fund/money';
import { perHouse } from '@charity/rules/houses';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { HouseStack } from './HouseStack';

const BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 7;
/** Older months are in the list below. */
const MAX_BARS = 24;

interface Props {
  /** In one currency, newest first. */
  months: PublishedMonth[];
  onOpen: (month: string) => void;
}

export function DonationChart({ months, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const shown = months.slice(0, MAX_BARS).reverse();
  const tallest = Math.max(...shown.map(({ totalDonated }) => Number(totalDonated))) || 1;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bars}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {shown.map((entry) => {
        const { houses } = balancesOf(entry);
        const amount = formatMoney(entry.totalDonated, entry.currency, format.language);
        const height = Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * Number(entry.totalDonated)) / tallest);
        return (
          <Touchable
            key={entry.month}
            aria-label={t('transparency.chartBar', { month: format.monthTitle(entry.month), amount })}
            style={styles.slot}
            onPress={() => onOpen(entry.month)}
          >
            <AppText variant="caption">{amount}</AppText>
            <HouseStack
              amounts={perHouse((houseId) => houses[houseId].paid)}
              style={{ ...styles.bar, height }}
            />
            <AppText variant="caption" tone="faint">
              {format.month(entry.month, 'MMM YYYY')}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, gap: SPACE.md },
  slot: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  bar: { width: 44, flexDirection: 'column-reverse', borderRadius: SPACE.sm },
});
