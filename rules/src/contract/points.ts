import { z } from 'zod';
import { activitySummary } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, month } from './fields';

export const getMyPoints = endpoint({
  method: 'GET',
  path: '/me/points',
  access: 'member',
  summary: "A month's totals, and its activities line by line, newest first, 50 a page",
  query: z.object({ month: month.optional(), cursor: cursor.optional() }),
  response: z.object({
    month,
    points: count,
    distanceM: count,
    activityCount: count,
    activities: z.array(activitySummary.omit({ thumbnail: true })),
    nextCursor: cursor.nullable(),
  }),
});
