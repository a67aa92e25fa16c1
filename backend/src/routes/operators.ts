import { findUsers, listAuditLog } from '@charity/rules/contract/operators';
import { searchAccounts } from '../services/accounts/accounts';
import { readAuditLog } from '../services/operators/audit';
import { route } from './route';

export const operatorRoutes = [
  route(findUsers, async (ctx, { query }) => ({ users: await searchAccounts(ctx, query.search) })),
  route(listAuditLog, (ctx, { query }) => readAuditLog(ctx, query.cursor)),
];
