import { Screen } from '../../components/common/Screen';

export function HousePickerScreen() {
  return <Screen title="HousePicker">{null}</Screen>;
}
