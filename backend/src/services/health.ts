import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';

export async function checkDatabase({ db }: Context): Promise<void> {
  await db.execute(sql`select 1`);
}
