import {
  programEdit,
  programLevel,
  sessionKind,
  type EditableProgram,
  type ProgramLevel,
  type TrainingSession,
} from '@charity/rules/contract/programs';
import { z } from 'zod';
import { decimalNumber, orEmpty, wholeNumber } from '../../utils/typedFields';

export const LEVEL_NAMES: Record<ProgramLevel, string> = {
  beginner: 'Beginner',
  '5k': '5K',
  '10k': '10K',
  half: 'Half marathon',
  marathon: 'Marathon',
  ramadan: 'Ramadan',
};

/** The run that a program leads up to is stored as a long run with a flag, and chosen like any other kind. */
const kindChoice = z.enum([...sessionKind.options, 'goal']);
export const KIND_NAMES: Record<z.infer<typeof kindChoice>, string> = {
  easy: 'Easy',
  interval: 'Interval',
  long: 'Long',
  goal: 'Race or goal',
  rest: 'Rest',
};

const translated = z.object({ en: z.string(), fr: z.string() });

/** "30" or "30:45", in seconds. */
const minutes = z
  .string()
  .trim()
  .regex(/^\d{1,4}(:[0-5]\d)?$/, 'Enter minutes, such as 30 or 30:45.')
  .transform((typed) =>
    typed.split(':').reduce((seconds, part, index) => seconds + Number(part) * (index ? 1 : 60), 0),
  );

const toMinutes = (seconds: number) =>
  `${Math.floor(seconds / 60)}${seconds % 60 ? `:${String(seconds % 60).padStart(2, '0')}` : ''}`;

const session = z.object({
  /** Empty for a new session. The form library keeps the name `id` for itself. */
  sessionId: z.string(),
  week: wholeNumber,
  day: wholeNumber,
  kind: kindChoice,
  km: orEmpty(decimalNumber, null),
  minutes: orEmpty(minutes, null),
  intervals: z.object({
    repeats: orEmpty(wholeNumber, null),
    workSeconds: orEmpty(wholeNumber, null),
    recoverySeconds: orEmpty(wholeNumber, null),
  }),
  notes: translated,
});
export type SessionValues = z.input<typeof session>;

function toSessionEdit(typed: z.output<typeof session>, saved: TrainingSession[]) {
  const { sessionId, kind, km, minutes, intervals, ...rest } = typed;
  const hasIntervals = Object.values(intervals).some((value) => value !== null);
  return {
    ...rest,
    ...(kind === 'goal' ? { kind: 'long', isGoal: true } : { kind }),
    // One that a colleague removed while it was being edited comes back as new.
    id: saved.find(({ id }) => id === sessionId)?.id,
    targetDistanceM: km === null ? null : Math.round(km * 1000),
    targetSeconds: minutes,
    intervals: hasIntervals ? intervals : null,
  };
}

/** The contract counts in metres and seconds, and the form in kilometres and minutes. */
const TYPED_AS: Record<string, { path: string[]; divisor: number }> = {
  targetDistanceM: { path: ['km'], divisor: 1000 },
  targetSeconds: { path: ['minutes'], divisor: 60 },
  intervals: { path: ['intervals', 'repeats'], divisor: 1 },
};

function inFormTerms(issue: z.core.$ZodIssue): { path: PropertyKey[]; message: string } {
  if (issue.code === 'invalid_type') return { path: issue.path, message: 'Fill in all three, or none.' };
  const typedAs = TYPED_AS[String(issue.path.at(-1))];
  if (!typedAs) return { path: issue.path, message: issue.message };
  const path = [...issue.path.slice(0, -1), ...typedAs.path];
  if (issue.code === 'too_big')
    return { path, message: `Use at most ${Number(issue.maximum) / typedAs.divisor}.` };
  if (issue.code === 'too_small')
    return { path, message: `Use at least ${Number(issue.minimum) / typedAs.divisor}.` };
  return { path, message: issue.message };
}

/** Reads the form as an edit of the saved program, by the contract's own rules. */
export const programSchema = ({ version, sessions: saved }: EditableProgram) =>
  z
    .object({ title: translated, level: programLevel, description: translated, sessions: z.array(session) })
    .transform((typed, context) => {
      const sessions = typed.sessions.map((each) => toSessionEdit(each, saved));
      const edit = programEdit.safeParse({ ...typed, version, sessions });
      edit.error?.issues.forEach((issue) => context.addIssue({ code: 'custom', ...inFormTerms(issue) }));
      return edit.data ?? z.NEVER;
    });
export type ProgramValues = z.input<ReturnType<typeof programSchema>>;

export function sessionValues(
  source: Pick<TrainingSession, 'week' | 'day'> & Partial<TrainingSession>,
): SessionValues {
  const { targetDistanceM, targetSeconds, intervals } = source;
  return {
    sessionId: source.id ?? '',
    week: String(source.week),
    day: String(source.day),
    kind: source.isGoal ? 'goal' : (source.kind ?? 'easy'),
    km: targetDistanceM ? String(targetDistanceM / 1000) : '',
    minutes: targetSeconds ? toMinutes(targetSeconds) : '',
    intervals: {
      repeats: String(intervals?.repeats ?? ''),
      workSeconds: String(intervals?.workSeconds ?? ''),
      recoverySeconds: String(intervals?.recoverySeconds ?? ''),
    },
    notes: source.notes ?? { en: '', fr: '' },
  };
}

export function programValues({ title, level, description, sessions }: EditableProgram): ProgramValues {
  return { title, level, description, sessions: sessions.map(sessionValues) };
}
