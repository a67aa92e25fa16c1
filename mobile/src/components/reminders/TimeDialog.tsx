import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../theme/ThemeProvider';
import { ConfirmDialog } from '../common/Dialog';
import { dateOf, timeOf, type TimeDialogProps } from './pickedTime';

/** The iPhone's own wheel, in one of our dialogs. */
export function TimeDialog({ title, time, onDone }: TimeDialogProps) {
  const { t } = useTranslation();
  const { isDark } = usePalette();
  const [value, setValue] = useState(() => dateOf(time));
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={() => onDone(timeOf(value))}
      onClose={() => onDone(null)}
    >
      <DateTimePicker
        mode="time"
        value={value}
        timeZoneName="UTC"
        testID="time-picker"
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, picked) => setValue(picked)}
      />
    </ConfirmDialog>
  );
}
