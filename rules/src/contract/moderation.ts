import { z } from 'zod';
import { activityType } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, done, id, idParams, instant, publicUser, text } from './fields';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportReason = z.enum(['profile', 'harassment', 'cheating', 'other']);
export type ReportReason = z.infer<typeof reportReason>;

export const reportRunner = endpoint({
  method: 'POST',
  path: '/friends/:id/report',
  access: 'member',
  summary: 'Report a user to the operator, without telling them (429 too_many_reports)',
  params: idParams,
  body: z.object({
    reason: reportReason,
    note: text(0, MAX_REPORT_NOTE_LENGTH).default(''),
    /** The feed entry that it is about. */
    activityId: id.optional(),
  }),
  response: done,
});

const report = z.object({
  id,
  user: publicUser,
  isSuspended: z.boolean(),
  reporter: publicUser.pick({ id: true, displayName: true }),
  reason: reportReason,
  note: z.string(),
  activity: z.object({ type: activityType, startedAt: instant, distanceM: count }).nullable(),
  createdAt: instant,
});
export type Report = z.infer<typeof report>;

export const reportState = z.enum(['open', 'closed']);

export const listReports = endpoint({
  method: 'GET',
  path: '/admin/api/reports',
  access: 'operator',
  summary: "Members' reports, newest first, 50 a page",
  query: z.object({ state: reportState.default('open'), cursor: cursor.optional() }),
  response: z.object({ reports: z.array(report), nextCursor: cursor.nullable() }),
});

const act = { method: 'POST', access: 'operator', params: idParams, response: done } as const;

export const closeReport = endpoint({
  ...act,
  path: '/admin/api/reports/:id/close',
  summary: 'Mark a report as dealt with',
});

export const moderationDecision = z.object({ reason: text(1, 300) });
const decision = { ...act, body: moderationDecision } as const;

export const clearName = endpoint({
  ...decision,
  path: '/admin/api/users/:id/clear-name',
  summary: "Replace a member's display name and username with neutral ones",
});

export const clearPhoto = endpoint({
  ...decision,
  path: '/admin/api/users/:id/clear-photo',
  summary: "Remove a member's avatar",
});

export const clearTitle = endpoint({
  ...decision,
  path: '/admin/api/activities/:id/clear-title',
  summary: "Remove an activity's title",
});

export const suspendUser = endpoint({
  ...decision,
  path: '/admin/api/users/:id/suspend',
  summary: 'Hide an account from others and stop its changes; its member reads the reason (409 is_operator)',
});

export const reinstateUser = endpoint({
  ...decision,
  path: '/admin/api/users/:id/reinstate',
  summary: 'End a suspension',
});
