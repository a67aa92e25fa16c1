import { getOperatorDetails, legalPage, saveOperatorDetails } from '@charity/rules/contract/operatorDetails';
import { LANGUAGES } from '@charity/rules/format';
import { z } from 'zod';
import { writeLegalPage } from '../services/legal/legalPage';
import { changeOperatorDetails, readOperatorDetails } from '../services/legal/operatorDetails';
import { rawRoute, route } from './route';

export const legalRoutes = [
  route(getOperatorDetails, (ctx) => readOperatorDetails(ctx.db)),
  route(saveOperatorDetails, (ctx, { user, body }) => changeOperatorDetails(ctx, user, body)),
  ...legalPage.options.map((page) =>
    rawRoute(
      {
        method: 'GET',
        path: `/${page}`,
        access: 'public',
        summary: `The ${page} page as HTML, in the browser's language by default`,
        query: z.object({ lang: z.enum(LANGUAGES).optional() }),
      },
      async (ctx, { query, request, reply }) => {
        const language = query.lang ?? (request.headers['accept-language']?.startsWith('fr') ? 'fr' : 'en');
        return reply.type('text/html; charset=utf-8').send(await writeLegalPage(ctx.db, page, language));
      },
    ),
  ),
];
