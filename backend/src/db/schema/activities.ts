import type { ActivityType, Flaw, ZeroReason } from '@charity/rules/contract/activities';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Settled on arrival, unless an operator lifts it. It outlasts a void, which hides it in `zeroReason`. */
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
    /** Of `timeZone` at the start, since PostgreSQL does not read every zone name that phones send. */
    utcOffsetMin: smallint().notNull().default(0),
    startsStreak: boolean().notNull().default(false),
    best1kmSeconds: integer(),
    best5kmSeconds: integer(),
    best10kmSeconds: integer(),
  },
  (table) => [
    index('activities_user_start').on(table.userId, table.startedAt, table.id),
    index('activities_user_session').on(table.userId).where(isNotNull(table.sessionId)),
    index('activities_future')
      .on(table.startedAt, table.id)
      .where(sql`${table.zeroReason} = 'future'`),
    // With these, a runner's streak and bests are one look-up each, however long the history.
    index('activities_streak_starts')
      .on(table.userId, table.startedAt)
      .where(sql`${table.startsStreak}`),
    ...Object.entries({ 1: table.best1kmSeconds, 5: table.best5kmSeconds, 10: table.best10kmSeconds }).map(
      ([km, seconds]) =>
        index(`activities_best_${km}km`)
          .on(table.userId, seconds, table.startedAt)
          .where(sql`${seconds} is not null and ${table.zeroReason} is null and ${table.type} = 'run'`),
    ),
  ],
);

export type ActivityRow = typeof activities.$inferSelect;

/** Only the id stays, so that a late or repeated upload cannot bring the activity back. */
export const deletedActivities = pgTable(
  'deleted_activities',
  { userId: userColumn().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
