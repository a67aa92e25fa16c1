import { ANYONE, MEMBERS, OPERATOR, withId, type RouteRow } from './row';

const DECISION = { reason: 'Against the terms' };

export const ACCOUNTS_ROWS: RouteRow[] = [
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
  ['DELETE /me/avatar', MEMBERS],
  ['GET /me/export', MEMBERS],
  ['GET /avatars/:id', ANYONE, (c) => withId({ id: c.avatarUrl.replace('/avatars/', '') })],
  ['GET /admin/api/audit-log', OPERATOR],
  ['GET /admin/api/users', OPERATOR, () => ({ query: { search: 'owner' } })],
  ['GET /admin/api/reports', OPERATOR],
  ['POST /admin/api/reports/:id/close', OPERATOR, (c) => withId(c.report)],
  ['POST /admin/api/users/:id/clear-name', OPERATOR, (c) => withId(c.owner, DECISION)],
  ['POST /admin/api/users/:id/clear-photo', OPERATOR, (c) => withId(c.owner, DECISION)],
  ['POST /admin/api/activities/:id/clear-title', OPERATOR, (c) => withId(c.run, DECISION)],
  ['POST /admin/api/users/:id/suspend', OPERATOR, (c) => withId(c.owner, DECISION)],
  ['POST /admin/api/users/:id/reinstate', OPERATOR, (c) => withId(c.owner, DECISION)],
];
