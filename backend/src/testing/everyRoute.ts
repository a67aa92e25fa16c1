import { requestFor } from '@charity/rules/contract/endpoint';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { uploadOf } from '@charity/rules/testing/uploads';
import type { InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Community } from './community';
import { TEST_REVENUE, TEST_SETTINGS } from './treasurer';

export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as multipart. */
  file?: Buffer;
}

/** The statuses for a stranger, another member, the owner and an operator. */
type Statuses = [number, number, number, number];
const ANYONE: Statuses = [200, 200, 200, 200];
const MEMBERS: Statuses = [401, 200, 200, 200];
const OWNER: Statuses = [401, 404, 200, 404];
const SOLIDAIRE: Statuses = [401, 403, 200, 403];
const OPERATOR: Statuses = [401, 403, 403, 200];

const withId = ({ id }: { id: string }, body?: object): Input => ({ params: { id }, body });
const onMonth = (
  { month, version }: { month: string; version: number },
  body?: object,
  id?: string,
): Input => ({
  params: { month, ...(id && { id }) },
  body: { version, ...body },
});
const proofOf = (month: Community['fund']['closed']) => ({
  sha256: month.draft.payments[0].proofs[0].sha256,
});

const MONTH = '/admin/api/fund/months/:month';

/** Who may call each route, and a request that is valid for them. It is written apart from the contracts on purpose. */
export const EVERY_ROUTE: [route: string, statuses: Statuses, input?: (community: Community) => Input][] = [
  ['GET /health', ANYONE],
  ['GET /features', ANYONE],
  ['GET /openapi.json', ANYONE],

  ['POST /auth/otp/request', ANYONE, () => ({ body: { email: 'new@example.com' } })],
  ['POST /auth/otp/verify', ANYONE, (c) => ({ body: { email: c.owner.email, code: c.code } })],
  [
    'POST /auth/apple',
    [401, 401, 401, 401],
    () => ({ body: { identityToken: 'a.b.c', nonce: 'n', name: 'Ana' } }),
  ],
  ['POST /auth/sign-out', MEMBERS],

  ['GET /me', MEMBERS],
  ['PATCH /me', MEMBERS, () => ({ body: { displayName: 'Ana', username: 'ana' } })],
  ['DELETE /me', MEMBERS],
  ['PUT /me/avatar', MEMBERS, (c) => ({ body: { imageBase64: c.photo.toString('base64') } })],
  ['GET /avatars/:id', ANYONE, (c) => withId({ id: c.avatarUrl.replace('/avatars/', '') })],

  [
    'POST /activities',
    MEMBERS,
    (c) => ({ body: uploadOf({ startedAt: '2027-01-15T08:00:00Z', sessionId: c.program.sessions[1].id }) }),
  ],
  [
    'POST /activities',
    [401, 409, 200, 409],
    (c) => ({ body: uploadOf({ id: c.run.id, startedAt: c.run.startedAt }) }),
  ],
  ['GET /activities', MEMBERS],
  ['GET /activities/:id', OWNER, (c) => withId(c.run)],
  ['PATCH /activities/:id', OWNER, (c) => withId(c.run, { title: 'Mine', type: 'walk' })],
  ['DELETE /activities/:id', OWNER, (c) => withId(c.run)],
  ['GET /me/points', MEMBERS, () => ({ query: { month: '2027-01' } })],
  ['GET /me/scoring-basis', MEMBERS],
  ['GET /leaderboards', MEMBERS, () => ({ query: { scope: 'community', month: '2027-01' } })],

  ['GET /friends', MEMBERS],
  ['GET /friends/search', MEMBERS, () => ({ query: { username: 'own' } })],
  ['POST /friends/:id/request', MEMBERS, (c) => withId(c.asker)],
  ['POST /friends/:id/accept', OWNER, (c) => withId(c.asker)],
  ['POST /friends/:id/decline', MEMBERS, (c) => withId(c.asker)],
  ['DELETE /friends/:id', MEMBERS, (c) => withId(c.friend)],
  ['GET /feed', MEMBERS],
  ['POST /activities/:id/cheer', OWNER, (c) => withId(c.friendsRun)],

  ['GET /me/plan', MEMBERS],
  [
    'POST /me/plan/sandbox',
    MEMBERS,
    () => ({ body: { plan: 'solidaire', expiresAt: '2027-02-14T00:00:00Z' } }),
  ],
  ['POST /me/plan/cancel', MEMBERS],
  ['GET /programs', MEMBERS],
  ['GET /programs/:id', SOLIDAIRE, (c) => withId(c.program)],
  ['POST /programs/:id/enroll', SOLIDAIRE, (c) => withId(c.program)],

  ['GET /transparency', ANYONE],
  ['GET /transparency/:month', ANYONE, (c) => ({ params: { month: c.fund.published.month } })],
  ['GET /transparency/statements', ANYONE],
  ['GET /transparency/statements/:sequence', ANYONE, () => ({ params: { sequence: 1 } })],
  ['GET /transparency/proofs/:sha256', ANYONE, (c) => ({ params: proofOf(c.fund.published) })],
  ['GET /transparency/proofs/:sha256', [404, 404, 404, 404], (c) => ({ params: proofOf(c.fund.closed) })],
  ['GET /transparency/donations.csv', ANYONE],
  ['GET /transparency/donations.json', ANYONE],

  ['GET /admin/api/audit-log', OPERATOR],
  ['GET /admin/api/users', OPERATOR, () => ({ query: { search: 'owner' } })],
  ['GET /admin/api/users/:id/activities', OPERATOR, (c) => withId(c.owner)],
  ['POST /admin/api/activities/:id/void', OPERATOR, (c) => withId(c.run, { reason: 'A ride' })],
  [
    'POST /admin/api/activities/:id/restore',
    OPERATOR,
    (c) => withId(c.voided, { reason: 'A run after all' }),
  ],
  ['GET /admin/api/point-config', OPERATOR],
  ['PUT /admin/api/point-config', OPERATOR, () => ({ body: { ...DEFAULT_POINT_CONFIG, version: 1 } })],
  ['GET /admin/api/users/:id/plan-periods', OPERATOR, (c) => withId(c.owner)],
  ['POST /admin/api/users/:id/plan-periods', OPERATOR, (c) => withId(c.friend, c.period)],
  ['DELETE /admin/api/plan-periods/:id', OPERATOR, (c) => withId(c.period)],
  ['GET /admin/api/programs', OPERATOR],
  [
    'PUT /admin/api/programs/:id',
    OPERATOR,
    (c) => withId(c.program, { ...c.program, sessions: c.program.sessions.slice(0, 2) }),
  ],

  ['GET /admin/api/fund/settings', OPERATOR],
  [
    'PUT /admin/api/fund/settings',
    OPERATOR,
    (c) => ({ body: { ...TEST_SETTINGS, version: c.fund.settings.version } }),
  ],
  ['GET /admin/api/fund/months', OPERATOR],
  [`GET ${MONTH}`, OPERATOR, (c) => ({ params: { month: c.fund.closed.month } })],
  [`GET ${MONTH}/preview`, OPERATOR, (c) => ({ params: { month: c.fund.closed.month } })],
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
  ['POST /admin/api/proofs', OPERATOR, (c) => ({ file: c.photo })],
  ['GET /admin/api/proofs/:sha256', OPERATOR, (c) => ({ params: proofOf(c.fund.closed) })],
  [
    'POST /admin/api/proofs/:sha256/take-down',
    OPERATOR,
    (c) => ({ params: proofOf(c.fund.published), body: { note: 'It showed a name' } }),
  ],
];

export function requestOf(route: string, { file, ...input }: Input = {}): InjectOptions {
  const [verb, path] = route.split(' ');
  const { method, url, json } = requestFor({ method: verb, path }, input);
  if (!file) return { method, url, payload: json, headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'receipt.png');
  return { method, url, payload: form };
}
