import { errorResponseSchema } from '@ironweek/core/errors/error-codes';
import { decodeCursor, encodeCursor } from '@ironweek/server/database/pagination';
import { sortBy, uniqBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { fakeServerAdapters, populateDatabase } from '../../server/populate-database';
import { createTestServer } from '../../server/test-server';
import { corruptionArbitrary } from './invalid-values';
import { listKnownValues } from './known-values';
import {
  buildRequestArbitraries,
  listRoutes,
  type GeneratedRequest,
  type OpenApiDocument,
  type Route,
} from './requests';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** The number of valid requests, and of invalid ones, per route and caller. */
const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 3);
const TIMEOUT_MS = 60_000 * CASE_COUNT;

const errorLogLines: string[] = [];
const server = await createTestServer({
  adapters: fakeServerAdapters,
  environment: { LOG_LEVEL: 'error', ACCESS_TOKEN_LIFETIME_SEC: String(TIMEOUT_MS / 1000) },
  logStream: { write: (line) => errorLogLines.push(line) },
});
const { accounts, outsider } = await populateDatabase(server);
const [first, second] = accounts;
const callers = [
  { accessToken: first.user.accessToken, knownValues: listKnownValues(first, second, outsider) },
  { accessToken: second.user.accessToken, knownValues: listKnownValues(second, first, outsider) },
];
const routes = listRoutes((await server.get<OpenApiDocument>('/openapi.json')).body);
const routesWithoutSuccess = new Set(routes);
const failures: string[] = [];
let sampleCount = 0;

function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, valueCount = CASE_COUNT): Value[] {
  return fc.sample(arbitrary, { seed: SEED * 100_000 + sampleCount++, numRuns: valueCount, unbiased: true });
}

/** Reads follow the writes, so that they return the generated data. Routes that remove data or access come last. */
function getPhaseIndex({ method, path }: Route): number {
  if (method === 'GET') return 1;
  if (method === 'DELETE') return 4 + ['/posts/{id}', '/coach/link', '/me'].indexOf(path);
  return ['/coach/link/scopes', '/moderation/actions', '/me/privacy'].includes(path) ? 2 : 0;
}

/** Records the outcome, and returns the response's `nextCursor`. */
async function sendRequest(route: Route, accessToken: string, { url, payload }: GeneratedRequest) {
  const headers = { authorization: `Bearer ${accessToken}`, ...(payload && { 'content-type': payload.contentType }) };
  const response = await fetch(server.url + url, {
    method: route.method,
    headers,
    body: payload && new Uint8Array(payload.content),
  });
  const text = await response.text();
  if (response.ok) routesWithoutSuccess.delete(route);
  else if (
    response.status >= 500 ||
    !errorResponseSchema.safeParse(JSON.parse(text)).success ||
    errorLogLines.length > 0
  ) {
    const details = [route.method, url, payload?.content, response.status, text, ...errorLogLines.splice(0)];
    failures.push(details.map((detail) => String(detail).slice(0, 1000)).join(' '));
  }
  return /"nextCursor":"([^"]+)"/.exec(text)?.[1];
}

function listCursorVariants(cursor: string): string[] {
  const sortKey = decodeCursor(cursor, z.array(z.union([z.string(), z.number()])));
  return [cursor, ...sampleValues(corruptionArbitrary, 3).map((corruptValue) => encodeCursor(corruptValue(sortKey)))];
}

it('answers requests generated from the OpenAPI document without a server error', { timeout: TIMEOUT_MS }, async () => {
  for (const route of sortBy(routes, [getPhaseIndex])) {
    for (const { accessToken, knownValues } of callers) {
      const { valid, invalid } = buildRequestArbitraries(route, knownValues);
      const requests = uniqBy([...sampleValues(valid), ...sampleValues(invalid)], ({ url, payload }) => payload ?? url);
      for (const request of requests) {
        const nextCursor = await sendRequest(route, accessToken, request);
        for (const cursor of nextCursor ? listCursorVariants(nextCursor) : []) {
          await sendRequest(route, accessToken, {
            url: `${request.url.replace(/cursor=[^&]*/g, '')}&cursor=${cursor}`,
          });
        }
      }
    }
  }

  expect([...failures, ...errorLogLines]).toEqual([]);
  const routeNames = [...routesWithoutSuccess].map(({ method, path }) => `${method} ${path}`);
  expect(routeNames.length, `no request succeeded for ${routeNames.join(', ')}`).toBeLessThan(routes.length / 10);
});
