import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

/** One row for a pair of users, whichever of them asked. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromUserId: userColumn().notNull(),
    toUserId: userColumn().notNull(),
    /** A declined request that its sender withdraws is kept, so that asking again reaches no one. */
    status: text({ enum: ['pending', 'accepted', 'declined', 'declined_withdrawn'] }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  ({ fromUserId, toUserId, status }) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${fromUserId}, ${toUserId})`,
      sql`greatest(${fromUserId}, ${toUserId})`,
    ),
    index('friendships_from').on(fromUserId, toUserId),
    index('friendships_to').on(toUserId, status),
    check('friendships_two_users', sql`${fromUserId} <> ${toUserId}`),
  ],
);

export type Friendship = typeof friendships.$inferSelect;
