import type { z } from 'zod';
import { achievementSchema } from '../achievements/schemas';
import { customExerciseSchema, favoriteExerciseSchema } from '../exercises/schemas';
import { hydrationSettingsSchema, waterLogSchema } from '../hydration/schemas';
import { injurySchema } from '../injuries/schemas';
import { dailyMetricSchema } from '../metrics/schemas';
import { customFoodSchema, mealEntrySchema, nutritionTargetsSchema } from '../nutrition/schemas';
import { plannerPreferencesSchema, planOverrideSchema, planVersionSchema, timeOffSchema } from '../planner/schemas';
import { routineSchema } from '../routines/schemas';
import { sessionSchema } from '../sessions/schemas';
import { workoutPreferencesSchema } from '../sessions/workout-preferences';
import { appOpenSchema } from '../streak/schemas';

interface EntityOptions<Value> {
  /** The collection's path. An entity is at `<path>/<key>`, a singleton at `path` itself. */
  path: string;
  /** The field that identifies an entity among one user's. Null for a singleton. */
  keyField: (keyof Value & string) | null;
  /** The server lists entities by this field, latest first; by default, by `updatedAt`. */
  sortField?: keyof Value & string;
  /** The response field that names the entity's user; by default, `userId`. */
  ownerField?: 'ownerId';
  /** The phone stores and loads the type by the month of its `date`, and not at launch. */
  isMonthly?: true;
  /** Returns the keys that `entity` refers to, by entity type. The queue sends those entities first. */
  getReferences?(entity: Value): Record<string, (string | null | undefined)[]>;
}

function defineEntity<Schema extends z.ZodObject, const Options extends EntityOptions<z.output<Schema>>>(
  schema: Schema,
  options: Options & EntityOptions<z.output<Schema>>,
): Options & { schema: Schema } {
  return { ...options, schema };
}

const ENTITY_DEFINITIONS = {
  customExercise: defineEntity(customExerciseSchema, {
    path: '/custom-exercises',
    keyField: 'id',
    ownerField: 'ownerId',
  }),
  favoriteExercise: defineEntity(favoriteExerciseSchema, {
    path: '/favorite-exercises',
    keyField: 'exerciseId',
    getReferences: ({ exerciseId }) => ({ customExercise: [exerciseId] }),
  }),
  routine: defineEntity(routineSchema, {
    path: '/routines',
    keyField: 'id',
    ownerField: 'ownerId',
    getReferences: ({ items }) => ({ customExercise: items.map((item) => item.exerciseId) }),
  }),
  planVersion: defineEntity(planVersionSchema, {
    path: '/plan/versions',
    keyField: 'effectiveDate',
    sortField: 'effectiveDate',
    getReferences: ({ days }) => ({ routine: days.map((day) => day.routineId) }),
  }),
  planOverride: defineEntity(planOverrideSchema, {
    path: '/plan/overrides',
    keyField: 'date',
    sortField: 'date',
    getReferences: ({ routineId }) => ({ routine: [routineId] }),
  }),
  timeOff: defineEntity(timeOffSchema, { path: '/plan/time-off', keyField: 'id', sortField: 'startDate' }),
  session: defineEntity(sessionSchema, {
    path: '/sessions',
    keyField: 'id',
    sortField: 'startedAt',
    isMonthly: true,
    getReferences: ({ routineId, sets }) => ({
      routine: [routineId],
      customExercise: sets.map((set) => set.exerciseId),
    }),
  }),
  customFood: defineEntity(customFoodSchema, { path: '/custom-foods', keyField: 'id', ownerField: 'ownerId' }),
  meal: defineEntity(mealEntrySchema, {
    path: '/meals',
    keyField: 'id',
    sortField: 'date',
    isMonthly: true,
    getReferences: ({ foodId }) => ({ customFood: [foodId] }),
  }),
  water: defineEntity(waterLogSchema, { path: '/water', keyField: 'id', sortField: 'at', isMonthly: true }),
  metric: defineEntity(dailyMetricSchema, { path: '/metrics', keyField: 'date', sortField: 'date', isMonthly: true }),
  injury: defineEntity(injurySchema, { path: '/injuries', keyField: 'id', sortField: 'startDate' }),
  appOpen: defineEntity(appOpenSchema, { path: '/app-opens', keyField: 'date', sortField: 'date' }),
  achievement: defineEntity(achievementSchema, { path: '/achievements', keyField: 'code', sortField: 'unlockedAt' }),
  workoutPreferences: defineEntity(workoutPreferencesSchema, { path: '/me/workout-preferences', keyField: null }),
  plannerPreferences: defineEntity(plannerPreferencesSchema, { path: '/me/planner-preferences', keyField: null }),
  hydrationSettings: defineEntity(hydrationSettingsSchema, { path: '/me/hydration-settings', keyField: null }),
  nutritionTargets: defineEntity(nutritionTargetsSchema, { path: '/me/nutrition-targets', keyField: null }),
};

type Definitions = typeof ENTITY_DEFINITIONS;
type TypesWith<Option> = { [Type in EntityType]: Definitions[Type] extends Option ? Type : never }[EntityType];
type EntityByType = { [Type in EntityType]: z.output<Definitions[Type]['schema']> };
type InputByType = { [Type in EntityType]: Omit<z.input<Definitions[Type]['schema']>, 'updatedAt'> };

export type EntityType = keyof Definitions;
export type MonthlyType = TypesWith<{ isMonthly: true }>;
export type SingletonType = TypesWith<{ keyField: null }>;
/** A type that the phone loads completely at launch. */
export type PreloadedType = Exclude<EntityType, MonthlyType>;
export type Entity<Type extends EntityType = EntityType> = EntityByType[Type];
/** What a writer supplies: the entity before defaults, without `updatedAt`. */
export type EntityInput<Type extends EntityType> = InputByType[Type];

/** Every type comes after the types that it refers to. */
export const ENTITY_TYPES = Object.keys(ENTITY_DEFINITIONS) as EntityType[];
export const SINGLETON_KEY = 'default';

export function isEntityType(type: string): type is EntityType {
  return (ENTITY_TYPES as string[]).includes(type);
}

export function getEntityDefinition(
  type: EntityType,
): EntityOptions<Record<string, unknown>> & { schema: z.ZodObject } {
  return ENTITY_DEFINITIONS[type];
}

/** Throws a `ZodError` when `value` is not a valid entity of `type`. */
export function parseEntity<Type extends EntityType>(type: Type, value: unknown): Entity<Type> {
  return getEntityDefinition(type).schema.parse(value) as Entity<Type>;
}

export function getEntityKey(type: EntityType, entity: Record<string, unknown>): string {
  const { keyField } = getEntityDefinition(type);
  return keyField === null ? SINGLETON_KEY : String(entity[keyField]);
}

export function getEntityPath(type: EntityType, key: string): string {
  const { path, keyField } = getEntityDefinition(type);
  return keyField === null ? path : `${path}/${key}`;
}
