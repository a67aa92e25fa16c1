import { ANYONE, type RouteRow } from './row';

export const SERVER_ROWS: RouteRow[] = [
  ['GET /health', ANYONE],
  ['GET /features', ANYONE],
  ['GET /openapi.json', ANYONE],
];
