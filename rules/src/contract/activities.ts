import { z } from 'zod';
import { endpoint } from './endpoint';
import { count, cursor, done, houseId, id, idParams, instant, month, share, text } from './fields';

export const MAX_TITLE_LENGTH = 60;

export const activityType = z.enum(['run', 'walk', 'hike']);
export type ActivityType = z.infer<typeof activityType>;

/** Empty means untitled: the app then names it in the reader's language. */
export const activityTitle = text(0, MAX_TITLE_LENGTH);

export const POINT_KINDS = ['distance', 'pace', 'plan', 'streak'] as const;
export const pointLine = z.object({ kind: z.enum(POINT_KINDS), points: count });
export type PointLine = z.infer<typeof pointLine>;

export const zeroReason = z.enum([
  'too_short',
  'too_long',
  'too_fast',
  'future',
  'inconsistent',
  'overlap',
  'voided',
]);
export type ZeroReason = z.infer<typeof zeroReason>;

export const activityUpload = z.object({
  id,
  type: activityType,
  title: activityTitle.default(''),
  startedAt: instant,
  endedAt: instant,
  /** The IANA zone where it was recorded. */
  timeZone: z.string().max(64),
  movingSeconds: count.max(30 * 86_400),
  distanceM: count.max(2_000_000),
  elevationGainM: count.max(100_000),
  /** Moving seconds of each whole kilometre, in order. */
  splitSeconds: z.array(count.max(30 * 86_400)).max(2000),
  /** The route, in Google's polyline encoding at precision 5. */
  polyline: z
    .string()
    .max(500_000)
    .regex(/^[?-~]*$/, 'This is not an encoded polyline.'),
  /** Indexes of the route's points that start a new segment; no line joins them to the point before. */
  segmentBreaks: z.array(count.max(500_000)).max(5000),
  /** The training session that it completes. */
  sessionId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullish(),
});
export type ActivityUpload = z.output<typeof activityUpload>;

const scoredActivity = activityUpload.extend({
  avgPaceSecPerKm: count,
  houseIdAtTime: houseId,
  /** The UTC month that it counts toward. */
  month,
  points: count,
  /** All four kinds, in order; they sum to `points`. */
  pointLines: z.array(pointLine),
  zeroReason: zeroReason.nullable(),
  /** The operator's words, when `zeroReason` is "voided". */
  voidNote: z.string().nullable(),
});

export const activity = scoredActivity.extend({ userId: id, status: z.literal('saved') });
export type Activity = z.output<typeof activity>;

export const activitySummary = scoredActivity
  .omit({ splitSeconds: true, polyline: true, segmentBreaks: true })
  .extend({
    /** A few dozen points of the route, one encoded polyline per segment. */
    thumbnail: z.array(z.string()),
  });
export type ActivitySummary = z.output<typeof activitySummary>;

export const shareChange = z.object({ before: share, after: share });
export type ShareChange = z.infer<typeof shareChange>;

export const activityEdit = z.object({ title: activityTitle, type: activityType }).partial();
export type ActivityEdit = z.output<typeof activityEdit>;

const activityWithShare = z.object({ activity, share: shareChange });

export const saveActivity = endpoint({
  method: 'POST',
  path: '/activities',
  access: 'member',
  summary:
    'Save and score an activity; a replay returns the stored one (409 id_taken, house_needed; 410 activity_deleted)',
  body: activityUpload,
  response: activityWithShare,
});

export const listActivities = endpoint({
  method: 'GET',
  path: '/activities',
  access: 'member',
  summary: 'Own activities, newest first, 20 a page',
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({ activities: z.array(activitySummary), nextCursor: cursor.nullable() }),
});

export const getActivity = endpoint({
  method: 'GET',
  path: '/activities/:id',
  access: 'member',
  summary: 'One own activity, with its route',
  params: idParams,
  response: activityWithShare,
});

export const editActivity = endpoint({
  method: 'PATCH',
  path: '/activities/:id',
  access: 'member',
  summary: 'Change the title or type; points are scored again, distance never',
  params: idParams,
  body: activityEdit,
  response: activityWithShare,
});

export const deleteActivity = endpoint({
  method: 'DELETE',
  path: '/activities/:id',
  access: 'member',
  summary: 'Delete an activity for good; repeating it is harmless',
  params: idParams,
  response: done,
});
