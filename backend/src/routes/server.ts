import { getFeatures, getHealth } from '@charity/rules/contract/server';
import { checkDatabase } from '../services/health';
import { readOperatorDetails } from '../services/legal/operatorDetails';
import { DONE, rawRoute, route } from './route';

export const serverRoutes = [
  route(getHealth, async (ctx) => {
    await checkDatabase(ctx);
    return DONE;
  }),
  route(getFeatures, async ({ db, settings }) => ({
    localMode: settings.localMode,
    codesInConsole: !settings.smtpUrl,
    sampleData: settings.sampleData,
    sandboxPurchases: settings.sandboxPurchases,
    appleSignIn: settings.apple !== undefined,
    operatorName: (await readOperatorDetails(db)).name || null,
  })),
  rawRoute(
    { method: 'GET', path: '/openapi.json', access: 'public', summary: 'This document' },
    (_ctx, { request }) => request.server.swagger(),
  ),
];
