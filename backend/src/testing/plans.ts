import { reportEntitlement, type SupportPlanId } from '@charity/rules/contract/plans';
import type { TestMember, TestServer } from './server';

export const inDays = (server: TestServer, days: number) =>
  new Date(server.clock.now().getTime() + days * 86_400_000).toISOString();

export function subscribe(
  server: TestServer,
  member: TestMember,
  plan: SupportPlanId = 'solidaire',
  days = 30,
) {
  return member.call(reportEntitlement, { body: { plan, expiresAt: inDays(server, days) } });
}
