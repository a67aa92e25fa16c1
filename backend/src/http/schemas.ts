import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Holds requests and replies to the contract. Each schema is compiled, which makes it several times faster. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  // The library's serializer runs a schema backwards, which Zod cannot compile.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
}
