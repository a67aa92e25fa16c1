import { Screen } from '../../components/common/Screen';

export function ProofScreen() {
  return <Screen title="Proof">{null}</Screen>;
}
