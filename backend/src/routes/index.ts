import { activityRoutes } from './activities';
import { authRoutes } from './auth';
import { feedRoutes } from './feed';
import { friendRoutes } from './friends';
import { leaderboardRoutes } from './leaderboards';
import { fundRoutes } from './fund';
import { legalRoutes } from './legal';
import { meRoutes } from './me';
import { operatorRoutes } from './operators';
import { planRoutes } from './plans';
import { programRoutes } from './programs';
import { pointRoutes } from './points';
import { proofRoutes } from './proofs';
import type { Route } from './route';
import { serverRoutes } from './server';
import { transparencyRoutes } from './transparency';

export const routes: Route[] = [
  ...serverRoutes,
  ...legalRoutes,
  ...authRoutes,
  ...meRoutes,
  ...activityRoutes,
  ...pointRoutes,
  ...leaderboardRoutes,
  ...operatorRoutes,
  ...friendRoutes,
  ...feedRoutes,
  ...planRoutes,
  ...programRoutes,
  ...transparencyRoutes,
  ...fundRoutes,
  ...proofRoutes,
];
