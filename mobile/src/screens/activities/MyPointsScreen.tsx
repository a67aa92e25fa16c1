import { Screen } from '../../components/common/Screen';

export function MyPointsScreen() {
  return <Screen title="MyPoints">{null}</Screen>;
}
