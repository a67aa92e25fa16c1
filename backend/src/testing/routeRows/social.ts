import { MEMBERS, OWNER, withId, type RouteRow } from './row';

export const SOCIAL_ROWS: RouteRow[] = [
  ['GET /leaderboards', MEMBERS, () => ({ query: { scope: 'community', month: '2027-01' } })],
  ['GET /friends', MEMBERS],
  ['GET /friends/search', MEMBERS, () => ({ query: { username: 'own' } })],
  ['POST /friends/:id/request', MEMBERS, (c) => withId(c.asker)],
  ['POST /friends/:id/accept', OWNER, (c) => withId(c.asker)],
  ['POST /friends/:id/decline', MEMBERS, (c) => withId(c.asker)],
  ['DELETE /friends/:id', MEMBERS, (c) => withId(c.friend)],
  ['POST /friends/:id/block', MEMBERS, (c) => withId(c.asker)],
  ['DELETE /friends/:id/block', MEMBERS, (c) => withId(c.asker)],
  [
    'POST /friends/:id/report',
    MEMBERS,
    (c) => withId(c.friend, { reason: 'cheating', note: 'A ride', activityId: c.friendsRun.id }),
  ],
  ['GET /feed', MEMBERS],
  ['GET /me/news', MEMBERS],
  ['POST /me/news/seen', MEMBERS, () => ({ body: { upTo: '2027-01-15T12:00:00Z' } })],
  ['GET /activities/:id/cheers', OWNER, (c) => withId(c.run)],
  ['POST /activities/:id/cheer', OWNER, (c) => withId(c.friendsRun)],
];
