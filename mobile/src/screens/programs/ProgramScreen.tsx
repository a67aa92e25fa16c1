import type { TrainingSession } from '@charity/rules/contract/programs';
import { progressOf } from '@charity/rules/programs';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ProgramProgress } from '../../components/programs/ProgramProgress';
import { useSessionWords } from '../../components/programs/useSessionWords';
import { WeekCard } from '../../components/programs/WeekCard';
import { useProgramsUnlocked } from '../../hooks/useProgramsUnlocked';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { PLAN_KEY } from '../../queries/plans';
import { PROGRAMS_KEY, useEnroll, useProgram } from '../../queries/programs';
import type { ScreenProps } from '../../types/navigation';

function UnlockedProgram({ navigation, route }: ScreenProps<'Program'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const wordsOf = useSessionWords();
  const query = useProgram(route.params.id);
  const enroll = useEnroll(route.params.id);
  const enrollment = query.data?.enrollment;
  const completedIds = enrollment?.completedSessionIds ?? [];
  const { next, ...progress } = progressOf(query.data?.program.sessions ?? [], completedIds);

  function start(session: TrainingSession) {
    const { when, kind, intervals, notes } = wordsOf(session);
    navigation.navigate('Record', {
      sessionId: session.id,
      sessionLabel: `${when} · ${kind}`,
      sessionNotes: [intervals, notes].filter(Boolean).join('\n'),
      ...(session.targetDistanceM && { targetDistanceM: session.targetDistanceM }),
      ...(session.targetSeconds && { targetSeconds: session.targetSeconds }),
    });
  }

  const footer = enrollment ? (
    next && <Button size="large" icon="play" label={t('programs.startNext')} onPress={() => start(next)} />
  ) : (
    <Button
      size="large"
      label={t('programs.enroll')}
      busy={enroll.isPending}
      onPress={() => enroll.mutate()}
    />
  );
  return (
    <Screen title={t('programs.program')} onRefresh={query.refetch} footer={query.data && footer}>
      <QueryView query={query} skeleton={[120, 96, 56, 56]}>
        {({ program: { title, description, sessions } }) => (
          <>
            <AppText role="heading" variant="headline">
              {title[language]}
            </AppText>
            {enrollment && <ProgramProgress {...progress} />}
            {enrollment && !next && <Notice tone="good" message={t('programs.finished')} />}
            <AppText tone="muted">{description[language]}</AppText>
            <Notice icon="medkit" title={t('programs.healthTitle')} message={t('programs.health')} />
            {[...new Set(sessions.map(({ week }) => week))].map((week) => (
              <WeekCard
                key={week}
                week={week}
                sessions={sessions.filter((session) => session.week === week)}
                completedIds={completedIds}
                isCurrent={week === next?.week}
                onStart={enrollment ? start : undefined}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function ProgramScreen(props: ScreenProps<'Program'>) {
  const { t } = useTranslation();
  useRefreshOnFocus(PROGRAMS_KEY, PLAN_KEY);
  if (useProgramsUnlocked()) return <UnlockedProgram {...props} />;
  return (
    <Screen title={t('programs.program')}>
      <EmptyState
        icon="lock-closed"
        title={t('plans.errors.solidaire_needed')}
        message={t('programs.progressKept')}
      >
        <Button label={t('programs.unlock')} onPress={() => props.navigation.navigate('Plans')} />
      </EmptyState>
    </Screen>
  );
}
