import { activityEdit, activityUpload } from '@charity/rules/contract/activities';
import { errorReply } from '@charity/rules/contract/errors';
import { z } from 'zod';

const isWrongShape = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' || (issue.code === 'invalid_type' && issue.expected !== 'int');

/**
 * Takes, whole, any value of the contract's shape. Its limits are left to the server: a run that the server
 * would refuse must still open.
 */
function shapedLike<Schema extends z.ZodType>(schema: Schema) {
  return z.custom<z.output<Schema>>((value) => !schema.safeParse(value).error?.issues.some(isWrongShape));
}

/** All that the server has yet to hear about one activity. This is the stored format. */
export const queuedChange = z.object({
  id: z.string(),
  upload: shapedLike(activityUpload).optional(),
  /** Apart from the upload, since the server ignores a replayed upload's title and type. */
  edit: shapedLike(activityEdit).optional(),
  deleted: z.literal(true).optional(),
  /** Why the server will not take it. It is not sent again until the runner asks. */
  refusal: errorReply.optional(),
  /** The server took it while no screen was open. The row stays on show until the lists hold the server's copy. */
  delivered: z.literal(true).optional(),
});
export type QueuedChange = z.infer<typeof queuedChange>;
