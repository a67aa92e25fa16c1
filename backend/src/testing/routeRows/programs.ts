import { MEMBERS, OPERATOR, SOLIDAIRE, withId, type RouteRow } from './row';

export const PROGRAMS_ROWS: RouteRow[] = [
  ['GET /programs', MEMBERS],
  ['GET /programs/:id', SOLIDAIRE, (c) => withId(c.program)],
  ['POST /programs/:id/enroll', SOLIDAIRE, (c) => withId(c.program)],
  ['POST /programs/:id/restart', SOLIDAIRE, (c) => withId(c.program)],
  [
    'PUT /programs/:id/sessions/:sessionId',
    SOLIDAIRE,
    (c) => ({ params: { id: c.program.id, sessionId: c.program.sessions[0]?.id }, body: { done: true } }),
  ],
  ['DELETE /programs/:id/enroll', SOLIDAIRE, (c) => withId(c.program)],
  ['GET /admin/api/programs', OPERATOR],
  [
    'PUT /admin/api/programs/:id',
    OPERATOR,
    (c) => withId(c.program, { ...c.program, sessions: c.program.sessions.slice(0, 2) }),
  ],
];
