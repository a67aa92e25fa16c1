import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn } from '../columns';
import { userColumn } from './users';

/** In the database, so that one backup holds everything and servers share no disk. */
export const avatars = pgTable('avatars', {
  id: uuid().primaryKey(),
  userId: userColumn().notNull().unique(),
  jpeg: bytesColumn().notNull(),
});
