import type { RoutineFields } from '../routines/schemas';
import type { PlanOverrideFields, PlanVersionFields, TimeOffFields } from './day-plan';
import type { PlannerContext } from './planner-context';

interface PlanEntities {
  planVersion: PlanVersionFields;
  planOverride: PlanOverrideFields;
  timeOff: TimeOffFields;
  routine: RoutineFields;
}
type PlanEntityType = keyof PlanEntities;
type EntityMaps = { [Type in PlanEntityType]: Map<string, PlanEntities[Type]> };

/** One entity write. A null `value` deletes the entity with that `key`. */
export type PlanChange<Types extends PlanEntityType = PlanEntityType> = {
  [Type in Types]: { type: Type; key: string; value: PlanEntities[Type] | null };
}[Types];

function indexEntities({ plan, routinesById }: PlannerContext): EntityMaps {
  return {
    planVersion: new Map(plan.versions.map((version) => [version.effectiveDate, version])),
    planOverride: new Map(plan.overrides.map((override) => [override.date, override])),
    timeOff: new Map(plan.timeOff.map((range) => [range.id, range])),
    routine: new Map(routinesById),
  };
}

function writeChange<Type extends PlanEntityType>(maps: EntityMaps, { type, key, value }: PlanChange<Type>): void {
  if (value) maps[type].set(key, value);
  else maps[type].delete(key);
}

function invertChange<Type extends PlanEntityType>(
  maps: EntityMaps,
  { type, key }: PlanChange<Type>,
): PlanChange<Type> {
  return { type, key, value: maps[type].get(key) ?? null };
}

/** Returns `context` as it would be after `changes`. */
export function applyPlanChanges<Context extends PlannerContext>(
  context: Context,
  changes: readonly PlanChange[],
): Context {
  const maps = indexEntities(context);
  for (const change of changes) writeChange(maps, change);
  const plan = {
    versions: [...maps.planVersion.values()],
    overrides: [...maps.planOverride.values()],
    timeOff: [...maps.timeOff.values()],
  };
  return { ...context, plan, routinesById: maps.routine };
}

/** Returns the changes that undo `changes`. `context` is the state before they are applied. */
export function invertPlanChanges(context: PlannerContext, changes: readonly PlanChange[]): PlanChange[] {
  const maps = indexEntities(context);
  return changes.map((change) => invertChange(maps, change)).reverse();
}
