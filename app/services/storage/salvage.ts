import { mapValues, omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { Allow, parse } from 'partial-json';
import { z } from 'zod';

import { isRecord } from './shape-check';

/** Tried in this order for a field without a valid value. A required number has no substitute. */
const EMPTY_VALUES = [undefined, null, '', false, []];

function parsePartialJson(text: string): unknown {
  return attempt((): unknown => parse(text, Allow.COLLECTION))[1] ?? undefined;
}

/**
 * Returns what precedes the first syntax error of `text`, which `JSON.stringify` wrote. A truncated string or number is
 * omitted.
 */
export function parseJsonPrefix(text: string | null | undefined): unknown {
  if (!text) return undefined;
  // After a syntax error the parser continues in the parent value, which then receives the fields of its child.
  const parsedText = JSON.stringify(parsePartialJson(text) ?? null);
  let prefixLength = 0;
  while (prefixLength < text.length && text[prefixLength] === parsedText[prefixLength]) prefixLength += 1;
  // One more character, because a number is complete only with its delimiter.
  return parsePartialJson(text.slice(0, prefixLength + 1));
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
    return value.map((element) => salvageValue(schema.element, element)).filter((element) => element != null);
  }
  return value;
}

/**
 * Returns as much of `value` as satisfies `schema`, or undefined when nothing does. An invalid field is taken from
 * `fallback` or left empty. An array loses its invalid elements.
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
