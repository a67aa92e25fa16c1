import { Screen } from '../../components/common/Screen';

export function HomeScreen() {
  return (
    <Screen title="Home" tab>
      {null}
    </Screen>
  );
}
