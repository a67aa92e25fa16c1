import { Screen } from '../../components/common/Screen';

export function DonationMonthScreen() {
  return <Screen title="DonationMonth">{null}</Screen>;
}
