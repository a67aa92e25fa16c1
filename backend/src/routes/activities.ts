import {
  deleteActivity,
  editActivity,
  getActivity,
  getActivityGpx,
  GPX_MEDIA_TYPE,
  gpxFileName,
  listActivities,
  saveActivity,
} from '@charity/rules/contract/activities';
import { getProgress } from '@charity/rules/contract/progress';
import { readActivity, readHistory } from '../services/activities/activities';
import { changeActivity, removeActivity } from '../services/activities/activityChanges';
import { saveUpload } from '../services/activities/activityUploads';
import { toGpx } from '../services/activities/gpx';
import { readProgress } from '../services/activities/progress';
import { DONE, rawRoute, route } from './route';

/** Holds the longest route that the contract allows, even if JSON has to escape all of it. */
const UPLOAD_LIMIT_BYTES = 1_100_000;

export const activityRoutes = [
  route(saveActivity, (ctx, { user, body }) => saveUpload(ctx, user.id, body), {
    bodyLimit: UPLOAD_LIMIT_BYTES,
  }),
  route(listActivities, (ctx, { user, query }) => readHistory(ctx, user.id, query.cursor)),
  route(getActivity, (ctx, { user, params }) => readActivity(ctx, user.id, params.id)),
  rawRoute(getActivityGpx, async (ctx, { user, params, reply }) => {
    const { activity } = await readActivity(ctx, user.id, params.id);
    return reply
      .type(`${GPX_MEDIA_TYPE}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${gpxFileName(activity)}"`)
      .send(toGpx(activity));
  }),
  route(editActivity, (ctx, { user, params, body }) => changeActivity(ctx, user.id, params.id, body)),
  route(deleteActivity, async (ctx, { user, params }) => {
    await removeActivity(ctx, user.id, params.id);
    return DONE;
  }),
  route(getProgress, (ctx, { user }) => readProgress(ctx, user.id)),
];
