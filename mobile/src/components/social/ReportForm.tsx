import { MAX_REPORT_NOTE_LENGTH, reportReason, type ReportReason } from '@charity/rules/contract/moderation';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../theme/tokens';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { ChoiceList } from '../reminders/ChoiceList';

export interface ReportDraft {
  reason: ReportReason | '';
  note: string;
}

interface Props {
  draft: ReportDraft;
  onChange: (draft: ReportDraft) => void;
  busy: boolean;
  onSend: (report: { reason: ReportReason; note: string }) => void;
}

export function ReportForm({ draft: { reason, note }, onChange, busy, onSend }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceList
        label={t('social.report.reason')}
        options={reportReason.options.map((value) => ({
          value,
          label: t(`social.report.reasons.${value}`),
          hint: t(`social.report.hints.${value}`),
        }))}
        value={reason}
        onChange={(chosen) => onChange({ reason: chosen, note })}
      />
      <TextField
        label={t('social.report.note')}
        value={note}
        onChangeText={(typed) => onChange({ reason, note: typed })}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
        style={{ paddingVertical: SPACE.md }}
      />
      <Button
        label={t('social.report.send')}
        disabled={!reason}
        busy={busy}
        onPress={() => reason && onSend({ reason, note })}
      />
    </>
  );
}
