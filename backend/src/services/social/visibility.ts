import type { PublicUser } from '@charity/rules/contract/fields';
import { sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { blocks } from '../../db/schema/blocks';
import { friendships } from '../../db/schema/friendships';
import { users } from '../../db/schema/users';

// Both are conditions on a row of `users`.

/** Not suspended, and with no block between the two, whichever of them made it. */
export const isInReachOf = (viewerId: string | SQL) => sql<boolean>`(
  ${users.suspensionReason} is null and ${users.id} <> all(array(
    select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${viewerId}
    union all select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
  ))
)`;

/** The viewer may know who this is. A private profile is named to friends, and to those whom it asks to be. */
export const isNamedTo = (viewerId: string | SQL) => sql<boolean>`(
  ${users.id} = ${viewerId} or ${isInReachOf(viewerId)} and (not ${users.isPrivate} or ${users.id} = any(array(
    select ${friendships.toUserId} from ${friendships}
    where ${friendships.fromUserId} = ${viewerId} and ${friendships.status} = 'accepted'
    union all select ${friendships.fromUserId} from ${friendships}
    where ${friendships.toUserId} = ${viewerId} and ${friendships.status} <> 'declined_withdrawn'
  )))
)`;

/** The same for a private profile, a block and a suspension, so that a viewer cannot tell which it is. */
export const anonymous = ({ houseId }: PublicUser): PublicUser => ({
  id: randomUUID(),
  username: '',
  displayName: 'Private runner',
  avatarUrl: null,
  houseId,
  isAnonymous: true,
});
