import type { TrainingSession } from '@charity/rules/contract/programs';
import { progressOf } from '@charity/rules/programs';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { useSessionWords } from './useSessionWords';

interface SessionProps {
  session: TrainingSession;
  completed: boolean;
  /** Left out until the runner follows the program. */
  onStart?: (session: TrainingSession) => void;
}

function SessionRow({ session, completed, onStart }: SessionProps) {
  const { t } = useTranslation();
  const words = useSessionWords()(session);
  const isRun = session.kind !== 'rest';
  return (
    <Column gap="xs" style={styles.padded} testID={`session-${session.id}`}>
      <Row gap="sm">
        <Column fill>
          <AppText variant="label" tone="faint">
            {t('programs.day', { day: session.day })} · {words.kind}
          </AppText>
          {isRun && <AppText variant="stat">{words.target}</AppText>}
        </Column>
        {isRun && completed && <Badge icon="checkmark" tone="good" label={t('programs.done')} />}
        {isRun && !completed && onStart && (
          <Button
            size="small"
            look="secondary"
            label={t('programs.start')}
            aria-label={t('programs.startSession', { when: words.when })}
            onPress={() => onStart(session)}
          />
        )}
      </Row>
      {words.intervals && <AppText variant="label">{words.intervals}</AppText>}
      {words.notes !== '' && (
        <AppText variant="small" tone="muted">
          {words.notes}
        </AppText>
      )}
    </Column>
  );
}

interface Props extends Pick<SessionProps, 'onStart'> {
  week: number;
  sessions: TrainingSession[];
  completedIds: string[];
  /** The current week is open until the reader chooses otherwise. */
  isCurrent: boolean;
}

export function WeekCard({ week, sessions, completedIds, isCurrent, onStart }: Props) {
  const { t } = useTranslation();
  const [chosenOpen, setChosenOpen] = useState<boolean>();
  const open = chosenOpen ?? isCurrent;
  const { completed, total } = progressOf(sessions, completedIds);
  return (
    <Card flush>
      <Touchable aria-expanded={open} onPress={() => setChosenOpen(!open)} style={styles.padded}>
        <Row gap="sm">
          <AppText variant="heading" style={styles.title}>
            {t('programs.week', { week })}
          </AppText>
          <AppText variant="label" tone={completed === total ? 'good' : 'faint'}>
            {onStart ? `${completed}/${total}` : t('programs.sessions', { count: total })}
          </AppText>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />
        </Row>
      </Touchable>
      {open &&
        sessions.map((session) => (
          <Fragment key={session.id}>
            <Divider />
            <SessionRow session={session} completed={completedIds.includes(session.id)} onStart={onStart} />
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.lg }, title: { flex: 1 } });
