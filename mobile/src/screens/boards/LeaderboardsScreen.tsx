import { boardScope } from '@charity/rules/contract/leaderboards';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { Segmented } from '../../components/common/Segmented';
import { Column } from '../../components/common/Stack';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { LEADERBOARDS_KEY } from '../../queries/leaderboards';
import { GUTTER, SPACE } from '../../theme/tokens';
import type { TabParams } from '../../types/navigation';
import { HousesBoard } from './HousesBoard';
import { RunnerBoard } from './RunnerBoard';

export function LeaderboardsScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Leaderboards'>) {
  const { t } = useTranslation();
  const scope = boardScope.catch('community').parse(route.params?.scope);
  useRefreshOnFocus(LEADERBOARDS_KEY);
  return (
    <Screen tab bare title={t('common.tabs.Leaderboards')}>
      <Column style={{ paddingHorizontal: GUTTER, paddingVertical: SPACE.sm }}>
        <Segmented
          label={t('common.tabs.Leaderboards')}
          options={boardScope.options.map((value) => ({ value, label: t(`boards.scopes.${value}`) }))}
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
        />
      </Column>
      {scope === 'houses' ? <HousesBoard /> : <RunnerBoard key={scope} scope={scope} />}
    </Screen>
  );
}
