import {
  acceptFriend,
  blockRunner,
  declineFriend,
  listFriends,
  removeFriend,
  requestFriend,
  searchRunners,
  unblockRunner,
} from '@charity/rules/contract/friends';
import { reportRunner } from '@charity/rules/contract/moderation';
import { block, readBlocked, unblock } from '../services/social/blocks';
import { acceptRequest, declineRequest, endFriendship, sendRequest } from '../services/social/friendships';
import { fileReport } from '../services/social/reports';
import { findRunners, readFriends } from '../services/social/runners';
import { DONE, route } from './route';

export const friendRoutes = [
  route(searchRunners, async (ctx, { user, query }) => ({
    runners: await findRunners(ctx, user.id, query.username),
  })),
  route(listFriends, async (ctx, { user }) => ({
    runners: await readFriends(ctx, user.id),
    blocked: await readBlocked(ctx, user.id),
  })),
  route(requestFriend, (ctx, { user, params }) => sendRequest(ctx, user.id, params.id)),
  route(acceptFriend, (ctx, { user, params }) => acceptRequest(ctx, user.id, params.id)),
  route(declineFriend, (ctx, { user, params }) => declineRequest(ctx, user.id, params.id)),
  route(removeFriend, (ctx, { user, params }) => endFriendship(ctx, user.id, params.id)),
  route(blockRunner, (ctx, { user, params }) => block(ctx, user.id, params.id)),
  route(unblockRunner, (ctx, { user, params }) => unblock(ctx, user.id, params.id)),
  route(reportRunner, async (ctx, { user, params, body }) => {
    await fileReport(ctx, user.id, params.id, body);
    return DONE;
  }),
];
