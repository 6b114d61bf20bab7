import { get, unset } from 'es-toolkit/compat';
import { once } from 'es-toolkit/function';
import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Clients write an absent field as null, and an absent query parameter as `name=`. Where a schema refuses that, it is removed. */
export const compileRequestValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validate = validatorCompiler(route);
  const getCompiledSchema = once(() => z.compile(route.schema));
  const absentValue = route.httpPart === 'querystring' ? '' : null;
  return (input: unknown) => {
    const result = getCompiledSchema().safeParse(input);
    if (result.success) return { value: result.data };
    for (const { path } of result.error.issues) if (get(input, path) === absentValue) unset(input, path);
    return validate(input);
  };
};
