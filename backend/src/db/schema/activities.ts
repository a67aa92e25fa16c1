import type { ActivityType, Flaw, ZeroReason } from '@charity/rules/contract/activities';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { houseColumn, instantColumn } from '../columns';
import { userColumn } from './users';

export const activities = pgTable(
  'activities',
  {
    /** Chosen by the phone, which makes an upload safe to repeat. */
    id: uuid().primaryKey(),
    userId: userColumn().notNull(),
    startedAt: instantColumn().notNull(),
    endedAt: instantColumn().notNull(),
    receivedAt: instantColumn().notNull(),
    movingSeconds: integer().notNull(),
    distanceM: integer().notNull(),
    elevationGainM: integer().notNull(),
    points: integer().notNull(),
    distancePoints: integer().notNull(),
    pacePoints: integer().notNull(),
    planPoints: integer().notNull(),
    streakPoints: integer().notNull(),
    zeroReason: text().$type<ZeroReason>(),
    /** Settled on arrival. It outlasts a void, which hides it in `zeroReason`. */
    flaw: text().$type<Flaw>(),
    /** Set while an operator has the activity voided. */
    voidNote: text(),
    type: text().$type<ActivityType>().notNull(),
    houseIdAtTime: houseColumn().notNull(),
    timeZone: text().notNull(),
    title: text().notNull(),
    sessionId: text(),
    thumbnail: text().array().notNull(),
    splitSeconds: integer().array().notNull(),
    segmentBreaks: integer().array().notNull(),
    polyline: text().notNull(),
  },
  (table) => [index('activities_user_start').on(table.userId, table.startedAt, table.id)],
);

export type ActivityRow = typeof activities.$inferSelect;

/** Only the id stays, so that a late or repeated upload cannot bring the activity back. */
export const deletedActivities = pgTable(
  'deleted_activities',
  { userId: userColumn().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
