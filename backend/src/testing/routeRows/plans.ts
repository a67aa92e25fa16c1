import { MEMBERS, OPERATOR, withId, type RouteRow } from './row';

export const PLANS_ROWS: RouteRow[] = [
  ['GET /me/plan', MEMBERS],
  [
    'POST /me/plan/sandbox',
    MEMBERS,
    () => ({ body: { plan: 'solidaire', expiresAt: '2027-02-14T00:00:00Z' } }),
  ],
  ['POST /me/plan/cancel', MEMBERS],
  ['GET /admin/api/users/:id/plan-periods', OPERATOR, (c) => withId(c.owner)],
  ['POST /admin/api/users/:id/plan-periods', OPERATOR, (c) => withId(c.friend, c.period)],
  ['DELETE /admin/api/plan-periods/:id', OPERATOR, (c) => withId(c.period)],
];
