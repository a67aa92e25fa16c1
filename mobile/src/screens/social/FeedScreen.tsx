import { Screen } from '../../components/common/Screen';

export function FeedScreen() {
  return (
    <Screen title="Feed" tab>
      {null}
    </Screen>
  );
}
