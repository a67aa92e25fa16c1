import type { TrainingSession } from '@charity/rules/contract/programs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { useSessionWords } from './useSessionWords';

/** "pending": completed by an activity that is still to be uploaded. */
export type SessionState = 'todo' | 'pending' | 'done';

export interface SessionActions {
  start: (session: TrainingSession) => void;
  mark: (change: { sessionId: string; done: boolean }) => void;
  /** The session whose mark is on its way to the server. */
  markingId?: string;
}

interface Props {
  session: TrainingSession;
  state: SessionState;
  /** Left out until the runner follows the program. */
  actions?: SessionActions;
}

export function PendingBadge() {
  return <Badge icon="cloud-upload-outline" tone="caution" label={useTranslation().t('programs.pending')} />;
}

export function SessionRow({ session, state, actions }: Props) {
  const { t } = useTranslation();
  const { when, kind, target, intervals, notes } = useSessionWords()(session);
  const isRun = session.kind !== 'rest';
  const [start, mark] =
    state === 'todo'
      ? [t('programs.start'), t('programs.markDone')]
      : [t('programs.repeat'), t('programs.markNotDone')];
  return (
    <Column gap="xs" style={styles.row} testID={`session-${session.id}`}>
      <Row gap="sm" justify="space-between">
        <AppText variant="label" tone={session.isGoal ? 'accent' : 'faint'} style={styles.shrinks}>
          {t('programs.day', { day: session.day })} · {kind}
        </AppText>
        {isRun && state === 'done' && <Badge icon="checkmark" tone="good" label={t('programs.done')} />}
        {isRun && state === 'pending' && <PendingBadge />}
      </Row>
      {isRun && <AppText variant="stat">{target}</AppText>}
      {intervals && <AppText variant="label">{intervals}</AppText>}
      {notes !== '' && (
        <AppText variant="small" tone="muted">
          {notes}
        </AppText>
      )}
      {isRun && actions && (
        <Row wrap style={styles.actions}>
          <Button
            size="small"
            look="secondary"
            label={start}
            aria-label={t('programs.actionOn', { action: start, when })}
            onPress={() => actions.start(session)}
          />
          {state !== 'pending' && (
            <Button
              size="small"
              look="text"
              label={mark}
              aria-label={t('programs.actionOn', { action: mark, when })}
              busy={actions.markingId === session.id}
              onPress={() => actions.mark({ sessionId: session.id, done: state === 'todo' })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.lg },
  shrinks: { flexShrink: 1 },
  actions: { marginTop: SPACE.xs },
});
