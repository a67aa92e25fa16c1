import type { MonthState } from '@charity/rules/contract/fund';
import { Badge, type Tone } from '../Badge';

const STATES: Record<MonthState, [Tone, string]> = {
  running: ['info', 'Still running'],
  open: ['accent', 'To close'],
  closed: ['accent', 'To publish'],
  published: ['good', 'Published'],
  revising: ['caution', 'Revision in draft'],
};

export function StateBadge({ state }: { state: MonthState }) {
  const [tone, label] = STATES[state];
  return <Badge tone={tone}>{label}</Badge>;
}
