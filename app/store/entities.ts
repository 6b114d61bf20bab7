import type { LocalDate } from '@ironweek/core/dates/local-date';
import {
  type Entity,
  type EntityInput,
  type EntityType,
  getEntityDefinition,
  type MonthlyType,
  type PreloadedType,
  SINGLETON_KEY,
  type SingletonType,
} from '@ironweek/core/sync/registry';
import { sortBy } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findAccount, requireAccount } from '../services/account/current-account';
import { useEngineSelector } from './account-selector';
import { type StorageLoad, useStorageLoad } from './use-storage-load';

const NO_ENTITIES: readonly never[] = [];

export function generateId(): string {
  return randomUUID().toLowerCase();
}

/** The order is unspecified. The array keeps its identity until an entity of `type` changes. */
export function useEntities<Type extends PreloadedType>(type: Type): readonly Entity<Type>[] {
  return useEngineSelector((engine) => engine?.entities.list(type) ?? NO_ENTITIES);
}

export function getEntities<Type extends PreloadedType>(type: Type): readonly Entity<Type>[] {
  return findAccount()?.engine.entities.list(type) ?? NO_ENTITIES;
}

/** Like `useEntity`, and tells an entity whose month is still loading from one that does not exist. */
export function useLoadedEntity<Type extends EntityType>(
  type: Type,
  key: string | null | undefined,
): StorageLoad & { entity: Entity<Type> | undefined } {
  const store = useEngineSelector((engine) => engine?.entities);
  const entity = useEngineSelector((engine) => (key ? engine?.entities.get(type, key) : undefined));
  const load = useMemo(
    () => (store && key && getEntityDefinition(type).isMonthly ? () => store.load(type, key) : null),
    [store, type, key],
  );
  return { entity, ...useStorageLoad(load, entity !== undefined) };
}

export function useEntity<Type extends EntityType>(
  type: Type,
  key: string | null | undefined,
): Entity<Type> | undefined {
  return useLoadedEntity(type, key).entity;
}

export function getEntity<Type extends PreloadedType>(
  type: Type,
  key: string | null | undefined,
): Entity<Type> | undefined {
  return key ? findAccount()?.engine.entities.get(type, key) : undefined;
}

export async function loadEntity<Type extends EntityType>(type: Type, key: string): Promise<Entity<Type> | undefined> {
  return requireAccount().engine.entities.load(type, key);
}

function selectRange<Value extends { date: LocalDate }>(
  entities: readonly Value[],
  startDate: LocalDate,
  endDate: LocalDate,
): Value[] {
  return sortBy(
    entities.filter(({ date }) => date >= startDate && date <= endDate),
    ['date'],
  );
}

/** Loads the entities dated from `startDate` to `endDate`, inclusive, and lists them by date. */
export function useEntitiesInRange<Type extends MonthlyType>(
  type: Type,
  startDate: LocalDate,
  endDate: LocalDate,
): StorageLoad & { entities: readonly Entity<Type>[] } {
  const store = useEngineSelector((engine) => engine?.entities);
  const isLoaded = useEngineSelector(() => store?.isRangeLoaded(type, startDate, endDate) ?? true);
  const entities = useEngineSelector(
    useShallow(() => selectRange<Entity<Type>>(store?.list(type) ?? NO_ENTITIES, startDate, endDate)),
  );
  const load = useMemo(
    () => (store ? () => store.loadRange(type, startDate, endDate) : null),
    [store, type, startDate, endDate],
  );
  return { entities, ...useStorageLoad(load, isLoaded) };
}

/**
 * Validates `input`, sets its `updatedAt` and queues it. Resolves once the queue entry is durable. Rejects with a
 * `ZodError` or a `StorageWriteError`, and then nothing has changed.
 */
export async function saveEntity<Type extends EntityType>(type: Type, input: EntityInput<Type>): Promise<Entity<Type>> {
  return requireAccount().engine.entities.save(type, input);
}

/** Saves the result of `buildInput`, which receives the entity as all earlier writes left it. */
export async function updateEntity<Type extends EntityType>(
  type: Type,
  key: string,
  buildInput: (current: Entity<Type> | undefined) => EntityInput<Type>,
): Promise<Entity<Type>> {
  return requireAccount().engine.entities.update(type, key, buildInput);
}

/** Resolves with the deleted entity, if there was one. Saving it again undoes the deletion. */
export async function deleteEntity<Type extends EntityType>(
  type: Type,
  key: string,
): Promise<Entity<Type> | undefined> {
  return requireAccount().engine.entities.delete(type, key);
}

export function useSingleton<Type extends SingletonType>(type: Type, defaults: EntityInput<Type>): EntityInput<Type> {
  return (
    useEngineSelector((engine) => engine?.entities.get(type, SINGLETON_KEY) as EntityInput<Type> | undefined) ??
    defaults
  );
}

export function getSingleton<Type extends SingletonType>(type: Type, defaults: EntityInput<Type>): EntityInput<Type> {
  return (getEntity(type, SINGLETON_KEY) as EntityInput<Type> | undefined) ?? defaults;
}

export function updateSingleton<Type extends SingletonType>(
  type: Type,
  defaults: EntityInput<Type>,
  patch: Partial<EntityInput<Type>>,
): Promise<Entity<Type>> {
  return updateEntity(type, SINGLETON_KEY, (current) => ({ ...defaults, ...current, ...patch }));
}
