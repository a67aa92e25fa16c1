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
import { useEnroll, useProgram } from '../../queries/programs';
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
    next && (
      <Button size="large" icon="play" label={t('plans.programs.startNext')} onPress={() => start(next)} />
    )
  ) : (
    <Button
      size="large"
      label={t('plans.programs.enroll')}
      busy={enroll.isPending}
      onPress={() => enroll.mutate()}
    />
  );
  return (
    <Screen title={t('plans.programs.program')} onRefresh={query.refetch} footer={query.data && footer}>
      <QueryView query={query} skeleton={[120, 96, 56, 56]}>
        {({ program: { title, description, sessions } }) => (
          <>
            <AppText role="heading" variant="headline">
              {title[language]}
            </AppText>
            {enrollment && <ProgramProgress {...progress} />}
            {enrollment && !next && <Notice tone="good" message={t('plans.programs.finished')} />}
            <AppText tone="muted">{description[language]}</AppText>
            <Notice
              icon="medkit"
              title={t('plans.programs.healthTitle')}
              message={t('plans.programs.health')}
            />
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
  useRefreshOnFocus('programs', 'plan');
  if (useProgramsUnlocked()) return <UnlockedProgram {...props} />;
  return (
    <Screen title={t('plans.programs.program')}>
      <EmptyState
        icon="lock-closed"
        title={t('plans.errors.solidaire_needed')}
        message={t('plans.programs.progressKept')}
      >
        <Button label={t('plans.programs.unlock')} onPress={() => props.navigation.navigate('Plans')} />
      </EmptyState>
    </Screen>
  );
}
