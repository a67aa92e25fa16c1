import { z } from 'zod';
import { intervals, slug } from '../contract/programs';
import type { Workout } from '../programs';

/** A link holds numbers as text, and a faulty one should cost its own figure only. */
const figure = z.coerce.number().positive().optional().catch(undefined);

/** The training session that a recording follows. Flat, so that it survives in the web build's address. */
export const training = z.object({
  /** An id that the server refuses would hold up the whole activity. */
  sessionId: slug,
  sessionLabel: z.string().optional(),
  sessionNotes: z.string().optional(),
  targetDistanceM: figure,
  targetSeconds: figure,
  repeats: figure,
  workSeconds: figure,
  recoverySeconds: figure,
});
export type Training = z.infer<typeof training>;

export function workoutOf(session: Training): Workout {
  return {
    targetDistanceM: session.targetDistanceM ?? null,
    targetSeconds: session.targetSeconds ?? null,
    intervals: session.repeats ? (intervals.safeParse(session).data ?? null) : null,
  };
}
