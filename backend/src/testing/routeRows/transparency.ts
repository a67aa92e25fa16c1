import type { Community } from '../community';
import { ANYONE, OPERATOR, type RouteRow } from './row';

const proofOf = (month: Community['fund']['closed']) => ({
  sha256: month.draft.payments[0].proofs[0].sha256,
});

export const TRANSPARENCY_ROWS: RouteRow[] = [
  ['GET /transparency', ANYONE],
  ['GET /transparency/:month', ANYONE, (c) => ({ params: { month: c.fund.published.month } })],
  ['GET /transparency/statements', ANYONE],
  ['GET /transparency/statements/:sequence', ANYONE, () => ({ params: { sequence: 1 } })],
  ['GET /transparency/proofs/:sha256', ANYONE, (c) => ({ params: proofOf(c.fund.published) })],
  ['GET /transparency/proofs/:sha256', [404, 404, 404, 404], (c) => ({ params: proofOf(c.fund.closed) })],
  ['GET /transparency/donations.csv', ANYONE],
  ['GET /transparency/donations.json', ANYONE],
  ['POST /admin/api/proofs', OPERATOR, (c) => ({ file: c.photo })],
  ['GET /admin/api/proofs/:sha256', OPERATOR, (c) => ({ params: proofOf(c.fund.closed) })],
  [
    'POST /admin/api/proofs/:sha256/take-down',
    OPERATOR,
    (c) => ({ params: proofOf(c.fund.published), body: { note: 'It showed a name' } }),
  ],
];
