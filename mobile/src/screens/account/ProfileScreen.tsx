import { Screen } from '../../components/common/Screen';

export function ProfileScreen() {
  return (
    <Screen title="Profile" tab>
      {null}
    </Screen>
  );
}
