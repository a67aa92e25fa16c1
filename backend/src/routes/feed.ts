import { cheerActivity, getFeed } from '@charity/rules/contract/feed';
import { cheer, readFeed } from '../services/social/feed';
import { route } from './route';

export const feedRoutes = [
  route(getFeed, (ctx, { user, query }) => readFeed(ctx, user.id, query.cursor)),
  route(cheerActivity, (ctx, { user, params }) => cheer(ctx, user.id, params.id)),
];
