import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Holds requests and replies to the contract. Compiled, its schemas cost a fraction of a save instead of a sixth. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  // The library's serializer runs a schema backwards, which Zod cannot compile.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
}
