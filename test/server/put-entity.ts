import { getEntityKey, getEntityPath, type Entity, type EntityType } from '@ironweek/core/sync/registry';
import type { ApiClient } from '@ironweek/dev/server/api-client';
import { buildEntity } from '../fixtures/entities';

export async function putTestEntity<Type extends EntityType>(
  owner: ApiClient,
  type: Type,
  overrides?: Partial<Entity<Type>>,
): Promise<Entity<Type>> {
  const entity = buildEntity(type, overrides);
  const { status } = await owner.put(getEntityPath(type, getEntityKey(type, entity)), entity);
  if (status !== 200) throw new Error(`saving the ${type} answered ${status}`);
  return entity;
}
