import { Screen } from '../../components/common/Screen';

export function FriendsScreen() {
  return <Screen title="Friends">{null}</Screen>;
}
