import { errorReply } from '@charity/rules/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller, Context } from '../core/context';
import { refusal, signedOut } from '../core/refusals';
import { bearerToken, type Route } from '../routes/route';
import { findCaller } from '../services/sessions';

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

export function registerApi(app: FastifyInstance, ctx: Context, routes: Route[]): void {
  app.decorateRequest('caller');
  for (const route of routes) {
    const { method, path, access } = route.endpoint;

    // This runs before the body is read, so a stranger cannot make the server take in an upload.
    async function checkAccess(request: FastifyRequest) {
      if (access === 'public') return;
      const token = bearerToken(request);
      request.caller = token ? await findCaller(ctx, token) : undefined;
      if (!request.caller) throw signedOut();
      if (access === 'operator' && !request.caller.isOperator) {
        throw refusal(403, 'operators_only', 'Only an operator can do this.');
      }
    }

    app.route({
      method,
      url: path,
      schema: schemaOf(route),
      bodyLimit: route.bodyLimit,
      onRequest: checkAccess,
      handler: async (request, reply) => {
        const { params, query, body, caller } = request;
        return await route.handle(ctx, { params, query, body, user: caller, request, reply });
      },
    });
  }
}
