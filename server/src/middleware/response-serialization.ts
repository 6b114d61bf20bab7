import { once } from 'es-toolkit/function';
import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Validates a response and removes the fields that its schema lacks. The schema is compiled on first use. */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  const getCompiledSchema = once(() => z.compile(schema));
  return (body) => {
    const result = getCompiledSchema().safeParse(body);
    if (!result.success) throw new ResponseSerializationError(method, url, { cause: result.error });
    return JSON.stringify(result.data);
  };
};
