import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { HOUSE_IDS } from '@charity/rules/houses';
import { houseOutcome } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE, TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon, IconDisc } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { DueLine, type Deadline } from './Deadline';
import { HouseLine } from './HouseLine';
import { MonthBadges } from './MonthBadges';
import { useMoney } from './useMoney';

interface Props {
  entry: PublishedMonth;
  deadline: Deadline;
  onOpen: () => void;
  onOpenProof: (sha256: string) => void;
}

export function MonthEntry({ entry, deadline, onOpen, onOpenProof }: Props) {
  const { t } = useTranslation();
  const month = useFormat().monthTitle(entry.month);
  const money = useMoney(entry.currency);
  return (
    <Card flush testID={`month-${entry.month}`}>
      <Touchable style={styles.head} onPress={onOpen}>
        <Column fill gap="xs">
          <AppText variant="strong" tone="muted">
            {month}
          </AppText>
          <AppText variant="figure">{money(entry.totalDonated)}</AppText>
          <MonthBadges entry={entry} deadline={deadline} />
        </Column>
        <Icon name="chevron-forward" tone="faint" />
      </Touchable>
      <Divider />
      <Column gap="sm" style={styles.houses}>
        {HOUSE_IDS.map((houseId) => {
          const { paid, partners, payments, openProofs } = houseOutcome(entry, houseId);
          const first = openProofs[0] ?? payments[0]?.proofs[0];
          const count = openProofs.length;
          const house = t(`common.houses.${houseId}.name`);
          const tone = count > 0 ? 'accent' : 'muted';
          return (
            <HouseLine key={houseId} houseId={houseId} value={money(paid)} detail={partners}>
              {first ? (
                <Touchable
                  aria-label={t(count > 0 ? 'transparency.openProofs' : 'transparency.openTakenDown', {
                    count,
                    house,
                    month,
                  })}
                  style={styles.proofs}
                  onPress={() => onOpenProof(first.sha256)}
                >
                  <Icon name={count > 0 ? 'receipt-outline' : 'eye-off-outline'} tone={tone} size={18} />
                  <AppText variant="caption" tone={tone}>
                    {t(count > 0 ? 'transparency.proofCount' : 'transparency.noProofLeft', { count })}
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

export function UnpublishedEntry({ month, deadline }: { month: string; deadline: Deadline }) {
  const { t } = useTranslation();
  return (
    <Card testID={`month-${month}`}>
      <Row accessible gap="md">
        <IconDisc name="hourglass-outline" tone={deadline?.isLate ? 'caution' : 'muted'} />
        <Column fill>
          <AppText variant="strong">{useFormat().monthTitle(month)}</AppText>
          <AppText variant="small" tone="faint">
            {t('transparency.unpublished')}
          </AppText>
          <DueLine deadline={deadline} />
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
