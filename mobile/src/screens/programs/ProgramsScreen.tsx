import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ProgramCard } from '../../components/programs/ProgramCard';
import { useProgramsUnlocked } from '../../hooks/useProgramsUnlocked';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { PLAN_KEY } from '../../queries/plans';
import { PROGRAMS_KEY, usePrograms } from '../../queries/programs';
import type { ScreenProps } from '../../types/navigation';

export function ProgramsScreen({ navigation }: ScreenProps<'Programs'>) {
  const { t } = useTranslation();
  const query = usePrograms();
  const locked = !useProgramsUnlocked();
  useRefreshOnFocus(PROGRAMS_KEY, PLAN_KEY);
  const openPaywall = () => navigation.navigate('Plans');
  return (
    <Screen
      title={t('programs.title')}
      onRefresh={query.refetch}
      footer={locked && <Button size="large" label={t('programs.unlock')} onPress={openPaywall} />}
    >
      {locked && <Notice icon="lock-closed" message={t('plans.errors.solidaire_needed')} />}
      <QueryView query={query}>
        {({ programs }) =>
          programs.map((program) => (
            <ProgramCard
              key={program.id}
              program={program}
              locked={locked}
              onPress={locked ? openPaywall : () => navigation.navigate('Program', { id: program.id })}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
