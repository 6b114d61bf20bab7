import { localDateSchema, timestampSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { EntityVersion } from '@ironweek/core/sync/changes';
import { type Entity, type EntityType, getEntityDefinition } from '@ironweek/core/sync/registry';
import { z } from 'zod';

export const dateRangeQuerySchema = z.object({ from: localDateSchema.optional(), to: localDateSchema.optional() });

const tombstoneSchema = z
  .object({ deleted: z.literal(true), updatedAt: timestampSchema })
  .describe('The entity was deleted after the `updatedAt` of the request');

/** Skips response validation, which is most of the cost of a long list of the caller's own, already validated rows. */
export function compilePlainSerializer(): (body: unknown) => string {
  return (body) => JSON.stringify(body);
}

/** Derives the path and the request and response schemas of one entity of `type` from the registry. */
export function buildEntitySchemas(type: EntityType) {
  const { schema, path, keyField, ownerField = 'userId' } = getEntityDefinition(type);
  const keyMask: Record<string, true> = keyField === null ? {} : { [keyField]: true };
  const entityResponse = schema.extend({ [ownerField]: uuidSchema });
  return {
    url: keyField === null ? path : `${path}/:${keyField}`,
    params: schema.pick(keyMask) as z.ZodObject,
    body: schema.omit(keyMask) as z.ZodObject,
    entityResponse: entityResponse as z.ZodObject,
    versionResponse: z.union([tombstoneSchema, entityResponse as z.ZodObject]),
  };
}

export function presentEntity(type: EntityType, userId: string, entity: Entity): Record<string, unknown> {
  return { ...entity, [getEntityDefinition(type).ownerField ?? 'userId']: userId };
}

export function presentVersion(
  type: EntityType,
  userId: string,
  { entity, updatedAt }: EntityVersion,
): Record<string, unknown> {
  return entity ? presentEntity(type, userId, entity) : { deleted: true, updatedAt };
}
