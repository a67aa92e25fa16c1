import { randomUUID } from 'node:crypto';
import { TEST_REVENUE, TEST_SETTINGS } from '../treasurer';
import { OPERATOR, type Input, type RouteRow } from './row';

const onMonth = (
  { month, version }: { month: string; version: number },
  body?: object,
  id?: string,
): Input => ({
  params: { month, ...(id && { id }) },
  body: { version, ...body },
});

const MONTH = '/admin/api/fund/months/:month';

export const FUND_ROWS: RouteRow[] = [
  ['GET /admin/api/fund/settings', OPERATOR],
  [
    'PUT /admin/api/fund/settings',
    OPERATOR,
    (c) => ({ body: { ...TEST_SETTINGS, version: c.fund.settings.version } }),
  ],
  ['GET /admin/api/fund/months', OPERATOR],
  [`GET ${MONTH}`, OPERATOR, (c) => ({ params: { month: c.fund.closed.month } })],
  [`GET ${MONTH}/preview`, OPERATOR, (c) => ({ params: { month: c.fund.closed.month } })],
  [`GET ${MONTH}/subscribers`, OPERATOR, (c) => ({ params: { month: c.fund.open.month } })],
  [`GET ${MONTH}/scorers`, OPERATOR, (c) => ({ params: { month: c.fund.open.month } })],
  [`PUT ${MONTH}/revenue`, OPERATOR, (c) => onMonth(c.fund.open, TEST_REVENUE)],
  [`POST ${MONTH}/close`, OPERATOR, (c) => onMonth(c.fund.open)],
  [`POST ${MONTH}/reopen`, OPERATOR, (c) => onMonth(c.fund.closed)],
  [
    `PUT ${MONTH}/payments/:id`,
    OPERATOR,
    ({ fund: { closed } }) =>
      onMonth(closed, { ...closed.draft.payments[0], reference: 'Second', proofs: [] }, randomUUID()),
  ],
  [
    `POST ${MONTH}/payments/:id/remove`,
    OPERATOR,
    ({ fund }) => onMonth(fund.closed, {}, fund.closed.draft.payments[0].id),
  ],
  [
    `PATCH ${MONTH}/notes`,
    OPERATOR,
    (c) =>
      onMonth(c.fund.revising, {
        showRevenue: true,
        reason: 'A slip',
        differenceReasons: { water: 'A fee' },
      }),
  ],
  [`POST ${MONTH}/publish`, OPERATOR, (c) => onMonth(c.fund.closed)],
  [`POST ${MONTH}/revision`, OPERATOR, (c) => onMonth(c.fund.published, { kind: 'correction' })],
  [`POST ${MONTH}/revision/discard`, OPERATOR, (c) => onMonth(c.fund.revising)],
];
