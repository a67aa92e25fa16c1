import {
  editProgram,
  enrollInProgram,
  getProgram,
  listEditablePrograms,
  listPrograms,
} from '@charity/rules/contract/programs';
import { enroll, readProgram, readProgramList } from '../services/programs/enrollments';
import { readEditablePrograms, saveProgram } from '../services/programs/programContent';
import { route } from './route';

/** 210 sessions, each with its longest notes in two languages. */
const PROGRAM_BODY_LIMIT_BYTES = 1024 * 1024;

export const programRoutes = [
  route(listPrograms, async (ctx, { user }) => ({ programs: await readProgramList(ctx, user.id) })),
  route(getProgram, (ctx, { user, params }) => readProgram(ctx, user.id, params.id)),
  route(enrollInProgram, (ctx, { user, params }) => enroll(ctx, user.id, params.id)),
  route(listEditablePrograms, async (ctx) => ({ programs: await readEditablePrograms(ctx) })),
  route(editProgram, (ctx, { user, params, body }) => saveProgram(ctx, user, params.id, body), {
    bodyLimit: PROGRAM_BODY_LIMIT_BYTES,
  }),
];
