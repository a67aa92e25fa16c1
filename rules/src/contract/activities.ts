import { z } from 'zod';
import { pointConfig } from '../scoring/config';
import { endpoint } from './endpoint';
import { count, cursor, done, houseId, id, idParams, instant, month, planId, share, text } from './fields';

export const MAX_TITLE_LENGTH = 60;

export const activityType = z.enum(['run', 'walk', 'hike']);
export type ActivityType = z.infer<typeof activityType>;

/** Empty means untitled: the app then names it in the reader's language. */
export const activityTitle = text(0, MAX_TITLE_LENGTH);

export const POINT_KINDS = ['distance', 'pace', 'plan', 'streak'] as const;
export const pointLine = z.object({ kind: z.enum(POINT_KINDS), points: count });
export type PointLine = z.infer<typeof pointLine>;

/** Why an activity earns nothing, whatever else its runner does. */
export const flaw = z.enum(['too_short', 'too_long', 'too_fast', 'future', 'inconsistent']);
export type Flaw = z.infer<typeof flaw>;

export const zeroReason = z.enum([...flaw.options, 'overlap', 'voided']);
export type ZeroReason = z.infer<typeof zeroReason>;

/** With the lines themselves, these explain why each was earned or not. */
const pointReasons = z.object({
  /** The parameters and the plan that stood at the start. */
  config: pointConfig,
  plan: planId,
  /** The 30-day average that a run had to beat. Null for a walk or a hike, and with no run to compare. */
  usualSecPerKm: count.nullable(),
  /** Earlier activities of its day had taken the pace and streak bonuses. */
  bonusesUsedUp: z.boolean(),
});
export type PointReasons = z.infer<typeof pointReasons>;

// Each number of a polyline ends on a character below "_", and no coordinate needs more than seven.
// As one pattern, or with {7}, these would take three times as long.
const POLYLINE_FAULTS = [/[^?-~]/, /[_-~]$/, new RegExp('[_-~]'.repeat(7))];

const recording = z.object({
  id,
  type: activityType,
  title: activityTitle.default(''),
  startedAt: instant,
  endedAt: instant,
  /** The IANA zone where it was recorded. A name that the server does not know is kept, and counts as UTC. */
  timeZone: z.string().regex(/^[ -~]{0,64}$/, 'Use a time zone such as Europe/Paris.'),
  movingSeconds: count.max(30 * 86_400),
  distanceM: count.max(2_000_000),
  elevationGainM: count.max(100_000),
  /** Moving seconds of each whole kilometre, in order. */
  splitSeconds: z.array(count.max(30 * 86_400)).max(2000),
  /** The route, in Google's polyline encoding at precision 5. */
  polyline: z
    .string()
    .max(500_000)
    .refine(
      (encoded) => !POLYLINE_FAULTS.some((fault) => fault.test(encoded)),
      'This is not an encoded polyline.',
    ),
  /** Indexes of the route's points that start a new segment; no line joins them to the point before. */
  segmentBreaks: z.array(count.max(500_000)).max(5000),
  /** The training session that it completes. */
  sessionId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullish(),
});

export const activityUpload = recording.refine(
  ({ startedAt, endedAt }) => !(Date.parse(endedAt) < Date.parse(startedAt)),
  { path: ['endedAt'], message: 'An activity cannot end before it starts.' },
);
export type ActivityUpload = z.output<typeof activityUpload>;

const scoredActivity = recording.extend({
  // Checked on the way in; checking them again in every reply would cost more than scoring does.
  title: z.string(),
  startedAt: instant,
  endedAt: instant,
  polyline: z.string(),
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

/** An activity with no trace of where it went. */
export const activityLine = activitySummary.omit({ thumbnail: true });
export type ActivityLine = z.output<typeof activityLine>;

export const shareChange = z.object({ before: share, after: share });
export type ShareChange = z.infer<typeof shareChange>;

export const activityEdit = z.object({ title: activityTitle, type: activityType }).partial();
export type ActivityEdit = z.output<typeof activityEdit>;

const activityWithShare = z.object({
  activity,
  share: shareChange,
  /** Null when the activity earns nothing. Absent from what release 1.0 cached. */
  reasons: pointReasons.nullish(),
});
export type ActivityWithShare = z.output<typeof activityWithShare>;

export const saveActivity = endpoint({
  method: 'POST',
  path: '/activities',
  access: 'member',
  summary:
    'Save and score an activity; a replay returns the stored one (409 id_taken, house_needed, too_many_activities; 410 activity_deleted)',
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

export const GPX_MEDIA_TYPE = 'application/gpx+xml';
export const gpxFileName = ({ type, startedAt, id }: ActivityLine) =>
  `${type}-${startedAt.slice(0, 10)}-${id.slice(-6)}.gpx`;

export const getActivityGpx = {
  method: 'GET',
  path: '/activities/:id/gpx',
  access: 'member',
  summary: "One own activity's route as GPX 1.1, without times",
  params: idParams,
} as const;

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
