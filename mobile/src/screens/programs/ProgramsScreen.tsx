import { Screen } from '../../components/common/Screen';

export function ProgramsScreen() {
  return <Screen title="Programs">{null}</Screen>;
}
