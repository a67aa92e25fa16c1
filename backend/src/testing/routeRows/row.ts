import type { Community } from '../community';

export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as multipart. */
  file?: Buffer;
}

/** The statuses for a stranger, another member, the owner and an operator. */
type Statuses = [number, number, number, number];
export const ANYONE: Statuses = [200, 200, 200, 200];
export const MEMBERS: Statuses = [401, 200, 200, 200];
export const OWNER: Statuses = [401, 404, 200, 404];
export const SOLIDAIRE: Statuses = [401, 403, 200, 403];
export const OPERATOR: Statuses = [401, 403, 403, 200];

export const withId = ({ id }: { id: string }, body?: object): Input => ({ params: { id }, body });

export type RouteRow = [route: string, statuses: Statuses, input?: (community: Community) => Input];
