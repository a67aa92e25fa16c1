import { Screen } from '../../components/common/Screen';

export function CityPickerScreen() {
  return <Screen title="CityPicker">{null}</Screen>;
}
