import type { NamedMember } from '@charity/rules/contract/subscribers';
import { idPrefixIn } from '@charity/rules/memberReference';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../../db/schema/users';
import type { Db } from '../../../db/types';
import { memberColumns } from '../paidPlans';
import { quoted, RowProblem } from './cells';
import type { Row } from './table';

/** How each way of naming a member finds them, by an index. */
const MATCHES = {
  reference: sql`${users.id} between (key || '-0000-0000-000000000000')::uuid and (key || '-ffff-ffff-ffffffffffff')::uuid`,
  id: sql`${users.id} = key::uuid`,
  address: sql`${users.email} = key`,
  username: sql`${users.username} = key`,
};

export type Payer = NamedMember & { createdAt: Date };

interface Naming {
  kind: keyof typeof MATCHES;
  key: string;
  cell: string;
}

function namingOf(cell: string): Naming {
  const prefix = idPrefixIn(cell);
  if (prefix) return { kind: 'reference', key: prefix, cell };
  const key = cell.toLowerCase().replace(/^(mailto:|@|[^<]*<)|>$/g, '');
  if (key.includes('@')) return { kind: 'address', key, cell };
  return { kind: z.regexes.guid.test(key) ? 'id' : 'username', key, cell };
}

/** The surest first. A member's reference settles it alone: people pay from other addresses, and for each other. */
function namingsOf({ member, email, reference }: Row): Naming[] {
  const settling = [member, reference].find(idPrefixIn);
  const namings = (settling ? [settling] : [member, email]).filter(Boolean).map(namingOf);
  // Beside a column of addresses, "Member" may hold people's names, which could pass for usernames.
  return namings[0]?.kind === 'username' ? namings.reverse() : namings;
}

/** Looks all the rows' members up at once, and gives a function that names the member of a row. */
export async function memberFinder(db: Db, rows: Row[]): Promise<(row: Row) => Payer> {
  const namings = rows.flatMap(namingsOf);
  const found = new Map<string, Payer[]>();
  const membersFor = ({ kind, key }: { kind: string; key: string }) => found.get(kind + key) ?? [];
  for (const [kind, matches] of Object.entries(MATCHES)) {
    const keys = new Set(namings.flatMap((naming) => (naming.kind === kind ? naming.key : [])));
    const matched = await db
      .select({ key: sql<string>`key`, member: { ...memberColumns, createdAt: users.createdAt } })
      .from(sql`unnest(${sql.param([...keys])}::text[]) as key`)
      .innerJoin(users, matches);
    for (const { key, member } of matched) found.set(kind + key, [...membersFor({ kind, key }), member]);
  }

  return (row) => {
    const [surest, ...others] = namingsOf(row);
    if (!surest)
      throw new RowProblem('It names no member. Give a reference, an email or a username under “Member”.');
    const [member, ...rivals] = membersFor(surest);
    if (!member) throw new RowProblem(`No member has the ${surest.kind} ${quoted(surest.cell)}.`);
    const rival = [...rivals, ...others.flatMap(membersFor)].find(({ id }) => id !== member.id);
    if (rival)
      throw new RowProblem(`It could mean @${member.username} or @${rival.username}. Name only one.`);
    return member;
  };
}
