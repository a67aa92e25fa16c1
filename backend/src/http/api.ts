import { errorReply } from '@charity/rules/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Context } from '../core/context';
import { bearerToken, type Route } from '../routes/route';
import { refusalOfToken, requireAccess } from '../services/accounts/access';
import { findCaller } from '../services/accounts/sessions';
import { createRateLimits } from './rateLimits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

function schemaOf({ endpoint }: Route) {
  const { summary, access, params, query, body, response } = endpoint;
  return {
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), '4xx': errorReply, '5xx': errorReply },
  };
}

/** Many clients name the JSON type on every request, with or without a body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}

export async function registerApi(app: FastifyInstance, ctx: Context, routes: Route[]): Promise<void> {
  const checkRate = await createRateLimits(app, ctx);
  app.decorateRequest('caller');
  acceptEmptyJson(app);

  for (const route of routes) {
    const { method, path, access } = route.endpoint;

    // This runs before the body is read, so a stranger cannot make the server take in an upload.
    async function admit(request: FastifyRequest, reply: FastifyReply) {
      const token = access === 'public' ? '' : bearerToken(request);
      const caller = token ? await findCaller(ctx, token) : undefined;
      request.caller = caller;
      await checkRate(request, reply, route.isCostly ?? false);
      // Phones compare their clock with the date, which is that of the clock that scores their runs.
      void reply.headers({ 'cache-control': 'no-store', date: ctx.clock.now().toUTCString() });
      if (access === 'public') return;
      if (!caller) throw await refusalOfToken(ctx, token);
      requireAccess(ctx, route.endpoint, caller);
    }

    app.route({
      method,
      url: path,
      schema: schemaOf(route),
      bodyLimit: route.bodyLimit,
      onRequest: route.beforeBody ? [admit, route.beforeBody] : admit,
      handler: async (request, reply) => {
        const { params, query, body, caller } = request;
        return await route.handle(ctx, { params, query, body, user: caller, request, reply });
      },
    });
  }
}
