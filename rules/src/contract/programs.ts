import { z } from 'zod';
import { endpoint } from './endpoint';
import { count, instant, text } from './fields';

export const MAX_PROGRAM_WEEKS = 30;

export const slug = z.string().regex(/^[\w-]{1,64}$/);
const programParams = z.object({ id: slug });
const translated = (minLength: number, maxLength: number) =>
  z.object({ en: text(minLength, maxLength), fr: text(minLength, maxLength) });
export type Translated = z.infer<ReturnType<typeof translated>>;

export const programLevel = z.enum(['beginner', '5k', '10k', 'half', 'marathon', 'ramadan']);
export type ProgramLevel = z.infer<typeof programLevel>;

export const sessionKind = z.enum(['easy', 'interval', 'long', 'rest']);
export type SessionKind = z.infer<typeof sessionKind>;

/** Each repeat is an effort and then its recovery. */
export const intervals = z.object({
  repeats: z.int().min(1).max(40),
  workSeconds: z.int().min(10).max(3600),
  recoverySeconds: z.int().min(10).max(1800),
});
export type Intervals = z.infer<typeof intervals>;

const sessionContent = z.object({
  week: z.int().min(1).max(MAX_PROGRAM_WEEKS),
  /** The day of the program's week, from 1 to 7; the runner picks the weekday that it starts on. */
  day: z.int().min(1).max(7),
  kind: sessionKind,
  /** The run that the program leads up to. Not a kind of its own, which release 1.0 of the app could not name. */
  isGoal: z.boolean().optional(),
  targetDistanceM: z.int().min(100).max(100_000).nullable(),
  /** The whole session, warm-up included. */
  targetSeconds: z.int().min(60).max(21_600).nullable(),
  intervals: intervals.nullable(),
  notes: translated(0, 500),
});
export type SessionContent = z.infer<typeof sessionContent>;

const trainingSession = sessionContent.extend({ id: slug, programId: slug });
export type TrainingSession = z.infer<typeof trainingSession>;

const sessionEdit = sessionContent
  // Progress hangs on the id, so a session keeps its own when edited or moved. A new one has none.
  .extend({ id: slug.optional() })
  .refine((session) => (session.kind === 'rest') === !(session.targetDistanceM ?? session.targetSeconds), {
    path: ['targetSeconds'],
    message: 'Give a session a target distance or duration, and a rest day neither.',
  })
  .refine(
    ({ intervals, targetSeconds }) =>
      !intervals ||
      intervals.repeats * (intervals.workSeconds + intervals.recoverySeconds) <= (targetSeconds ?? Infinity),
    { path: ['intervals'], message: 'The intervals last longer than the session.' },
  );

export const programEdit = z
  .object({
    /** The version that was read; a save over a newer one is refused. */
    version: count,
    title: translated(1, 60),
    level: programLevel,
    description: translated(1, 1500),
    sessions: z
      .array(sessionEdit)
      .min(1, 'Add at least one session.')
      .max(MAX_PROGRAM_WEEKS * 7),
  })
  .superRefine(({ sessions }, context) => {
    sessions.forEach(({ id, week, day }, index) => {
      const earlier = sessions.slice(0, index);
      const refuse = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: ['sessions', index, field], message });
      if (earlier.some((other) => other.week === week && other.day === day))
        refuse('day', `Week ${week} already has a session on day ${day}.`);
      if (id && earlier.some((other) => other.id === id)) refuse('id', 'This session is listed twice.');
    });
  });
export type ProgramEdit = z.output<typeof programEdit>;

/** All that is shown without Solidaire. `weeks` is the last session's week. */
const programTitle = z.object({ id: slug, title: translated(1, 60), level: programLevel, weeks: count });

const program = programTitle.extend({
  description: translated(1, 1500),
  /** By week, then day. */
  sessions: z.array(trainingSession),
});
export type Program = z.infer<typeof program>;

const enrollment = z.object({ startedAt: instant, completedSessionIds: z.array(slug) });

const programSummary = programTitle.extend({
  locked: z.boolean(),
  /** Set once enrolled, and kept when the plan lapses. Rest days are not counted. */
  progress: z
    .object({
      completed: count,
      total: count,
      /** When it was started, or a run for it was last received. */
      activeAt: instant.optional(),
    })
    .nullable(),
});
export type ProgramSummary = z.infer<typeof programSummary>;

export const listPrograms = endpoint({
  method: 'GET',
  path: '/programs',
  access: 'member',
  summary: "The programs' titles, with the caller's progress",
  response: z.object({ programs: z.array(programSummary) }),
});

const followedProgram = z.object({ program, enrollment: enrollment.nullable() });
export type FollowedProgram = z.infer<typeof followedProgram>;

export const getProgram = endpoint({
  method: 'GET',
  path: '/programs/:id',
  access: 'member',
  summary: 'A program with its sessions (403 solidaire_needed)',
  params: programParams,
  response: followedProgram,
});

export const enrollInProgram = endpoint({
  method: 'POST',
  path: '/programs/:id/enroll',
  access: 'member',
  summary: 'Start following a program; repeating it keeps the progress (403 solidaire_needed)',
  params: programParams,
  response: followedProgram,
});

export const markSession = endpoint({
  method: 'PUT',
  path: '/programs/:id/sessions/:sessionId',
  access: 'member',
  summary: 'Mark a session done or not done (403 solidaire_needed, 409 not_enrolled)',
  params: programParams.extend({ sessionId: slug }),
  body: z.object({ done: z.boolean() }),
  response: followedProgram,
});

export const restartProgram = endpoint({
  method: 'POST',
  path: '/programs/:id/restart',
  access: 'member',
  summary: 'Follow a program from its start, with no session done; activities stay (403 solidaire_needed)',
  params: programParams,
  response: followedProgram,
});

export const leaveProgram = endpoint({
  method: 'DELETE',
  path: '/programs/:id/enroll',
  access: 'member',
  summary: 'Stop following a program and clear its progress; activities stay (403 solidaire_needed)',
  params: programParams,
  response: followedProgram,
});

const editableProgram = program.extend({ version: count, enrolledCount: count });
export type EditableProgram = z.infer<typeof editableProgram>;

export const listEditablePrograms = endpoint({
  method: 'GET',
  path: '/admin/api/programs',
  access: 'operator',
  summary: 'Every program, with its content',
  response: z.object({ programs: z.array(editableProgram) }),
});

export const editProgram = endpoint({
  method: 'PUT',
  path: '/admin/api/programs/:id',
  access: 'operator',
  summary:
    "Replace a program's content; sessions that keep their id keep their progress (409 program_changed)",
  params: programParams,
  body: programEdit,
  response: editableProgram,
});
