import {
  deleteActivity,
  editActivity,
  getActivity,
  listActivities,
  saveActivity,
} from '@charity/rules/contract/activities';
import { readActivity, readHistory } from '../services/activities/activities';
import { changeActivity, removeActivity } from '../services/activities/activityChanges';
import { saveUpload } from '../services/activities/activityUploads';
import { DONE, route } from './route';

/** Holds the longest route that the contract allows, even if JSON has to escape all of it. */
const UPLOAD_LIMIT_BYTES = 1_100_000;

export const activityRoutes = [
  route(saveActivity, (ctx, { user, body }) => saveUpload(ctx, user.id, body), {
    bodyLimit: UPLOAD_LIMIT_BYTES,
  }),
  route(listActivities, (ctx, { user, query }) => readHistory(ctx, user.id, query.cursor)),
  route(getActivity, (ctx, { user, params }) => readActivity(ctx.db, user.id, params.id)),
  route(editActivity, (ctx, { user, params, body }) => changeActivity(ctx, user.id, params.id, body)),
  route(deleteActivity, async (ctx, { user, params }) => {
    await removeActivity(ctx, user.id, params.id);
    return DONE;
  }),
];
