import { z } from 'zod';
import { withoutInvisibles } from '../invisibles';
import { endpoint } from './endpoint';
import { idParams, publicUser } from './fields';

/** Friends and unanswered sent requests, together. */
export const MAX_FRIENDS = 1000;
export const MAX_BLOCKS = 1000;

/** How another runner stands to the caller. A declined request still reads "sent" to its sender. */
const relation = z.enum(['none', 'sent', 'received', 'friend']);
export type Relation = z.infer<typeof relation>;

const runner = z.object({ user: publicUser, relation });
export type Runner = z.infer<typeof runner>;

/** As people type or paste a username: " @Amina " finds amina, and "Inès K" ines_k. */
export const usernameSearch = z
  .string()
  .max(100)
  .overwrite((typed) =>
    withoutInvisibles(typed)
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .trim()
      .replace(/^@\s*/, '')
      .replace(/\s+/g, '_')
      .toLowerCase(),
  );

export const searchRunners = endpoint({
  method: 'GET',
  path: '/friends/search',
  access: 'member',
  summary: 'The first 20 other runners whose username starts with the text',
  query: z.object({ username: usernameSearch }),
  response: z.object({ runners: z.array(runner) }),
});

export const listFriends = endpoint({
  method: 'GET',
  path: '/friends',
  access: 'member',
  summary: 'Friends, sent requests and the 200 newest received ones, by username; and those blocked',
  response: z.object({ runners: z.array(runner), blocked: z.array(publicUser) }),
});

const change = { access: 'member', params: idParams, response: z.object({ relation }) } as const;

export const requestFriend = endpoint({
  ...change,
  method: 'POST',
  path: '/friends/:id/request',
  summary: 'Ask a user to be friends; crossed requests make a friendship (409 too_many_friends)',
});

export const acceptFriend = endpoint({
  ...change,
  method: 'POST',
  path: '/friends/:id/accept',
  summary: "Accept a user's request (404 request_not_found; 409 too_many_friends)",
});

export const declineFriend = endpoint({
  ...change,
  method: 'POST',
  path: '/friends/:id/decline',
  summary: "Decline a user's request, without telling them",
});

export const removeFriend = endpoint({
  ...change,
  method: 'DELETE',
  path: '/friends/:id',
  summary: 'End a friendship or withdraw a request; repeating it is harmless',
});

export const blockRunner = endpoint({
  ...change,
  method: 'POST',
  path: '/friends/:id/block',
  summary: 'End all contact with a user, both ways, without telling them (409 too_many_blocks)',
});

export const unblockRunner = endpoint({
  ...change,
  method: 'DELETE',
  path: '/friends/:id/block',
  summary: 'Lift a block; a friendship does not come back',
});
