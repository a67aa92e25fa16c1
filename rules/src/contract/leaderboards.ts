import { z } from 'zod';
import { endpoint } from './endpoint';
import { count, cursor, houseId, month, publicUser, share } from './fields';

export const boardScope = z.enum(['community', 'house', 'houses']);
export type BoardScope = z.infer<typeof boardScope>;

export const houseTotal = z.object({ houseId, points: count, share });
export type HouseTotal = z.infer<typeof houseTotal>;

/** Ties share a rank. With no points it is the place after the last, which the app does not show. */
export const boardRow = z.object({ rank: z.int().min(1), points: count, user: publicUser });
export type BoardRow = z.infer<typeof boardRow>;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/leaderboards',
  access: 'member',
  summary: "A month's board (this month by default): runners, 50 a page, or the four Houses",
  query: z.object({
    scope: boardScope.default('community'),
    month: z.union([month, z.literal('')]).optional(),
    cursor: cursor.optional(),
  }),
  response: z.object({
    month,
    /** Always all four, in the order orphan, water, nature, sick. */
    houses: z.array(houseTotal),
    /** Empty for the "houses" scope. */
    rows: z.array(boardRow),
    /** The caller's own row, even at 0 points; null for the "houses" scope and on later pages. */
    own: boardRow.nullable(),
    nextCursor: cursor.nullable(),
  }),
});
