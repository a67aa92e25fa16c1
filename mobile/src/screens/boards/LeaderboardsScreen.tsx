import { Screen } from '../../components/common/Screen';

export function LeaderboardsScreen() {
  return (
    <Screen title="Leaderboards" tab>
      {null}
    </Screen>
  );
}
