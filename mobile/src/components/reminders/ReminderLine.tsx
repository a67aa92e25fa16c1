import { AppText } from '../common/AppText';

const CLOCK_LENGTH = 'HH:mm'.length;

/** "13:30, moved from 13:00 for Dhuhr (13:10)" as one sentence, with its time made bold. */
export function ReminderLine({ text, large }: { text: string; large?: boolean }) {
  return (
    <AppText variant="body" tone="muted" style={{ flexShrink: 1 }}>
      <AppText variant={large ? 'stat' : 'value'}>{text.slice(0, CLOCK_LENGTH)}</AppText>
      <AppText variant="small" tone="muted">
        {text.slice(CLOCK_LENGTH)}
      </AppText>
    </AppText>
  );
}
