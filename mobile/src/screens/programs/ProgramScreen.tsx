import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { showError } from '../../components/common/toast';
import { ProgramProgress } from '../../components/programs/ProgramProgress';
import type { SessionActions } from '../../components/programs/SessionRow';
import { WeekCard } from '../../components/programs/WeekCard';
import { useProgramsUnlocked } from '../../hooks/useProgramsUnlocked';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useFormat } from '../../i18n/useFormat';
import { PLAN_KEY } from '../../queries/plans';
import { PROGRAMS_KEY, useEnrollmentChange, useMarkSession, useProgram } from '../../queries/programs';
import type { ScreenProps } from '../../types/navigation';
import { EnrollmentActions } from './EnrollmentActions';
import { useProgramProgress } from './useProgramProgress';
import { useStartSession } from './useStartSession';

function UnlockedProgram({ id }: { id: string }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const query = useProgram(id);
  const enroll = useEnrollmentChange(id, 'enroll');
  const mark = useMarkSession(id);
  const start = useStartSession();
  const enrollment = query.data?.enrollment;
  const { next, stateOf, ...progress } = useProgramProgress(query.data);
  const actions: SessionActions = {
    start,
    mark: (change) => void mark.mutateAsync(change).catch(showError),
    markingId: mark.isPending ? mark.variables.sessionId : undefined,
  };

  const footer = enrollment ? (
    next && <Button size="large" icon="play" label={t('programs.startNext')} onPress={() => start(next)} />
  ) : (
    <Button
      size="large"
      label={t('programs.enroll')}
      busy={enroll.isPending}
      onPress={() => enroll.mutate(undefined, { onError: showError })}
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
                stateOf={stateOf}
                isCurrent={week === next?.week}
                actions={enrollment ? actions : undefined}
              />
            ))}
            {enrollment && <EnrollmentActions programId={id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function ProgramScreen({ navigation, route }: ScreenProps<'Program'>) {
  const { t } = useTranslation();
  useRefreshOnFocus(PROGRAMS_KEY, PLAN_KEY);
  if (useProgramsUnlocked()) return <UnlockedProgram id={route.params.id} />;
  return (
    <Screen title={t('programs.program')}>
      <EmptyState
        icon="lock-closed"
        title={t('plans.errors.solidaire_needed')}
        message={t('programs.progressKept')}
      >
        <Button label={t('programs.unlock')} onPress={() => navigation.navigate('Plans')} />
      </EmptyState>
    </Screen>
  );
}
