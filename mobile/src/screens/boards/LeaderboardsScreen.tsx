import { boardScope } from '@charity/rules/contract/leaderboards';
import { monthOf } from '@charity/rules/months';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthSelector } from '../../components/boards/MonthSelector';
import { Screen } from '../../components/common/Screen';
import { Segmented } from '../../components/common/Segmented';
import { Column } from '../../components/common/Stack';
import { useNow } from '../../hooks/useNow';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { LEADERBOARDS_KEY, useHouseTotals } from '../../queries/leaderboards';
import { GUTTER, SPACE } from '../../theme/tokens';
import type { TabParams } from '../../types/navigation';
import { HousesBoard } from './HousesBoard';
import { RunnerBoard } from './RunnerBoard';

export function LeaderboardsScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Leaderboards'>) {
  const { t } = useTranslation();
  const scope = boardScope.catch('community').parse(route.params?.scope);
  const deviceMonth = monthOf(useNow(60_000));
  const latest = useHouseTotals().data?.month ?? deviceMonth;
  const [pastMonth, setPastMonth] = useState<string>();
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
      <MonthSelector
        month={pastMonth ?? latest}
        latest={latest}
        onChange={(month) => setPastMonth(month < latest ? month : undefined)}
      />
      {scope === 'houses' ? (
        <HousesBoard pastMonth={pastMonth} />
      ) : (
        <RunnerBoard key={`${scope} ${pastMonth}`} scope={scope} pastMonth={pastMonth} />
      )}
    </Screen>
  );
}
