import { cheerActivity, getFeed, getNews, listCheers, markCheersSeen } from '@charity/rules/contract/feed';
import { cheer, readFeed } from '../services/social/feed';
import { markSeen, readCheerers, readNews } from '../services/social/news';
import { DONE, route } from './route';

export const feedRoutes = [
  route(getFeed, (ctx, { user, query }) => readFeed(ctx, user.id, query.cursor)),
  route(cheerActivity, (ctx, { user, params }) => cheer(ctx, user.id, params.id)),
  route(listCheers, async (ctx, { user, params }) => ({
    users: await readCheerers(ctx, user.id, params.id),
  })),
  route(getNews, (ctx, { user }) => readNews(ctx, user.id)),
  route(markCheersSeen, async (ctx, { user, body }) => {
    await markSeen(ctx, user.id, new Date(body.upTo));
    return DONE;
  }),
];
