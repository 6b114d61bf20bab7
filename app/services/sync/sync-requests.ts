import { type ProfileUpdate, type User, userSchema } from '@ironweek/core/accounts/user';
import { timestampSchema } from '@ironweek/core/common/field-schemas';
import type { Page } from '@ironweek/core/common/pagination';
import { mergeMetrics } from '@ironweek/core/metrics/merge-metrics';
import type { DailyMetric } from '@ironweek/core/metrics/schemas';
import { type ChangePage, changePageSchema, createChange, type EntityChange } from '@ironweek/core/sync/changes';
import { type Entity, getEntityPath, isEntityType, parseEntity } from '@ironweek/core/sync/registry';
import { isEqual } from 'es-toolkit/predicate';

import type { SendRequest } from '../api/http-client';
import type { EntityMutation } from './mutation-queue';

interface WriteResponse {
  deleted?: boolean;
  updatedAt?: string;
  /** A session's response nests the entity beside its records and streak. */
  session?: WriteResponse;
}

/** All phones log a day's metrics in one entity, so replacing it whole would lose the fields that another one set. */
async function mergeWithStoredVersion(
  request: SendRequest,
  { metricEdit, ...change }: EntityMutation,
): Promise<EntityChange> {
  if (!metricEdit) return change;
  // Unlike the entity's own path, the list has no error status for a day without metrics.
  const { items } = await request<Page<unknown>>({ url: '/metrics', params: { date: change.key } });
  if (items.length === 0) return change;
  return createChange(
    'metric',
    mergeMetrics(change.entity as DailyMetric, metricEdit, parseEntity('metric', items[0])),
  );
}

/** Returns the version that the server holds afterwards: that of `mutation`, unless it was outdated or adjusted. */
export async function sendChange(request: SendRequest, mutation: EntityMutation): Promise<EntityChange> {
  const change = await mergeWithStoredVersion(request, mutation);
  const { type, key, entity, updatedAt } = change;
  const url = getEntityPath(type, key);
  const response = await request<WriteResponse | ''>(
    entity ? { method: 'PUT', url, data: entity } : { method: 'DELETE', url, params: { updatedAt } },
  );
  if (!response && !entity) return change;

  const stored: WriteResponse = response ? (response.session ?? response) : {};
  if (stored.deleted) return { type, key, updatedAt: timestampSchema.parse(stored.updatedAt), entity: null };
  const storedChange = createChange(type, parseEntity(type, stored));
  return isEqual(storedChange, change) ? change : storedChange;
}

export async function sendProfileUpdate(request: SendRequest, patch: ProfileUpdate): Promise<User> {
  return userSchema.parse(await request({ method: 'PATCH', url: '/me', data: patch }));
}

export async function fetchChanges(
  request: SendRequest,
  cursor: string | null,
): Promise<Omit<ChangePage, 'items'> & { changes: EntityChange[] }> {
  const { items, ...page } = changePageSchema.parse(
    await request({ url: '/sync/changes', params: { cursor, limit: 100 } }),
  );
  // The server validated each entity when it was written.
  const changes = items.flatMap(({ type, key, updatedAt, entity }) =>
    isEntityType(type) ? [{ type, key, updatedAt, entity: entity as Entity | null }] : [],
  );
  return { ...page, changes };
}
