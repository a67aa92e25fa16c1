import { z } from 'zod';
import { intervals, slug, type Intervals } from '../contract/programs';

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

export const intervalsOf = (session: Training): Intervals | undefined =>
  session.repeats ? intervals.safeParse(session).data : undefined;
