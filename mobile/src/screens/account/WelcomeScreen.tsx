import { Screen } from '../../components/common/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
