import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import type { Routine } from '@ironweek/core/routines/schemas';
import { ENGLISH_FOCUS_NAMES, type RoutineFocus } from '@ironweek/core/suggestions/routine-templates';
import { suggestRoutine } from '@ironweek/core/suggestions/suggest-routine';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/database';
import { getUser } from '../accounts/users';
import { listEntities } from '../sync/queries';

export async function suggestRoutineForUser(
  executor: Executor,
  userId: string,
  options: { focus?: RoutineFocus; seed?: number },
): Promise<Routine & { ownerId: string }> {
  const [user, injuries] = await Promise.all([getUser(executor, userId), listEntities(executor, userId, 'injury')]);
  const { focus, items } = suggestRoutine({ ...options, exercises: CATALOG_EXERCISES, profile: { ...user, injuries } });
  return {
    id: randomUUID(),
    ownerId: userId,
    name: ENGLISH_FOCUS_NAMES[focus],
    items,
    assignedByCoachId: null,
    updatedAt: new Date().toISOString(),
  };
}
