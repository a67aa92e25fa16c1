import { z } from 'zod';
import { activityType } from './activities';
import { endpoint } from './endpoint';
import { count, cursor, done, id, idParams, instant, publicUser } from './fields';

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

export const listCheers = endpoint({
  method: 'GET',
  path: '/activities/:id/cheers',
  access: 'member',
  summary: "Who cheered one's own activity, newest first",
  params: idParams,
  response: z.object({ users: z.array(publicUser) }),
});

const cheeredActivity = z.object({ id, distanceM: count, users: z.array(publicUser) });
export type CheeredActivity = z.infer<typeof cheeredActivity>;

export const getNews = endpoint({
  method: 'GET',
  path: '/me/news',
  access: 'member',
  summary: 'Unanswered friend requests, and cheers that are new or were first seen within a day',
  response: z.object({
    requestCount: count,
    newCheerCount: count,
    /** The latest cheers, by activity. */
    cheered: z.array(cheeredActivity),
    lastCheerAt: instant.nullable(),
  }),
});

export const markCheersSeen = endpoint({
  method: 'POST',
  path: '/me/news/seen',
  access: 'member',
  summary: 'Count the cheers given up to an instant as seen',
  body: z.object({ upTo: instant }),
  response: done,
});
