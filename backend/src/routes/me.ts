import { getMe, updateMe } from '@charity/rules/contract/me';
import { readMe } from '../services/accounts';
import { updateProfile } from '../services/profile';
import { route } from './route';

export const meRoutes = [
  route(getMe, (ctx, { user }) => readMe(ctx, user.id)),
  route(updateMe, (ctx, { user, body }) => updateProfile(ctx, user.id, body)),
];
