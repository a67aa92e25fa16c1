import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { houseColumn } from '../columns';
import { planPeriods } from './planPeriods';
import { users } from './users';

/** One row for each paid month of Solidaire. It outlives the account, and then holds nothing personal. */
export const directDonations = pgTable(
  'direct_donations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null beside a `userId` means that an operator removed the period: the donation is withdrawn. */
    periodId: uuid().references(() => planPeriods.id, { onDelete: 'set null' }),
    /** Where the paid month starts. */
    month: text().notNull(),
    /** Set when the account is deleted. Until then it is read from the payer's history. */
    houseId: houseColumn(),
    /** The closed month whose figures hold it. */
    countedIn: text(),
  },
  (table) => [
    index('direct_donations_user').on(table.userId),
    index('direct_donations_period').on(table.periodId),
    index('direct_donations_counted').on(table.countedIn, table.month),
  ],
);
