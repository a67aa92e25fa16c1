import { Screen } from '../../components/common/Screen';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
