import { getFeatures, getHealth } from '@charity/rules/contract/server';
import { checkDatabase } from '../services/health';
import { DONE, rawRoute, route } from './route';

export const serverRoutes = [
  route(getHealth, async (ctx) => {
    await checkDatabase(ctx);
    return DONE;
  }),
  route(getFeatures, ({ settings }) => ({
    localMode: settings.localMode,
    codesInConsole: !settings.smtpUrl,
    sampleData: settings.sampleData,
    sandboxPurchases: settings.sandboxPurchases,
    appleSignIn: settings.apple !== undefined,
  })),
  rawRoute(
    { method: 'GET', path: '/openapi.json', access: 'public', summary: 'This document' },
    (_ctx, { request }) => request.server.swagger(),
  ),
];
