import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import { heavyWorkQueue } from '../core/heavyWork';

/** The app shrinks a photo to well under this, so its uploads never wait here. */
const LARGE_BODY_BYTES = 2 ** 20;
/** After this, a sender who has stalled holds up no one else. */
const LONGEST_TURN_MS = 10_000;

const inTurn = heavyWorkQueue(64);

/** A JSON body takes several times its size in memory, so a large one is left unread until the last is answered. */
export function oneLargeBodyAtATime(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (Number(request.headers['content-length']) <= LARGE_BODY_BYTES) return Promise.resolve();
  return new Promise((startReading, refuse) => {
    inTurn(() => {
      startReading();
      return new Promise((endTurn) =>
        finished(reply.raw, { signal: AbortSignal.timeout(LONGEST_TURN_MS) }, endTurn),
      );
    }).catch(refuse);
  });
}
