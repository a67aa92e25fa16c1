import { useState } from 'react';
import { AppText } from '../common/AppText';
import { SettingsRow } from '../common/Settings';
import { TimeDialog } from './TimeDialog';

/** A settings row that shows a time of day and opens the picker for it. */
export function TimeRow({
  label,
  time,
  onChange,
}: {
  label: string;
  time: string;
  onChange: (time: string) => void;
}) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="time-outline"
        label={label}
        right={
          <AppText variant="stat" maxFontSizeMultiplier={1.3}>
            {time}
          </AppText>
        }
        onPress={() => setPicking(true)}
      />
      {picking && (
        <TimeDialog
          title={label}
          time={time}
          onDone={(picked) => {
            setPicking(false);
            if (picked) onChange(picked);
          }}
        />
      )}
    </>
  );
}
