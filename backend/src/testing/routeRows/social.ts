import { MEMBERS, OWNER, withId, type RouteRow } from './row';

export const SOCIAL_ROWS: RouteRow[] = [
  ['GET /leaderboards', MEMBERS, () => ({ query: { scope: 'community', month: '2027-01' } })],
  ['GET /friends', MEMBERS],
  ['GET /friends/search', MEMBERS, () => ({ query: { username: 'own' } })],
  ['POST /friends/:id/request', MEMBERS, (c) => withId(c.asker)],
  ['POST /friends/:id/accept', OWNER, (c) => withId(c.asker)],
  ['POST /friends/:id/decline', MEMBERS, (c) => withId(c.asker)],
  ['DELETE /friends/:id', MEMBERS, (c) => withId(c.friend)],
  ['GET /feed', MEMBERS],
  ['POST /activities/:id/cheer', OWNER, (c) => withId(c.friendsRun)],
];
