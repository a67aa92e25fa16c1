import { addMonths, monthOf } from '@charity/rules/months';
import { min } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

/** The ended months that the fund answers for, newest first: the last one, and all since the service began. */
export async function endedMonths(db: Db, currentMonth: string, knownMonths: string[]): Promise<string[]> {
  const [first] = await db.select({ joinedAt: min(users.createdAt) }).from(users);
  const lastMonth = addMonths(currentMonth, -1);
  const starts = [lastMonth, ...knownMonths, ...(first?.joinedAt ? [monthOf(first.joinedAt)] : [])];
  const earliest = starts.reduce((a, b) => (a < b ? a : b));
  const months = [];
  for (let month = lastMonth; month >= earliest; month = addMonths(month, -1)) months.push(month);
  return months;
}
