import { ANYONE, OPERATOR, type RouteRow } from './row';

const TEXT = { en: 'Our words', fr: 'Nos mots' };

export const SERVER_ROWS: RouteRow[] = [
  ['GET /health', ANYONE],
  ['GET /features', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /privacy', ANYONE, () => ({ query: { lang: 'fr' } })],
  ['GET /terms', ANYONE],
  ['GET /admin/api/operator', OPERATOR],
  [
    'PUT /admin/api/operator',
    OPERATOR,
    () => ({
      body: {
        version: 0,
        name: 'A club',
        contact: 'club@example.org',
        texts: { privacy: TEXT, terms: TEXT },
      },
    }),
  ],
];
