import { authRoutes } from './auth';
import { friendRoutes } from './friends';
import { meRoutes } from './me';
import { operatorRoutes } from './operators';
import { planRoutes } from './plans';
import { programRoutes } from './programs';
import type { Route } from './route';
import { serverRoutes } from './server';

export const routes: Route[] = [
  // One line for each resource.
  ...serverRoutes,
  ...authRoutes,
  ...meRoutes,
  ...operatorRoutes,
  ...friendRoutes,
  ...planRoutes,
  ...programRoutes,
];
