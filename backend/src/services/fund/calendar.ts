import { addMonths, monthOf } from '@charity/rules/months';
import { min } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

/** The ended months that the fund answers for, newest first: all since the first account, or a known month before it. */
export async function endedMonths(db: Db, currentMonth: string, knownMonths: string[]): Promise<string[]> {
  const [first] = await db.select({ joinedAt: min(users.createdAt) }).from(users);
  const began = first?.joinedAt ? monthOf(first.joinedAt) : currentMonth;
  const earliest = knownMonths.reduce((a, b) => (a < b ? a : b), began);
  const months = [];
  for (let month = addMonths(currentMonth, -1); month >= earliest; month = addMonths(month, -1))
    months.push(month);
  return months;
}
