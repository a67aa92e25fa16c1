import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { LastUpdated } from '../common/QueryView';
import { Column } from '../common/Stack';

/** The time is always there, so that a cached board is never mistaken for a fresh one. */
export function BoardCaption({ month, updatedAtMs }: { month: string; updatedAtMs: number }) {
  return (
    <Column>
      <AppText variant="section" tone="muted" centered>
        {useFormat().monthTitle(month)}
      </AppText>
      <LastUpdated atMs={updatedAtMs} />
    </Column>
  );
}
