import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../package.json';
import type { Context } from './core/context';
import { WEB_BUILD_DIRS } from './core/paths';
import { registerApi } from './http/api';
import { sendError } from './http/errors';
import { loggerOptions, type LogStream } from './http/logging';
import { enforceSchemas } from './http/schemas';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveWebBuilds, type WebBuildDirs } from './http/webBuilds';
import { routes } from './routes';
import { installPrograms } from './services/programs/programContent';
import { cleanOldDrafts } from './services/proofs/oldDrafts';

export interface AppOptions {
  /** Standard output by default. */
  logStream?: LogStream;
  webBuildDirs?: WebBuildDirs;
}

/** The whole server, not yet listening. */
export async function buildApp(ctx: Context, options: AppOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(ctx.settings, options.logStream),
    trustProxy: ctx.settings.trustedProxies ?? false,
    bodyLimit: 2 ** 20,
    // Long enough for the largest upload on a poor connection.
    requestTimeout: 300_000,
    frameworkErrors: sendError,
  });
  enforceSchemas(app);
  app.setErrorHandler(sendError);
  addSecurityHeaders(app, ctx.settings);

  await app.register(compress, { threshold: 4096, globalDecompression: false });
  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Charity Running Tracker', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await registerApi(app, ctx, routes);
  await serveWebBuilds(app, options.webBuildDirs ?? WEB_BUILD_DIRS);
  await installPrograms(ctx.db);
  await cleanOldDrafts(ctx);
  return app;
}
