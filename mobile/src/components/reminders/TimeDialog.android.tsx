import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { dateOf, timeOf, type TimeDialogProps } from './pickedTime';

/** Android's own dialog, opened once: the library's component would reset the dial at every render. */
export function TimeDialog({ time, onDone }: TimeDialogProps) {
  const done = useEffectEvent(onDone);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: dateOf(time),
      timeZoneName: 'UTC',
      is24Hour: true,
      onValueChange: (_, picked) => done(timeOf(picked)),
      onDismiss: () => done(null),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [time]);
  return null;
}
