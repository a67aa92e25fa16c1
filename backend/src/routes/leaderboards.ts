import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { readLeaderboard } from '../services/social/leaderboards';
import { route } from './route';

export const leaderboardRoutes = [
  route(getLeaderboard, (ctx, { user, query }) => readLeaderboard(ctx, user.id, query)),
];
