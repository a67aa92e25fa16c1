import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Stack';
import { ProgramProgress } from '../../components/programs/ProgramProgress';
import { PendingBadge } from '../../components/programs/SessionRow';
import { useSessionWords } from '../../components/programs/useSessionWords';
import { useProgramsUnlocked } from '../../hooks/useProgramsUnlocked';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { PROGRAMS_KEY, useProgram, usePrograms } from '../../queries/programs';
import { useProgramProgress } from './useProgramProgress';
import { useStartSession } from './useStartSession';

function NextSession({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { language } = useFormat();
  const wordsOf = useSessionWords();
  const start = useStartSession();
  const followed = useProgram(programId).data;
  const { next, stateOf, ...progress } = useProgramProgress(followed);
  const pending = followed?.program.sessions.filter((session) => stateOf(session) === 'pending') ?? [];
  if (!followed?.enrollment || (!next && pending.length === 0)) return null;
  const words = next && wordsOf(next);
  return (
    <Card testID="next-session" icon="barbell" title={followed.program.title[language]}>
      {words && (
        <Column>
          <AppText variant="label" tone="faint">
            {t('programs.nextSession')} · {words.when}
          </AppText>
          <AppText variant="stat">
            {words.kind} · {words.target}
          </AppText>
          {words.intervals && (
            <AppText variant="small" tone="muted">
              {words.intervals}
            </AppText>
          )}
        </Column>
      )}
      <ProgramProgress {...progress} />
      {pending.map((session) => (
        <Row key={session.id} wrap gap="sm" justify="space-between">
          <AppText variant="label">{wordsOf(session).when}</AppText>
          <PendingBadge />
        </Row>
      ))}
      <Row wrap>
        {next && (
          <Button
            size="small"
            look="secondary"
            icon="play"
            label={t('programs.startSession')}
            onPress={() => start(next)}
          />
        )}
        <Button
          size="small"
          look="text"
          label={t('programs.see')}
          onPress={() => navigate('Program', { id: programId })}
        />
      </Row>
    </Card>
  );
}

function LatestProgram() {
  useRefreshOnFocus(PROGRAMS_KEY);
  const [latest] = (usePrograms().data?.programs ?? [])
    .flatMap(({ id, progress }) =>
      progress && progress.completed < progress.total ? { id, activeAt: progress.activeAt ?? '' } : [],
    )
    .sort((a, b) => b.activeAt.localeCompare(a.activeAt));
  return latest && <NextSession programId={latest.id} />;
}

/** For Home: the next session of the unfinished program that the runner last started or ran for. */
export function NextSessionCard() {
  return useProgramsUnlocked() && <LatestProgram />;
}
