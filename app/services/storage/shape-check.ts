import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

type ShapeCheck = (value: unknown) => boolean;

const DATE_PREFIX_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])/;

/** Whether `value` starts as a date or a timestamp does. */
export function isDateText(value: unknown): value is string {
  return typeof value === 'string' && DATE_PREFIX_PATTERN.test(value);
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function compileShapeCheck(schema: z.core.$ZodType): ShapeCheck {
  const { def } = schema as z.ZodType & { def: z.core.$ZodTypes['_zod']['def'] };
  switch (def.type) {
    case 'object': {
      const fields = Object.entries(def.shape).map(([name, field]) => ({ name, check: getShapeCheck(field) }));
      return (value) => isRecord(value) && fields.every(({ name, check }) => check(value[name]));
    }
    case 'record': {
      const check = getShapeCheck(def.valueType);
      return (value) => isRecord(value) && Object.values(value).every(check);
    }
    case 'array': {
      const check = getShapeCheck(def.element);
      return (value) => Array.isArray(value) && value.every(check);
    }
    case 'optional':
    case 'default':
    case 'nullable': {
      const check = getShapeCheck(def.innerType);
      const emptyValue = def.type === 'nullable' ? null : undefined;
      return (value) => value === emptyValue || check(value);
    }
    case 'string':
    case 'enum':
      return schema instanceof z.ZodISODate || schema instanceof z.ZodISODateTime
        ? isDateText
        : (value) => typeof value === 'string';
    case 'number':
    case 'boolean':
      return (value) => typeof value === def.type;
    default:
      return (value) => z.safeParse(schema, value).success;
  }
}

const getShapeCheck: typeof compileShapeCheck = memoize(compileShapeCheck);

/**
 * Checks the structure and the primitive types of `value` against `schema`. Unlike a parse, it copies nothing and skips
 * limits, refinements and enum members, so it suits the launch and accepts what a later release allows.
 */
export function hasShape<Value>(schema: z.ZodType<Value>, value: unknown): value is Value {
  return getShapeCheck(schema)(value);
}
