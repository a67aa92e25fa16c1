import type { Me } from '@charity/rules/contract/me';
import { HOUSE_NAMES } from '@charity/rules/houses';

export const describeRunner = ({ username, email, houseId }: Me) =>
  [`@${username}`, email, houseId ? HOUSE_NAMES[houseId] : 'No House yet'].filter(Boolean).join(' · ');
