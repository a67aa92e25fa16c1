import { z } from 'zod';
import { pointConfig } from '../scoring/config';
import { activityLine, type ZeroReason } from './activities';
import { endpoint } from './endpoint';
import { cursor, id, idParams, instant, text, versioned } from './fields';

const pointSettings = versioned.extend({
  config: pointConfig,
  /** Newest first. Before the oldest, the defaults stood. */
  history: z.array(z.object({ effectiveAt: instant, config: pointConfig })),
});
export type PointSettings = z.infer<typeof pointSettings>;

export const getPointSettings = endpoint({
  method: 'GET',
  path: '/admin/api/point-config',
  access: 'operator',
  summary: 'The point parameters, and each change to them',
  response: pointSettings,
});

export const setPointConfig = endpoint({
  method: 'PUT',
  path: '/admin/api/point-config',
  access: 'operator',
  summary: 'Set the point parameters for activities that start from now on',
  body: versioned.extend(pointConfig.shape),
  response: pointSettings,
});

export const listUserActivities = endpoint({
  method: 'GET',
  path: '/admin/api/users/:id/activities',
  access: 'operator',
  summary: "A user's activities without their routes, newest first, 50 a page",
  params: idParams,
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({ activities: z.array(activityLine), nextCursor: cursor.nullable() }),
});

export const listFutureActivities = endpoint({
  method: 'GET',
  path: '/admin/api/future-activities',
  access: 'operator',
  summary:
    "Everyone's activities that earn nothing because they arrived dated in the future, newest first, 50 a page",
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({
    activities: z.array(activityLine.extend({ userId: id, username: z.string() })),
    nextCursor: cursor.nullable(),
  }),
});

export const voidDecision = z.object({ reason: text(1, 300) });

export const voidActivity = endpoint({
  method: 'POST',
  path: '/admin/api/activities/:id/void',
  access: 'operator',
  summary: "Take away an activity's points; its runner is shown the reason",
  params: idParams,
  body: voidDecision,
  response: activityLine,
});

/** The others follow from the rules alone, so they cannot be a mistake. */
export const isRestorable = (reason: ZeroReason | null) =>
  reason === 'voided' || reason === 'future' || reason === 'too_fast' || reason === 'inconsistent';

export const restoreActivity = endpoint({
  method: 'POST',
  path: '/admin/api/activities/:id/restore',
  access: 'operator',
  summary:
    'Give back points lost as voided, future, too_fast or inconsistent (409 not_restorable); the reason is logged',
  params: idParams,
  body: voidDecision,
  response: activityLine,
});
