import fc from 'fast-check';
import { corruptionArbitrary } from './invalid-values';
import {
  buildMalformedArbitrary,
  encodeJson,
  formatValue,
  invalidUploadArbitrary,
  validUploadArbitrary,
  type Payload,
} from './payloads';
import { buildValueArbitrary, type JsonSchema, type KnownValues } from './valid-values';

interface Operation {
  parameters?: { in: string; name: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
}

export interface Route extends Operation {
  method: string;
  path: string;
}

export interface GeneratedRequest {
  url: string;
  payload?: Payload;
}

interface RequestValues {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

export function listRoutes({ paths }: OpenApiDocument): Route[] {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ ...operation, method: method.toUpperCase(), path })),
  );
}

/** An unpaired surrogate, which `encodeURIComponent` refuses, becomes the invalid UTF-8 sequence of one. */
function encodeUrlValue(value: unknown): string {
  return formatValue(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function buildParameterArbitrary({ path, parameters = [] }: Route, location: string, knownValues: KnownValues) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema, required }) => {
      const collectionPath = path.split(`/{${name}}`)[0] ?? '';
      const isStoredKey = location === 'path' && collectionPath in knownValues;
      const arbitrary = buildValueArbitrary(schema, knownValues, isStoredKey ? collectionPath : name);
      return [name, required ? arbitrary : fc.option(arbitrary, { nil: undefined, freq: 3 })] as const;
    });
  return fc.record(Object.fromEntries(entries));
}

/** The known values of a path parameter are listed under the path that precedes it, or else under its name. */
export function buildRequestArbitraries(
  route: Route,
  knownValues: KnownValues,
): Record<'valid' | 'invalid', fc.Arbitrary<GeneratedRequest>> {
  const jsonSchema = route.requestBody?.content['application/json']?.schema;
  const valuesArbitrary = fc.record<RequestValues>({
    path: buildParameterArbitrary(route, 'path', knownValues),
    query: buildParameterArbitrary(route, 'query', knownValues),
    body: jsonSchema ? buildValueArbitrary(jsonSchema, knownValues) : fc.constant(null),
  });

  function encodeRequest({ path, query, body }: RequestValues): GeneratedRequest {
    const pathname = route.path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeUrlValue(path[name]));
    const pairs = Object.entries(query).flatMap(([name, values = []]) =>
      [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
    );
    return { url: `${pathname}?${pairs.join('&')}`, payload: jsonSchema && encodeJson(body) };
  }

  const valid = valuesArbitrary.map(encodeRequest);
  const corrupted = fc
    .tuple(valuesArbitrary, corruptionArbitrary)
    .map(([values, corruptValue]) => encodeRequest(corruptValue(values, 2)));
  if (!route.requestBody) return { valid, invalid: corrupted };

  const replacePayload = (requests: typeof valid, getPayloads: (payload: Payload) => fc.Arbitrary<Payload>) =>
    requests.chain(({ url, payload = encodeJson(null) }) =>
      fc.record({ url: fc.constant(url), payload: getPayloads(payload) }),
    );
  if (jsonSchema)
    return {
      valid,
      invalid: fc.oneof({ arbitrary: corrupted, weight: 4 }, replacePayload(valid, buildMalformedArbitrary)),
    };
  return {
    valid: replacePayload(valid, () => validUploadArbitrary),
    invalid: fc.oneof(
      { arbitrary: replacePayload(valid, () => invalidUploadArbitrary), weight: 4 },
      replacePayload(corrupted, () => validUploadArbitrary),
    ),
  };
}
