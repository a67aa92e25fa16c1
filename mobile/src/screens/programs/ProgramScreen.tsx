import { Screen } from '../../components/common/Screen';

export function ProgramScreen() {
  return <Screen title="Program">{null}</Screen>;
}
