import { Screen } from '../../components/common/Screen';

export function ActivityScreen() {
  return <Screen title="Activity">{null}</Screen>;
}
