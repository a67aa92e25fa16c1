import { z } from 'zod';
import { endpoint } from './endpoint';
import { count, id } from './fields';

/** On the calendar of the place where an activity was recorded, as in History. */
const localDate = z.iso.date();

const best = z.object({ km: count, seconds: count, activityId: id, date: localDate });
export type Best = z.infer<typeof best>;

const progress = z.object({
  /** Of every activity in History, whether it scored or not. */
  distanceM: count,
  activityCount: count,
  /** Those of the recent weeks that hold an activity. */
  weeks: z.array(z.object({ monday: localDate, distanceM: count })),
  /** The latest days in a row with a scoring activity, even if they ended long ago. */
  streak: z.object({ firstDate: localDate, lastDate: localDate }).nullable(),
  /** Over 1, 5 and 10 km, where a run that scored went so far. */
  bests: z.array(best),
});
export type Progress = z.infer<typeof progress>;

export const getProgress = endpoint({
  method: 'GET',
  path: '/me/progress',
  access: 'member',
  summary: 'Distance in all and by week, the latest streak, and best times over 1, 5 and 10 km',
  response: progress,
});
