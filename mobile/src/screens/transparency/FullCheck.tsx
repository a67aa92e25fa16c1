import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { openProofsOf } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CheckFailure, CheckProgress, CheckVerdict } from '../../components/transparency/CheckOutcome';
import { Fingerprint } from '../../components/transparency/Fingerprint';
import { useFullCheck } from '../../hooks/useFullCheck';
import { useFormat } from '../../i18n/useFormat';
import { useWitness } from '../../queries/transparency';

export function FullCheck({ months }: { months: PublishedMonth[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const witness = useWitness();
  const newest = witness?.seen.at(-1);
  const check = useFullCheck((witness?.breaches.at(-1)?.lost ?? newest)?.hash);
  const proofs = openProofsOf(months.flatMap(({ payments }) => payments));
  const megabytes = Math.max(1, Math.round(proofs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) / 1e6));
  return (
    <>
      <Card icon="shield-checkmark-outline" title={t('transparency.check.onDevice')}>
        <AppText variant="small" tone="muted">
          {t('transparency.check.everythingHint', { megabytes: format.integer(megabytes) })}
        </AppText>
        {check.isRunning && <CheckProgress progress={check.progress} />}
        {check.verdict && <CheckVerdict verdict={check.verdict} />}
        {check.error && <CheckFailure error={check.error} />}
        <Button
          look={check.isRunning ? 'secondary' : 'primary'}
          label={t(check.isRunning ? 'transparency.check.stop' : 'transparency.check.everything')}
          onPress={check.isRunning ? check.stop : check.start}
        />
      </Card>
      {newest && (
        <Card icon="finger-print" title={t('transparency.witness.title')}>
          <AppText variant="small" tone="muted">
            {t('transparency.witness.hint')}
          </AppText>
          <Fingerprint
            label={t('transparency.witness.newest', { number: newest.sequence })}
            hash={newest.hash}
          />
        </Card>
      )}
    </>
  );
}
