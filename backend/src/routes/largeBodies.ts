import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { heavyWorkQueue } from '../core/heavyWork';
import { turnsByKey } from '../core/turnsByKey';

/** The app shrinks a photo to well under this, so its uploads never wait here. */
const LARGE_BODY_BYTES = 2 ** 20;
/** After this, a sender who has stalled holds up only their own uploads. */
const LONGEST_TURN_MS = 10_000;

const inTurn = heavyWorkQueue(64);
const inTurnOf = turnsByKey<string | undefined>();

/**
 * A JSON body takes several times its size in memory, so a large one is left unread until the last is answered.
 * Each sender has one place in the queue.
 */
export function oneLargeBodyAtATime(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (Number(request.headers['content-length']) <= LARGE_BODY_BYTES) return Promise.resolve();
  const answered = new Promise((resolve) => finished(reply.raw, resolve));
  return new Promise((startReading, refuse) => {
    inTurnOf(request.caller?.id, async () => {
      await inTurn(() => {
        startReading();
        return Promise.race([answered, setTimeout(LONGEST_TURN_MS, undefined, { ref: false })]);
      });
      await answered;
    }).catch(refuse);
  });
}
