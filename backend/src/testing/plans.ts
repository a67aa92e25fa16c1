import { recordPaidPeriod, reportEntitlement, type SupportPlanId } from '@charity/rules/contract/plans';
import { periodOfDays } from '@charity/rules/paidPeriods';
import type { TestMember, TestServer } from './server';

export const TEST_PRICES = {
  version: 0,
  currency: 'EUR',
  plans: {
    essentiel: { price: '3,50', paymentLink: '' },
    solidaire: { price: '€7', paymentLink: 'pay.example.org/solidaire?client_reference_id={reference}' },
  },
  linksOnPhones: false,
} as const;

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

/** Records a paid period of Solidaire, from its first day to its last. */
export function recordSolidaire(
  operator: Pick<TestMember, 'call'>,
  { id }: { id: string },
  firstDay: string,
  lastDay: string,
) {
  return operator.call(recordPaidPeriod, {
    params: { id },
    body: { plan: 'solidaire', ...periodOfDays(firstDay, lastDay) },
  });
}
