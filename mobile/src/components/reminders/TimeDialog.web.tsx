import { parseTime } from '@charity/rules/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/Dialog';
import { TextField } from '../common/TextField';
import type { TimeDialogProps } from './pickedTime';

export function TimeDialog({ title, time, onDone }: TimeDialogProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(time);
  const [tried, setTried] = useState(false);
  const parsed = parseTime(typed);
  const save = () => (parsed ? onDone(parsed) : setTried(true));
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onClose={() => onDone(null)}
    >
      <TextField
        label={t('reminders.when.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={tried && !parsed ? t('reminders.when.invalid') : undefined}
        autoFocus
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}
