import { randomUUID } from 'node:crypto';
import { expectError } from '@ironweek/test/server/expect-error';
import { recordRoutesOfNextServer } from '@ironweek/test/server/record-routes';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, TEST_PASSWORD } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { describe, expect, it } from 'vitest';
import { publicRoutes } from './middleware/authentication';

const ALLOWED_ORIGIN = 'https://preview.example.com';
const HEALTH_VALUE = 'torn meniscus';
const routes = recordRoutesOfNextServer();
const logLines: string[] = [];

const server = await createTestServer({
  environment: { LOG_LEVEL: 'info', CORS_ORIGINS: ALLOWED_ORIGIN },
  logStream: { write: (line) => logLines.push(line) },
  configureApp(app) {
    const value = `\n    at ${HEALTH_VALUE}`;
    app.get('/failing/:name', () => app.context.database.execute(sql`select ${value}::regclass`));
    app.get('/unstorable', () => app.context.database.execute(sql`select ${value}::integer`));
  },
});
const user = await createTestUser(server);

async function injectRequest(options: InjectOptions) {
  const response = await server.app.inject(options);
  return { status: response.statusCode, body: response.json() };
}

describe('routes', () => {
  it('answer 401 without a token, except preflights and those in publicRoutes', async () => {
    const openRoutes = new Set<string>();
    for (const { method: methods, url } of routes) {
      for (const method of [methods].flat()) {
        const { status } = await fetch(new URL(url.replace(/:\w+|\*/g, randomUUID()), server.url), { method });
        if (status !== 401) openRoutes.add(`${method.replace('HEAD', 'GET')} ${url}`);
      }
    }

    expect(routes.length).toBeGreaterThan(publicRoutes.size);
    expect(openRoutes).toEqual(new Set([...publicRoutes, 'OPTIONS *']));
  });

  it('are described in GET /openapi.json, with their authentication and bodies', async () => {
    expect((await server.get('/openapi.json')).body).toMatchObject({
      paths: {
        '/auth/login': { post: { security: [] } },
        '/media/{id}': { get: { responses: { 200: { content: { 'image/jpeg': {} } } } } },
        '/me': { get: { security: [{ accessToken: [] }] }, delete: { requestBody: {} } },
        '/media': { post: { requestBody: { content: { 'multipart/form-data': { schema: { required: ['file'] } } } } } },
      },
    });
  });
});

describe('errors', () => {
  const signInRequest = {
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
  } as const;

  it.each([
    ['an unknown route', { url: '/unknown' }, 'not_found'],
    ['a malformed URL', { url: '/media/%zz' }, 'invalid_request'],
    ['malformed JSON', { ...signInRequest, payload: '{"email":' }, 'invalid_request'],
    ['an empty body', { ...signInRequest, payload: '' }, 'invalid_request'],
    [
      'a __proto__ key',
      { ...signInRequest, payload: '{"email":"a@b.co","password":"a","__proto__":{}}' },
      'invalid_request',
    ],
    ['a body above 1 MiB', { ...signInRequest, payload: `"${'a'.repeat(2 ** 20)}"` }, 'payload_too_large'],
    ['XML', { ...signInRequest, headers: { 'content-type': 'text/xml' }, payload: '<a/>' }, 'unsupported_media_type'],
  ] as const)('have one format for %s', async (_description, request, expectedCode) => {
    expectError(await injectRequest(request), expectedCode);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'do not include a bodiless request that declares %s',
    async (contentType) => {
      const headers = { authorization: `Bearer ${user.accessToken}`, 'content-type': contentType };

      expect((await server.app.inject({ method: 'DELETE', url: '/me/other-logins', headers })).statusCode).toBe(204);
    },
  );
});

describe('the log', () => {
  it('holds route patterns and error codes, and no tokens, URLs, bodies or SQL parameters', async () => {
    const response = await user.get('/failing/path-value?weightKg=query-value');
    expectError(response, 'internal_error');
    expectError(await user.get('/unstorable'), 'invalid_request');

    const output = logLines.join('') + JSON.stringify(response.body);
    expect(output).toContain('"route":"/failing/:name"');
    expect(output).toContain('22P02');
    for (const value of [HEALTH_VALUE, 'path-value', 'query-value', user.accessToken, user.email, TEST_PASSWORD]) {
      expect(output).not.toContain(value);
    }
  });
});

describe('headers', () => {
  it('forbid sniffing and caching', async () => {
    expect(Object.fromEntries((await user.get('/me')).headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('allow cached preflights from the configured origins only', async () => {
    const sendPreflight = (origin: string) =>
      server.app.inject({
        method: 'OPTIONS',
        url: '/me',
        headers: { origin, 'access-control-request-method': 'PATCH' },
      });

    expect((await sendPreflight(ALLOWED_ORIGIN)).headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
      'access-control-max-age': '86400',
    });
    expect((await sendPreflight('https://other.example.com')).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });
});
