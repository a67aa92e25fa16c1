import { getMyPoints, getScoringBasis } from '@charity/rules/contract/points';
import {
  getPointSettings,
  listFutureActivities,
  listUserActivities,
  restoreActivity,
  setPointConfig,
  voidActivity,
} from '@charity/rules/contract/pointsAdmin';
import { readFutureLines, readLinesForOperator } from '../services/activities/activities';
import { restorePoints, voidPoints } from '../services/activities/voidAndRestore';
import { changePointConfig, readPointSettings } from '../services/scoring/pointConfig';
import { readMyPoints, readScoringBasis } from '../services/scoring/points';
import { route } from './route';

export const pointRoutes = [
  route(getMyPoints, (ctx, { user, query }) => readMyPoints(ctx, user.id, query)),
  route(getScoringBasis, (ctx, { user }) => readScoringBasis(ctx, user.id)),
  route(getPointSettings, (ctx) => readPointSettings(ctx.db)),
  route(setPointConfig, (ctx, { user, body }) => changePointConfig(ctx, user, body)),
  route(listUserActivities, (ctx, { params, query }) => readLinesForOperator(ctx, params.id, query.cursor)),
  route(listFutureActivities, (ctx, { query }) => readFutureLines(ctx, query.cursor)),
  route(voidActivity, (ctx, { user, params, body }) =>
    voidPoints(ctx, { operator: user, ...params, ...body }),
  ),
  route(restoreActivity, (ctx, { user, params, body }) =>
    restorePoints(ctx, { operator: user, ...params, ...body }),
  ),
];
