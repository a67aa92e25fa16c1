import { Screen } from '../../components/common/Screen';

export function FinishScreen() {
  return <Screen title="Finish">{null}</Screen>;
}
