import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './core/context';
import { WEB_BUILD_DIRS } from './core/paths';
import { registerApi } from './http/api';
import { sendError } from './http/errors';
import { serveWebBuilds } from './http/webBuilds';
import { routes } from './routes';
import { installPrograms } from './services/programContent';

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: 'warn' } });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  await app.register(swagger, { transform: jsonSchemaTransform });
  await app.register(multipart);
  registerApi(app, ctx, routes);
  await app.register(compress);
  await serveWebBuilds(app, WEB_BUILD_DIRS);
  await installPrograms(ctx.db);
  return app;
}
