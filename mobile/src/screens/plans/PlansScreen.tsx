import { Screen } from '../../components/common/Screen';

export function PlansScreen() {
  return <Screen title="Plans">{null}</Screen>;
}
