import {
  editProgram,
  enrollInProgram,
  getProgram,
  leaveProgram,
  listEditablePrograms,
  listPrograms,
  markSession,
  restartProgram,
} from '@charity/rules/contract/programs';
import {
  enroll,
  leave,
  readProgram,
  readProgramList,
  restart,
  setSessionDone,
} from '../services/programs/enrollments';
import { readEditablePrograms, saveProgram } from '../services/programs/programContent';
import { route } from './route';

/** 210 sessions, each with its longest notes in two languages. */
const PROGRAM_BODY_LIMIT_BYTES = 1024 * 1024;

export const programRoutes = [
  route(listPrograms, async (ctx, { user }) => ({ programs: await readProgramList(ctx, user.id) })),
  route(getProgram, (ctx, { user, params }) => readProgram(ctx, user.id, params.id)),
  route(enrollInProgram, (ctx, { user, params }) => enroll(ctx, user.id, params.id)),
  route(restartProgram, (ctx, { user, params }) => restart(ctx, user.id, params.id)),
  route(leaveProgram, (ctx, { user, params }) => leave(ctx, user.id, params.id)),
  route(markSession, (ctx, { user, params: { id, sessionId }, body: { done } }) =>
    setSessionDone(ctx, user.id, { programId: id, sessionId, done }),
  ),
  route(listEditablePrograms, async (ctx) => ({ programs: await readEditablePrograms(ctx) })),
  route(editProgram, (ctx, { user, params, body }) => saveProgram(ctx, user, params.id, body), {
    bodyLimit: PROGRAM_BODY_LIMIT_BYTES,
  }),
];
