import {
  clearName,
  clearPhoto,
  clearTitle,
  closeReport,
  listReports,
  reinstateUser,
  suspendUser,
} from '@charity/rules/contract/moderation';
import { findUsers, listAuditLog } from '@charity/rules/contract/operators';
import { searchAccounts } from '../services/operators/accountSearch';
import { readAuditLog } from '../services/operators/audit';
import { reinstate, removePhoto, removeTitle, resetNames, suspend } from '../services/operators/moderation';
import { markReportClosed, readReports } from '../services/social/reports';
import { DONE, route } from './route';

const DECISIONS = [
  [clearName, resetNames],
  [clearPhoto, removePhoto],
  [clearTitle, removeTitle],
  [suspendUser, suspend],
  [reinstateUser, reinstate],
] as const;

export const operatorRoutes = [
  route(findUsers, async (ctx, { query }) => ({ users: await searchAccounts(ctx, query.search) })),
  route(listAuditLog, (ctx, { query }) => readAuditLog(ctx, query.cursor)),
  route(listReports, (ctx, { query }) => readReports(ctx, query)),
  route(closeReport, async (ctx, { user, params }) => {
    await markReportClosed(ctx, user, params.id);
    return DONE;
  }),
  ...DECISIONS.map(([target, act]) =>
    route(target, async (ctx, { user, params, body }) => {
      await act(ctx, { operator: user, id: params.id, reason: body.reason });
      return DONE;
    }),
  ),
];
