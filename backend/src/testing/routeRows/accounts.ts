import { ANYONE, MEMBERS, OPERATOR, withId, type RouteRow } from './row';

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
  ['GET /avatars/:id', ANYONE, (c) => withId({ id: c.avatarUrl.replace('/avatars/', '') })],
  ['GET /admin/api/audit-log', OPERATOR],
  ['GET /admin/api/users', OPERATOR, () => ({ query: { search: 'owner' } })],
];
