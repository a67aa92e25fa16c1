import { Screen } from '../../components/common/Screen';

export function RecordScreen() {
  return <Screen title="Record">{null}</Screen>;
}
