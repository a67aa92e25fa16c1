import { authRoutes } from './auth';
import { meRoutes } from './me';
import { operatorRoutes } from './operators';
import type { Route } from './route';
import { serverRoutes } from './server';

export const routes: Route[] = [
  // One line for each resource.
  ...serverRoutes,
  ...authRoutes,
  ...meRoutes,
  ...operatorRoutes,
];
