import { activityType } from '@charity/rules/contract/activities';
import { said } from '@charity/rules/cues/cues';
import { training } from '@charity/rules/cues/training';
import type { Trim } from '@charity/rules/recording/trim';
import { z } from 'zod';

/** All that is stored of a recording beside its entries. Release 1.0.0 wrote the fields down to `sealed`. */
export const header = z.object({
  id: z.string(),
  type: activityType,
  timeZone: z.string(),
  startedAt: z.number(),
  training: training.optional(),
  simulated: z.boolean().optional(),
  /** Set before saving. The server keeps the first upload of an id, so the activity can no longer grow. */
  sealed: z.boolean().optional(),
  /** As typed so far. */
  title: z.string().optional(),
  trim: (z.object({ startM: z.number(), endM: z.number() }) satisfies z.ZodType<Trim>).optional(),
  /** What the voice has said. */
  cues: said.optional(),
  askedInVehicleAt: z.number().optional(),
  /** Neither paused nor finished. The entries say so too, but only to whoever reads them all. */
  running: z.boolean().optional(),
  /** The times of the last fix that was not worth storing. It shows that the app was alive. */
  lastSkipped: z.object({ t: z.number(), receivedAt: z.number().optional() }).optional(),
});
export type Header = z.infer<typeof header>;

/** What the runner can change until the activity is saved. */
export type RecordingEdit = Partial<Pick<Header, 'title' | 'type' | 'trim' | 'training'>>;
