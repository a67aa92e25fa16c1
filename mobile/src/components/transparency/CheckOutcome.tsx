import { CannotVerify } from '@charity/rules/transparency/publicServer';
import { STAGES, type Progress, type Verdict } from '@charity/rules/transparency/verifyDonations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useFormat } from '../../i18n/useFormat';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';

export function CheckProgress({ progress }: { progress: Progress | null }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fraction = progress
    ? (STAGES.indexOf(progress.stage) + progress.done / progress.total) / STAGES.length
    : 0;
  const words = progress
    ? t(`transparency.check.stages.${progress.stage}`, { number: progress.done + 1, total: progress.total })
    : t('transparency.check.starting');
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={words}
      aria-valuenow={Math.round(fraction * 100)}
      gap="sm"
    >
      <AppText variant="label">{words}</AppText>
      <View aria-hidden>
        <Bar
          progress={fraction}
          width={null}
          height={8}
          borderWidth={0}
          color={palette.accent}
          unfilledColor={palette.insetStrong}
        />
      </View>
    </Column>
  );
}

export function CheckVerdict({
  verdict: { problems, statements, proofsChecked, takenDown },
}: {
  verdict: Verdict;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  if (problems.length > 0) {
    const lines = problems.map(({ stage, month }) =>
      [month && format.monthTitle(month), t(`transparency.check.problems.${stage}`)]
        .filter(Boolean)
        .join(' · '),
    );
    const message = [...new Set(lines), t('transparency.check.tell')].join('\n');
    return <Notice tone="bad" title={t('transparency.check.failed')} message={message} />;
  }
  const checked = t('transparency.check.checked', {
    statements: t('transparency.check.statementCount', { count: statements.length }),
    proofs: t('transparency.check.proofCount', { count: proofsChecked }),
  });
  const skipped =
    takenDown.length > 0 ? ` ${t('transparency.check.takenDown', { count: takenDown.length })}` : '';
  return (
    <View role="alert">
      <Notice tone="good" title={t('transparency.check.passed')} message={checked + skipped} />
    </View>
  );
}

export function CheckFailure({ error }: { error: Error }) {
  const { t } = useTranslation();
  const isOutdated = error instanceof CannotVerify && error.reason === 'outdated';
  return (
    <Notice
      tone="caution"
      title={t('transparency.check.noVerdict')}
      message={t(isOutdated ? 'transparency.check.outdated' : 'transparency.check.unreachable')}
    />
  );
}
