import type { PublicPayment } from '@charity/rules/contract/transparency';
import type { Currency } from '@charity/rules/fund/money';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { AmountLine } from './Amounts';
import { useMoney } from './useMoney';

interface Props {
  payment: PublicPayment;
  currency: Currency;
  /** A House's proofs are numbered straight through its payments. */
  firstProofNumber: number;
  onOpenProof: (sha256: string) => void;
}

export function PaymentBlock({ payment, currency, firstProofNumber, onOpenProof }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const money = useMoney(currency);
  const house = t(`common.houses.${payment.houseId}.name`);
  return (
    <Column gap="sm" style={styles.block}>
      <Column>
        <AmountLine isTotal label={format.date(payment.paidOn)} amount={money(payment.amount)} />
        <AppText variant="small" tone="muted">
          {t('transparency.paidTo', { partner: payment.partner })}
        </AppText>
        {payment.purpose !== undefined && <AppText variant="small">{payment.purpose}</AppText>}
        <AppText variant="small" tone="muted" selectable>
          {t('transparency.reference', { reference: payment.reference })}
        </AppText>
        {payment.note !== undefined && (
          <AppText variant="small" tone="muted">
            {t('transparency.note', { note: payment.note })}
          </AppText>
        )}
      </Column>
      {payment.proofs.map(({ sha256, mediaType, takenDown }, index) => {
        const number = firstProofNumber + index;
        const isPdf = mediaType === 'application/pdf';
        const kind = t(`transparency.proofKinds.${takenDown ? 'takenDown' : isPdf ? 'pdf' : 'image'}`);
        const icon = isPdf ? 'document-text-outline' : 'image-outline';
        return (
          <Touchable
            key={sha256}
            aria-label={t('transparency.openProof', { number, house, kind })}
            style={styles.proof}
            onPress={() => onOpenProof(sha256)}
          >
            <Icon name={takenDown ? 'eye-off-outline' : icon} tone={takenDown ? 'muted' : 'accent'} />
            <Row fill gap="sm" wrap>
              <AppText variant="label">{t('transparency.proofNumber', { number })}</AppText>
              <AppText variant="small" tone="faint">
                {kind}
              </AppText>
            </Row>
            <Icon name="chevron-forward" size={16} tone="faint" />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  block: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: palette.inset },
  proof: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
