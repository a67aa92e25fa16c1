import { id } from '@charity/rules/contract/fields';
import type { Me } from '@charity/rules/contract/me';
import { withoutInvisibles } from '@charity/rules/invisibles';
import { idPrefixIn } from '@charity/rules/memberReference';
import { between, desc, eq, sql, type Column } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { users } from '../../db/schema/users';
import { readAccounts } from '../accounts/accounts';

/** Latin accents, Arabic vowel signs, and the joiners and direction marks that a name may hold. */
const IGNORED_MARKS = '[\u0300-\u036f\u064b-\u0655\u200b-\u200f]';

const folded = (name: Column | string) =>
  sql`lower(regexp_replace(normalize(${name}::text, NFKD), ${IGNORED_MARKS}, '', 'g'))`;

export function searchAccounts(ctx: Context, search: string): Promise<Me[]> {
  const name = withoutInvisibles(search).trim().replace(/\s+/g, ' ');
  const typed = name.toLowerCase().replace(/^@/, '');
  if (id.safeParse(typed).success) return readAccounts(ctx, eq(users.id, typed));
  const prefix = idPrefixIn(name);
  if (prefix)
    return readAccounts(
      ctx,
      between(users.id, `${prefix}-0000-0000-000000000000`, `${prefix}-ffff-ffff-ffffffffffff`),
    );
  const identifies = sql`(${users.email} is not distinct from ${typed} or starts_with(${users.username}, ${typed}))`;
  const hasName = sql`strpos(${folded(users.displayName)}, ${folded(name)}) > 0`;
  return readAccounts(ctx, sql`${identifies} or ${hasName}`, desc(identifies));
}
