import { Screen } from '../../components/common/Screen';

export function RemindersScreen() {
  return <Screen title="Reminders">{null}</Screen>;
}
