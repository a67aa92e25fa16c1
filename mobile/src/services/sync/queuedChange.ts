import { activityType } from '@charity/rules/contract/activities';
import { errorReply } from '@charity/rules/contract/errors';
import { z } from 'zod';

// Only the shape is checked, not the server's limits: a run that the server would refuse must still open.
const storedUpload = z.object({
  id: z.string(),
  type: activityType,
  title: z.string(),
  startedAt: z.string(),
  endedAt: z.string(),
  timeZone: z.string(),
  movingSeconds: z.number(),
  distanceM: z.number(),
  elevationGainM: z.number(),
  splitSeconds: z.array(z.number()),
  polyline: z.string(),
  segmentBreaks: z.array(z.number()),
  sessionId: z.string().nullish(),
});

/** All that the server has yet to hear about one activity. This is the stored format. */
export const queuedChange = z.object({
  id: z.string(),
  upload: storedUpload.optional(),
  /** Apart from the upload, since the server ignores a replayed upload's title and type. */
  edit: z.object({ title: z.string(), type: activityType }).partial().optional(),
  deleted: z.literal(true).optional(),
  /** Why the server will not take it. It is not sent again until the runner asks. */
  refusal: errorReply.optional(),
});
export type QueuedChange = z.infer<typeof queuedChange>;
