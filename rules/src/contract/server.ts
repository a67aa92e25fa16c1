import { z } from 'zod';
import { endpoint } from './endpoint';
import { done } from './fields';

export const getFeatures = endpoint({
  method: 'GET',
  path: '/features',
  access: 'public',
  summary: 'What this server has switched on',
  response: z.object({
    /** The app offers a simulated run. */
    localMode: z.boolean(),
    /** Sign-in codes are printed in the server's console instead of being mailed. */
    codesInConsole: z.boolean(),
    /** The database holds the sample community. */
    sampleData: z.boolean(),
    sandboxPurchases: z.boolean(),
    appleSignIn: z.boolean(),
    /** Who runs this service; null until they have said. */
    operatorName: z.string().nullish(),
  }),
});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Whether the server and its database answer (503 unavailable)',
  response: done,
});
