import { profileUpdateSchema } from '@ironweek/core/accounts/user';
import { timestampSchema } from '@ironweek/core/common/field-schemas';
import { metricEditSchema, trackMetricEdit } from '@ironweek/core/metrics/merge-metrics';
import type { DailyMetric } from '@ironweek/core/metrics/schemas';
import { createChange, type EntityVersion } from '@ironweek/core/sync/changes';
import { type Entity, getEntityDefinition } from '@ironweek/core/sync/registry';
import { mapValues, omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import type { z } from 'zod';

import { getField, parseJsonPrefix, salvageValue } from '../storage/salvage';
import { hasShape, isDateText, isRecord } from '../storage/shape-check';
import type { Mutation, MutationType, QueueEntry } from './mutation-queue';
import type { Recovery } from './quarantine';

/** `type` and `key` come from the storage key, so they hold whatever `text` is. */
export interface StoredEntry {
  type: MutationType;
  key: string;
  text: string;
}

export interface RecoveredEntry {
  mutation?: Mutation;
  recovery: Recovery;
}

export function isQueueEntry({ type, key }: StoredEntry, value: unknown): value is QueueEntry {
  if (!isRecord(value)) return false;
  const { sequence, mutation, failure } = value;
  if (!Number.isInteger(sequence) || (failure !== null && !isRecord(failure))) return false;
  if (!isRecord(mutation) || mutation.type !== type || mutation.key !== key) return false;
  if (type === 'profile') return hasShape(profileUpdateSchema, mutation.patch);
  const { updatedAt, entity, metricEdit } = mutation;
  if (metricEdit !== undefined && !hasShape(metricEditSchema, metricEdit)) return false;
  return isDateText(updatedAt) && (entity === null || hasShape(getEntityDefinition(type).schema, entity));
}

/**
 * Takes each field of `schema` from `payload` where `text` holds it whole, and otherwise from `confirmedEntity`. A list of
 * objects keeps its whole elements, unless the confirmed list is longer. No other value is ever substituted.
 */
function recoverFields(schema: z.ZodObject, payload: Record<string, unknown>, text: string, confirmedEntity?: unknown) {
  // Fields are stored in the schema's order, so the edit itself omitted a field that precedes a readable one.
  const names = Object.keys(schema.shape);
  const readableNames = names.slice(0, names.indexOf(Object.keys(payload).at(-1) ?? '') + 1);
  const fields = mapValues(schema.shape as Record<string, z.ZodType>, (fieldSchema, name) => {
    const value = payload[name];
    const isValid = (candidate: unknown) => fieldSchema.safeParse(candidate).success;
    const isWhole =
      value === undefined ? readableNames.includes(name) : text.includes(`"${name}":${JSON.stringify(value)}`);
    if (isWhole && isValid(value)) return value;

    const confirmedValue = getField(confirmedEntity, name);
    const elements = (Array.isArray(value) ? value : [])
      .filter(isRecord)
      .filter((element) => isValid([element]) && text.includes(JSON.stringify(element)));
    const minLength = Array.isArray(confirmedValue) ? confirmedValue.length : 1;
    return elements.length >= minLength ? elements : confirmedValue;
  });
  return omitBy(fields, isUndefined);
}

/** Rebuilds the mutation of a corrupt entry from its readable part, and takes the rest from `confirmedVersion`. */
export function recoverEntry({ type, key, text }: StoredEntry, confirmedVersion?: EntityVersion): RecoveredEntry {
  const readableMutation = getField(parseJsonPrefix(text), 'mutation');
  const payload = getField(readableMutation, type === 'profile' ? 'patch' : 'entity');
  const getRecovery = (schema: z.ZodType) =>
    schema.safeParse(payload).success && text.includes(JSON.stringify(payload)) ? 'complete' : 'partial';

  if (type === 'profile') {
    const patch = isRecord(payload) ? recoverFields(profileUpdateSchema, payload, text) : {};
    if (Object.keys(patch).length === 0) return { recovery: 'none' };
    return { mutation: { type, key, patch }, recovery: getRecovery(profileUpdateSchema) };
  }

  const updatedAt = salvageValue(
    timestampSchema,
    getField(payload, 'updatedAt'),
    getField(readableMutation, 'updatedAt'),
  );
  if (!updatedAt) return { recovery: 'none' };
  // The entry is already confirmed, or a restore queued the confirmed version.
  if (updatedAt === confirmedVersion?.updatedAt)
    return { mutation: { type, key, ...confirmedVersion }, recovery: 'complete' };
  if (payload === null) return { mutation: { type, key, updatedAt, entity: null }, recovery: 'complete' };
  if (!isRecord(payload)) return { recovery: 'none' };

  const { schema, keyField } = getEntityDefinition(type);
  const confirmedEntity = confirmedVersion?.entity ?? undefined;
  const fields = recoverFields(schema, payload, text, confirmedEntity);
  const entity = schema.safeParse({ ...fields, ...(keyField && { [keyField]: key }), updatedAt }).data as
    Entity | undefined;
  if (!entity) return { recovery: 'none' };
  const metricEdit =
    type === 'metric' ? trackMetricEdit(confirmedEntity as DailyMetric | undefined, entity as DailyMetric) : undefined;
  return { mutation: { ...createChange(type, entity), metricEdit }, recovery: getRecovery(schema) };
}
