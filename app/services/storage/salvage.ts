import { mapValues, omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { Allow, parse } from 'partial-json';
import { z } from 'zod';

import { isRecord } from './shape-check';

/** Tried in this order for a field without a valid value. A number is never made up. */
const EMPTY_VALUES = [undefined, null, '', false, []];

/** Returns what precedes the first syntax error of `text`. A string or number that is cut short is omitted. */
export function parseJsonPrefix(text: string | null | undefined): unknown {
  return attempt((): unknown => parse(text ?? '', Allow.COLLECTION))[1] ?? undefined;
}

export function getField(value: unknown, name: string): unknown {
  return isRecord(value) ? value[name] : undefined;
}

function salvageChildren(schema: z.core.$ZodType, value: unknown, fallback: unknown): unknown {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return value == null ? value : salvageChildren(schema.unwrap(), value, fallback);
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    const fields = mapValues(schema.shape as z.ZodRawShape, (field, name) =>
      salvageValue(field, value[name], getField(fallback, String(name))),
    );
    return omitBy(fields, isUndefined);
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const elements = value.map((element) => salvageValue(schema.element, element)).filter((element) => element != null);
    return Array.isArray(fallback) && fallback.length > elements.length ? fallback : elements;
  }
  return value;
}

/**
 * Returns as much of `value` as satisfies `schema`, or undefined when nothing does. An invalid field is taken from
 * `fallback` or left empty. An array loses its invalid elements, and is taken from `fallback` when that one is longer.
 */
export function salvageValue<Value>(
  schema: z.core.$ZodType<Value>,
  value: unknown,
  fallback?: unknown,
): Value | undefined {
  const candidates = [salvageChildren(schema, value, fallback), fallback].filter(
    (candidate) => candidate !== undefined,
  );
  for (const candidate of [...candidates, ...EMPTY_VALUES]) {
    const result = z.safeParse(schema, candidate);
    if (result.success) return result.data;
  }
  return undefined;
}
