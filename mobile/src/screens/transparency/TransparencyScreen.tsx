import { Screen } from '../../components/common/Screen';

export function TransparencyScreen() {
  return <Screen title="Transparency">{null}</Screen>;
}
