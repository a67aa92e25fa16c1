import type { PublicUser } from '@charity/rules/contract/fields';
import { AppText } from '../common/AppText';
import { useNameOf } from './useNameOf';

/** Keeps a name in Arabic from changing places with its neighbours. */
const isolated = (name: string) => `\u2068${name}\u2069`;

export function CheerersLine({ users, numberOfLines }: { users: PublicUser[]; numberOfLines?: number }) {
  const nameOf = useNameOf();
  return (
    <AppText tone="muted" numberOfLines={numberOfLines}>
      {users.map(nameOf).map(isolated).join(', ')}
    </AppText>
  );
}
