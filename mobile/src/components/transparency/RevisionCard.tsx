import type { Revision, TakenDownProof } from '@charity/rules/contract/transparency';
import { formatChanged, type Change } from '@charity/rules/fund/changes';
import type { Currency } from '@charity/rules/fund/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Column } from '../common/Stack';
import { Fingerprint } from './Fingerprint';

function ChangeLine({ change, currency }: { change: Change; currency: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, houseId } = change;
  const write = (value: string | null) => {
    if (value === null) return t('transparency.none');
    return field === 'paidOn' ? format.date(value) : formatChanged(field, value, currency, format.language);
  };
  const label = [houseId && t(`common.houses.${houseId}.short`), t(`transparency.fields.${field}`)]
    .filter(Boolean)
    .join(' · ');
  const [before, after] = [write(change.before), write(change.after)];
  return (
    <Column accessible>
      <AppText variant="small" tone="faint">
        {label}
      </AppText>
      <AppText variant="value">
        <AppText tone="muted" style={change.before !== null && styles.replaced}>
          {before}
        </AppText>
        {` → ${after}`}
      </AppText>
    </Column>
  );
}

/** A revision after the first: when, why, and each change from old to new. */
export function RevisionCard({ revision, currency }: { revision: Revision; currency: Currency }) {
  const { t } = useTranslation();
  const date = useFormat().date(revision.publishedAt);
  const isLate = revision.kind === 'late_payment';
  return (
    <Card
      testID={`revision-${revision.revision}`}
      icon={isLate ? 'cash-outline' : 'create-outline'}
      title={t(isLate ? 'transparency.latePaymentOn' : 'transparency.correctedOn', { date })}
    >
      {revision.reason && <AppText>{revision.reason}</AppText>}
      <Divider />
      {revision.changes.map((change, index) => (
        <ChangeLine key={index} change={change} currency={currency} />
      ))}
    </Card>
  );
}

export function TakeDownCard({ proof }: { proof: TakenDownProof }) {
  const { t } = useTranslation();
  const date = useFormat().date(proof.takenDownAt);
  return (
    <Card icon="eye-off-outline" title={t('transparency.proof.takenDown', { date })}>
      <AppText>{proof.note}</AppText>
      <Fingerprint label={t('transparency.proof.fingerprint')} hash={proof.sha256} />
    </Card>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
