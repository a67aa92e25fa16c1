import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { uploadOf } from '@charity/rules/testing/uploads';
import { MEMBERS, OPERATOR, OWNER, withId, type RouteRow } from './row';

export const ACTIVITIES_ROWS: RouteRow[] = [
  [
    'POST /activities',
    MEMBERS,
    (c) => ({ body: uploadOf({ startedAt: '2027-01-15T08:00:00Z', sessionId: c.program.sessions[1].id }) }),
  ],
  [
    'POST /activities',
    [401, 409, 200, 409],
    (c) => ({ body: uploadOf({ id: c.run.id, startedAt: c.run.startedAt }) }),
  ],
  ['GET /activities', MEMBERS],
  ['GET /activities/:id', OWNER, (c) => withId(c.run)],
  ['GET /activities/:id/gpx', OWNER, (c) => withId(c.run)],
  ['PATCH /activities/:id', OWNER, (c) => withId(c.run, { title: 'Mine', type: 'walk' })],
  ['DELETE /activities/:id', OWNER, (c) => withId(c.run)],
  ['GET /me/points', MEMBERS, () => ({ query: { month: '2027-01' } })],
  ['GET /me/scoring-basis', MEMBERS],
  ['GET /me/progress', MEMBERS],
  ['GET /admin/api/future-activities', OPERATOR],
  ['GET /admin/api/users/:id/activities', OPERATOR, (c) => withId(c.owner)],
  ['POST /admin/api/activities/:id/void', OPERATOR, (c) => withId(c.run, { reason: 'A ride' })],
  [
    'POST /admin/api/activities/:id/restore',
    OPERATOR,
    (c) => withId(c.voided, { reason: 'A run after all' }),
  ],
  ['GET /admin/api/point-config', OPERATOR],
  ['PUT /admin/api/point-config', OPERATOR, () => ({ body: { ...DEFAULT_POINT_CONFIG, version: 1 } })],
];
