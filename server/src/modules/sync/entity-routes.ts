import { localDateSchema, timestampSchema } from '@ironweek/core/common/field-schemas';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { computeUpdatedAt, createChange } from '@ironweek/core/sync/changes';
import { type Entity, type EntityType, getEntityDefinition, getEntityKey } from '@ironweek/core/sync/registry';
import { lowerCase } from 'es-toolkit/string';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { noContentResponse } from '../../common/route-schemas';
import type { Database } from '../../database/database';
import type { ApiServer } from '../../server-module';
import { type DateRange, findEntity, listEntityPage } from './queries';
import {
  buildEntitySchemas,
  compilePlainSerializer,
  dateRangeQuerySchema,
  presentEntity,
  presentVersion,
} from './route-schemas';
import { applyClientChange } from './service';

export const datedPageQuerySchema = pageQuerySchema.extend({
  ...dateRangeQuerySchema.shape,
  date: localDateSchema.optional(),
});

type DatedPageQuery = z.infer<typeof datedPageQuerySchema>;

export function getQueryRange({ date, from, to }: DatedPageQuery): DateRange {
  return { from: date ?? from, to: date ?? to };
}

/** Returns the body of a list response. */
export async function listPresentedPage(database: Database, userId: string, type: EntityType, query: DatedPageQuery) {
  const { items, nextCursor } = await listEntityPage(database, userId, type, { ...query, ...getQueryRange(query) });
  return { items: items.map((entity) => presentEntity(type, userId, entity)), nextCursor };
}

/** Stores a request's `entity` unless it is outdated, and returns the body of `versionResponse`. */
export async function putEntity<Type extends EntityType>(
  database: Database,
  userId: string,
  type: Type,
  entity: Entity<Type>,
) {
  const change = createChange(type, entity);
  return presentVersion(
    type,
    userId,
    await database.transaction((transaction) => applyClientChange(transaction, userId, change)),
  );
}

export function registerPutRoute(app: ApiServer, type: EntityType): void {
  const { url, params, body, versionResponse } = buildEntitySchemas(type);
  const summary = `Save ${lowerCase(type)}; an outdated write returns the stored version`;
  app.put(url, { schema: { summary, params, body, response: { 200: versionResponse } } }, (request) =>
    putEntity(app.context.database, request.user.id, type, { ...request.body, ...request.params } as Entity),
  );
}

export function registerDeleteRoute(app: ApiServer, type: EntityType): void {
  const { url, params, entityResponse } = buildEntitySchemas(type);
  const schema = {
    summary: `Delete ${lowerCase(type)}; an outdated deletion returns the stored version`,
    params,
    querystring: z.object({ updatedAt: timestampSchema.optional() }),
    response: { ...noContentResponse, 200: entityResponse },
  };
  app.delete(url, { schema }, async (request, reply) => {
    const userId = request.user.id;
    const key = getEntityKey(type, request.params);
    const version = await app.context.database.transaction(async (transaction) => {
      // Without `updatedAt` the deletion happens now, which is after any stored write, whatever its writer's clock said.
      const updatedAt =
        request.query.updatedAt ??
        computeUpdatedAt(Date.now(), (await findEntity(transaction, userId, type, key))?.updatedAt);
      return applyClientChange(transaction, userId, { type, key, updatedAt, entity: null });
    });
    return version.entity ? reply.send(presentEntity(type, userId, version.entity)) : reply.code(204).send();
  });
}

export function registerGetRoute(app: ApiServer, type: EntityType): void {
  const { url, params, entityResponse } = buildEntitySchemas(type);
  const schema = { summary: `Get ${lowerCase(type)}`, params, response: { 200: entityResponse } };
  app.get(url, { schema }, async (request) => {
    const key = getEntityKey(type, request.params);
    const entity = await findEntity(app.context.database, request.user.id, type, key);
    if (!entity) throw new ApiError('not_found', `${type} ${key} does not exist`);
    return presentEntity(type, request.user.id, entity);
  });
}

export function registerListRoute(app: ApiServer, type: EntityType): void {
  const definition = getEntityDefinition(type);
  const querystring: z.ZodType<DatedPageQuery> =
    'date' in definition.schema.shape ? datedPageQuerySchema : pageQuerySchema;
  const schema = {
    summary: `List ${lowerCase(type)} entities, latest first`,
    querystring,
    response: { 200: createPageSchema(buildEntitySchemas(type).entityResponse) },
  };
  app.get(definition.path, { schema, serializerCompiler: compilePlainSerializer }, ({ user, query }) =>
    listPresentedPage(app.context.database, user.id, type, query),
  );
}
