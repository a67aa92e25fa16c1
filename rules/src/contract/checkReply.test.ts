import { expect, test } from 'vitest';
import { z } from 'zod';
import { checkReply } from './checkReply';

const target = {
  response: z.object({
    type: z.enum(['run', 'walk']),
    lines: z.array(z.discriminatedUnion('kind', [z.object({ kind: z.literal('pace'), points: z.int() })])),
  }),
};

test.each([{ login: 'required' }, [], null, 'ok', { type: 3, lines: [] }, { type: 'run', lines: [{}] }])(
  'foreign JSON, %j, counts as no answer',
  (body) => expect(() => checkReply(target, body)).toThrow(expect.objectContaining({ status: 0 })),
);

test("a newer server's names and fields pass", () => {
  const body = { type: 'swim', lines: [{ kind: 'hills', metres: 3 }], weather: 'rain' };
  expect(checkReply(target, body)).toEqual(body);
});
