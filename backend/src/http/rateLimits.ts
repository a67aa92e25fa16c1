import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { refusal } from '../core/refusals';

/** A whole club can sit behind one address. */
const ADDRESS_ALLOWANCE = 10;

/** Counts by account, or by address before sign-in. The counts are this process's own. */
export async function createRateLimits(app: FastifyInstance, { settings, clock }: Context) {
  await app.register(rateLimit, { global: false });
  const keyGenerator = (request: FastifyRequest) => request.caller?.id ?? normalizeIP(request.ip);
  const max = settings.requestsPerMinute;
  const everyMinute = app.createRateLimit({
    keyGenerator,
    timeWindow: 60_000,
    max: (request) => (request.caller ? max : max * ADDRESS_ALLOWANCE),
  });
  const everyHour = app.createRateLimit({ keyGenerator, timeWindow: 3_600_000, max });

  return async function checkRate(request: FastifyRequest, reply: FastifyReply, isCostly: boolean) {
    const count = await (isCostly ? everyHour : everyMinute)(request);
    if (count.isAllowed || !count.isExceeded) return;
    void reply.header('retry-after', count.ttlInSeconds);
    throw refusal(429, 'rate_limited', 'Too many requests. Wait a little, then try again.', {
      nextAllowedAt: new Date(clock.now().getTime() + count.ttl).toISOString(),
    });
  };
}
