import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { HOUSE_IDS } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE, TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon, IconDisc } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { HouseLine } from './HouseLine';
import { MonthBadges } from './MonthBadges';
import { useMoney } from './useMoney';

interface Props {
  entry: PublishedMonth;
  onOpen: () => void;
  onOpenProof: (sha256: string) => void;
}

export function MonthEntry({ entry, onOpen, onOpenProof }: Props) {
  const { t } = useTranslation();
  const month = useFormat().monthTitle(entry.month);
  const money = useMoney(entry.currency);
  const { houses } = balancesOf(entry);
  return (
    <Card flush testID={`month-${entry.month}`}>
      <Touchable style={styles.head} onPress={onOpen}>
        <Column fill gap="xs">
          <AppText variant="strong" tone="muted">
            {month}
          </AppText>
          <AppText variant="figure">{money(entry.totalDonated)}</AppText>
          <MonthBadges entry={entry} />
        </Column>
        <Icon name="chevron-forward" tone="faint" />
      </Touchable>
      <Divider />
      <Column gap="sm" style={styles.houses}>
        {HOUSE_IDS.map((houseId) => {
          const payments = entry.payments.filter((payment) => payment.houseId === houseId);
          const partners = [...new Set(payments.map(({ partner }) => partner))].join(', ');
          const proofs = payments.flatMap((payment) => payment.proofs);
          const first = proofs.find(({ takenDown }) => !takenDown) ?? proofs[0];
          const house = t(`common.houses.${houseId}.name`);
          return (
            <HouseLine
              key={houseId}
              houseId={houseId}
              value={money(houses[houseId].paid)}
              detail={partners || entry.partners[houseId].name}
            >
              {first ? (
                <Touchable
                  aria-label={t('transparency.openProofs', { count: proofs.length, house, month })}
                  style={styles.proofs}
                  onPress={() => onOpenProof(first.sha256)}
                >
                  <Icon name="receipt-outline" tone="accent" size={18} />
                  <AppText variant="caption" tone="accent">
                    {t('transparency.proofCount', { count: proofs.length })}
                  </AppText>
                </Touchable>
              ) : (
                <View style={styles.proofs} />
              )}
            </HouseLine>
          );
        })}
      </Column>
    </Card>
  );
}

export function UnpublishedEntry({ month }: { month: string }) {
  const { t } = useTranslation();
  return (
    <Card testID={`month-${month}`}>
      <Row accessible gap="md">
        <IconDisc name="hourglass-outline" tone="muted" />
        <Column fill>
          <AppText variant="strong">{useFormat().monthTitle(month)}</AppText>
          <AppText variant="small" tone="faint">
            {t('transparency.unpublished')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
  },
  houses: { paddingVertical: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  proofs: { minWidth: 56, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
