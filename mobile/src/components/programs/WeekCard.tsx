import type { TrainingSession } from '@charity/rules/contract/programs';
import { progressOf } from '@charity/rules/programs';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { SessionRow, type SessionActions, type SessionState } from './SessionRow';

interface Props {
  week: number;
  sessions: TrainingSession[];
  stateOf: (session: TrainingSession) => SessionState;
  actions?: SessionActions;
  /** The current week is open until the reader chooses otherwise. */
  isCurrent: boolean;
}

export function WeekCard({ week, sessions, stateOf, isCurrent, actions }: Props) {
  const { t } = useTranslation();
  const [chosenOpen, setChosenOpen] = useState<boolean>();
  const open = chosenOpen ?? isCurrent;
  const completedIds = sessions.filter((session) => stateOf(session) !== 'todo').map(({ id }) => id);
  const { completed, total } = progressOf(sessions, completedIds);
  return (
    <Card flush>
      <Touchable aria-expanded={open} onPress={() => setChosenOpen(!open)} style={styles.padded}>
        <Row gap="sm">
          <AppText variant="heading" style={styles.title}>
            {t('programs.week', { week })}
          </AppText>
          <AppText variant="label" tone={completed === total ? 'good' : 'faint'}>
            {actions ? `${completed}/${total}` : t('programs.sessions', { count: total })}
          </AppText>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />
        </Row>
      </Touchable>
      {open &&
        sessions.map((session) => (
          <Fragment key={session.id}>
            <Divider />
            <SessionRow session={session} state={stateOf(session)} actions={actions} />
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.lg }, title: { flex: 1 } });
