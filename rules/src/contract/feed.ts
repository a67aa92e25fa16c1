import { z } from 'zod';
import { activityType } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, id, idParams, instant, publicUser } from './fields';

const cheers = z.object({ cheerCount: count, cheered: z.boolean() });

/** No route and no title: either could tell where someone lives. */
const feedItem = cheers.extend({
  id,
  user: publicUser,
  type: activityType,
  startedAt: instant,
  distanceM: count,
  movingSeconds: count,
});
export type FeedItem = z.infer<typeof feedItem>;

export const getFeed = endpoint({
  method: 'GET',
  path: '/feed',
  access: 'member',
  summary: "Friends' activities, newest first, 20 a page",
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({ items: z.array(feedItem), nextCursor: cursor.nullable() }),
});

export const cheerActivity = endpoint({
  method: 'POST',
  path: '/activities/:id/cheer',
  access: 'member',
  summary: "Cheer a friend's activity; a second cheer does nothing",
  params: idParams,
  response: cheers,
});
