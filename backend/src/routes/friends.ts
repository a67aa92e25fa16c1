import {
  acceptFriend,
  declineFriend,
  listFriends,
  removeFriend,
  requestFriend,
  searchRunners,
} from '@charity/rules/contract/friends';
import { acceptRequest, declineRequest, endFriendship, sendRequest } from '../services/social/friendships';
import { findRunners, readFriends } from '../services/operators/runners';
import { route } from './route';

export const friendRoutes = [
  route(searchRunners, async (ctx, { user, query }) => ({
    runners: await findRunners(ctx, user.id, query.username),
  })),
  route(listFriends, async (ctx, { user }) => ({ runners: await readFriends(ctx, user.id) })),
  route(requestFriend, (ctx, { user, params }) => sendRequest(ctx, user.id, params.id)),
  route(acceptFriend, (ctx, { user, params }) => acceptRequest(ctx, user.id, params.id)),
  route(declineFriend, (ctx, { user, params }) => declineRequest(ctx, user.id, params.id)),
  route(removeFriend, (ctx, { user, params }) => endFriendship(ctx, user.id, params.id)),
];
