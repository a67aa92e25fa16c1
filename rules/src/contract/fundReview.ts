import { z } from 'zod';
import { activityLine } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, houseId, month } from './fields';
import { MONTH_PATH } from './fund';
import { namedMember } from './subscribers';

const params = z.object({ month });

export const listMonthSubscribers = endpoint({
  method: 'GET',
  path: `${MONTH_PATH}/subscribers`,
  access: 'operator',
  summary: 'The paid months of Solidaire that closing this month would count, or did count, 50 a page',
  params,
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({
    subscribers: z.array(
      z.object({
        /** Null once the account is deleted. */
        member: namedMember.nullable(),
        /** Null while the member has none; the donation then waits for a later month. */
        houseId: houseId.nullable(),
        /** Where the paid month starts. It is an earlier month if it was recorded after that one closed. */
        month,
      }),
    ),
    nextCursor: cursor.nullable(),
  }),
});

const notableScorer = z.object({
  member: namedMember,
  reasons: z.array(z.enum(['high_total', 'ride_speed'])),
  points: count,
  distanceM: count,
  activityCount: count,
  /** The few that most deserve a look, without their routes. */
  activities: z.array(activityLine),
});
export type NotableScorer = z.infer<typeof notableScorer>;

export const listNotableScorers = endpoint({
  method: 'GET',
  path: `${MONTH_PATH}/scorers`,
  access: 'operator',
  summary: "The month's highest scorers among those with very high totals or ride-like speeds",
  params,
  response: z.object({ scorers: z.array(notableScorer) }),
});
