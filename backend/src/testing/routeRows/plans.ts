import { TEST_PRICES } from '../plans';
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
  ['GET /me/plan/payment', MEMBERS],
  ['GET /admin/api/plan-settings', OPERATOR],
  ['PUT /admin/api/plan-settings', OPERATOR, () => ({ body: TEST_PRICES })],
  ['GET /admin/api/plan-periods', OPERATOR],
  [
    'POST /admin/api/plan-periods/import-preview',
    OPERATOR,
    () => ({ body: { csv: 'member,plan,first day\nowner,Essentiel,02/01/2027', dateOrder: 'day_first' } }),
  ],
  [
    'POST /admin/api/plan-periods/import',
    OPERATOR,
    (c) => ({ body: { periods: [{ ...c.period, userId: c.friend.id }] } }),
  ],
];
