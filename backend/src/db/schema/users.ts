import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { houseColumn, instantColumn } from '../columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for an Apple account that gave no verified address. */
    email: text().unique(),
    username: text().notNull().unique(),
    displayName: text().notNull(),
    /** A row of `avatars`. Each upload gets a new id, so a cached picture is never stale. */
    avatarId: uuid(),
    houseId: houseColumn(),
    /** The first pick is not a change. */
    houseChangedAt: instantColumn(),
    isPrivate: boolean().notNull().default(false),
    /** Set while an operator has the account suspended. */
    suspensionReason: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('users_username_prefix').on(table.username.op('text_pattern_ops')),
    index('users_suspended')
      .on(table.id)
      .where(sql`${table.suspensionReason} is not null`),
  ],
);

export type User = typeof users.$inferSelect;

/** A column for the user that a row belongs to. The row goes when the account does. */
export const userColumn = () => uuid().references(() => users.id, { onDelete: 'cascade' });

/** Selects the contract's `publicUser`. */
export const publicUserColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarUrl: sql<string | null>`'/avatars/' || ${users.avatarId}`,
  houseId: users.houseId,
};
