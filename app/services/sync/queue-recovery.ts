import { profileUpdateSchema } from '@ironweek/core/accounts/user';
import { timestampSchema } from '@ironweek/core/common/field-schemas';
import { metricEditSchema } from '@ironweek/core/metrics/merge-metrics';
import { computeUpdatedAt, createChange, type EntityVersion } from '@ironweek/core/sync/changes';
import { type Entity, getEntityDefinition } from '@ironweek/core/sync/registry';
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

/** Rebuilds the mutation of a corrupt entry from its readable part, and takes the rest from `confirmedVersion`. */
export function recoverEntry(
  { type, key, text }: StoredEntry,
  confirmedVersion: EntityVersion | undefined,
  nowMs: number,
): RecoveredEntry {
  const readableMutation = getField(parseJsonPrefix(text), 'mutation');
  const payload = getField(readableMutation, type === 'profile' ? 'patch' : 'entity');
  const getRecovery = (schema: z.ZodType) =>
    schema.safeParse(payload).success && text.includes(JSON.stringify(payload)) ? 'complete' : 'partial';

  if (type === 'profile') {
    const patch = salvageValue(profileUpdateSchema, payload) ?? {};
    if (Object.keys(patch).length === 0) return { recovery: 'none' };
    return { mutation: { type, key, patch }, recovery: getRecovery(profileUpdateSchema) };
  }

  const updatedAt =
    salvageValue(timestampSchema, getField(payload, 'updatedAt'), getField(readableMutation, 'updatedAt')) ??
    computeUpdatedAt(nowMs, confirmedVersion?.updatedAt);
  if (payload === null) return { mutation: { type, key, updatedAt, entity: null }, recovery: 'complete' };
  if (!isRecord(payload)) return { recovery: 'none' };

  const { schema, keyField } = getEntityDefinition(type);
  const readableEntity = { ...payload, ...(keyField && { [keyField]: key }), updatedAt };
  const entity = salvageValue(schema, readableEntity, confirmedVersion?.entity) as Entity | undefined;
  return entity ? { mutation: createChange(type, entity), recovery: getRecovery(schema) } : { recovery: 'none' };
}
