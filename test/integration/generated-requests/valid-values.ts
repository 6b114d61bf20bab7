import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';

/** The keywords that the API's request schemas use. */
export interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  items?: JsonSchema;
  maxItems?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  propertyNames?: JsonSchema;
  additionalProperties?: JsonSchema;
}

/** Values that name stored data, by field name. */
export type KnownValues = Record<string, string[] | undefined>;

const today = getDeviceDate(new Date());
const dateArbitrary = fc.oneof(
  fc.integer({ min: -10, max: 2 }).map((dayCount) => addDays(today, dayCount)),
  fc.constantFrom('1970-01-01', '2000-02-29', '2038-01-19', '2198-12-31', '2199-12-31'),
);
const timeArbitrary = fc.constantFrom('00:00:00Z', '23:59:59.999Z', '12:30:00.123456789+05:45', '08:00:00-11:00');

const ARBITRARIES_BY_FORMAT: Record<string, fc.Arbitrary<string>> = {
  date: dateArbitrary,
  'date-time': fc.tuple(dateArbitrary, timeArbitrary).map((parts) => parts.join('T')),
  email: fc.uuid().map((name) => `${name}@example.com`),
  uuid: fc.uuid(),
};

function buildStringArbitrary({ format = '', pattern, minLength = 0, maxLength = 100 }: JsonSchema) {
  const formatArbitrary = ARBITRARIES_BY_FORMAT[format];
  if (formatArbitrary) return formatArbitrary;
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  // Syntax of SQL, LIKE and CSV, and characters that grow when their case or normal form changes.
  const specialCharacter = fc.constantFrom(...`'"\\%_,={ İßﷺ💪`);
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ minLength, maxLength, unit: 'binary' }),
    specialCharacter.map((character) => character.repeat(maxLength)),
  );
}

function buildNumberArbitrary({ type, minimum, exclusiveMinimum, maximum: max = Number.MAX_SAFE_INTEGER }: JsonSchema) {
  const min = minimum ?? (exclusiveMinimum === undefined ? -max : exclusiveMinimum + Number.MIN_VALUE);
  const anyInRange = type === 'integer' ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
  return fc.oneof(fc.constantFrom(min, max), anyInRange);
}

/** Generates values of `schema`, with a bias towards its limits and towards the known values of the field `name`. */
export function buildValueArbitrary(schema: JsonSchema, knownValues: KnownValues, name = ''): fc.Arbitrary<unknown> {
  const buildChild = (child: JsonSchema = {}, childName = '') => buildValueArbitrary(child, knownValues, childName);
  const values = knownValues[name];
  if (values) return fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 5 }, buildChild(schema));
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => buildChild(alternative)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return buildNumberArbitrary(schema);
    case 'string':
      return buildStringArbitrary(schema);
    case 'array':
      return fc.array(buildChild(schema.items), { maxLength: Math.min(schema.maxItems ?? Infinity, 5) });
    case 'object':
      return schema.propertyNames
        ? fc.dictionary(buildChild(schema.propertyNames).map(String), buildChild(schema.additionalProperties))
        : fc.record(mapValues(schema.properties ?? {}, buildChild), { requiredKeys: schema.required ?? [] });
    default:
      throw new Error(`no generator handles the schema ${JSON.stringify(schema)}`);
  }
}
