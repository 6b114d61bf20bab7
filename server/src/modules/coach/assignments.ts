import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { AssignedRoutine } from '@ironweek/core/coach/clients';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { CustomExercise } from '@ironweek/core/exercises/schemas';
import type { Routine, RoutineItem } from '@ironweek/core/routines/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { roundToLoadableKg } from '@ironweek/core/workout/loadable-weight';
import { and, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { v5 as deriveUuid } from 'uuid';
import { ApiError } from '../../common/api-error';
import { getSingleRow, type Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import type { ServerContext } from '../../server-context';
import { createDenial, type Viewer } from '../access/service';
import { getUser } from '../accounts/users';
import { lockUserPair } from '../community/relationships';
import { sendNotification } from '../notifications/service';
import { findEntity, findVersions } from '../sync/queries';
import { saveEntities } from '../sync/service';
import { requireClientAccess } from './client-access';
import { recordScopeUse } from './links';
import { assignedVersions } from './tables';

/** Changing it would make every later assignment create a second copy. */
const COPY_ID_NAMESPACE = '6f0b3c52-8a4e-4d17-9c61-2e7d5b90a3f8';
const keyset = defineKeyset('desc', [assignedVersions.assignedAt, assignedVersions.routineId], timestampKeySchema);

async function getCustomExercises(executor: Executor, coachId: string, routine: Routine): Promise<CustomExercise[]> {
  const exerciseIds = uniq(routine.items.map((item) => item.exerciseId)).filter((id) => !getCatalogExercise(id));
  const versions = await findVersions(executor, coachId, 'customExercise', exerciseIds);
  return exerciseIds.map((exerciseId) => {
    const exercise = versions.get(exerciseId)?.entity;
    if (exercise) return exercise;
    throw new ApiError('unknown_routine_exercise', `exercise ${exerciseId} is neither in the catalog nor the caller's`);
  });
}

function roundTargetWeight(
  item: RoutineItem,
  customExercises: readonly CustomExercise[],
  unit: WeightUnit,
): RoutineItem {
  if (!item.targetWeightKg) return item;
  const exercise = getCatalogExercise(item.exerciseId) ?? customExercises.find(({ id }) => id === item.exerciseId);
  return { ...item, targetWeightKg: roundToLoadableKg(item.targetWeightKg, exercise?.equipment[0] ?? null, unit) };
}

/** The id of a copy derives from that of its source, so a repeated assignment replaces the copies. */
async function copyRoutine(transaction: Executor, coachId: string, traineeId: string, routine: Routine) {
  const deriveCopyId = (sourceId: string) => deriveUuid(`${coachId}:${traineeId}:${sourceId}`, COPY_ID_NAMESPACE);
  const exercises = await getCustomExercises(transaction, coachId, routine);
  const exerciseCopies = exercises.map((exercise) => ({ ...exercise, id: deriveCopyId(exercise.id), archived: false }));
  await saveEntities(transaction, traineeId, 'customExercise', exerciseCopies);

  const { units } = await getUser(transaction, traineeId);
  const hasSameUnits = units === (await getUser(transaction, coachId)).units;
  const sourceItems = routine.items.map((item) => (hasSameUnits ? item : roundTargetWeight(item, exercises, units)));

  // The coach's targets, and not the trainee's last performance, then prefill the next workout.
  const targetEditedAt = new Date().toISOString();
  const items = sourceItems.map(({ exerciseId, ...item }) => ({
    ...item,
    exerciseId: getCatalogExercise(exerciseId) ? exerciseId : deriveCopyId(exerciseId),
    targetEditedAt,
  }));
  const copy = { id: deriveCopyId(routine.id), name: routine.name, items, assignedByCoachId: coachId };
  return getSingleRow(await saveEntities(transaction, traineeId, 'routine', [copy]));
}

/** Copies the coach's routine and its custom exercises to the trainee, and returns the copy of the routine. */
export async function assignRoutine(
  context: ServerContext,
  coach: Viewer,
  traineeId: string,
  routineId: string,
): Promise<Routine> {
  const coachId = coach.id;
  const copy = await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, coachId, traineeId);
    await requireClientAccess(transaction, coach, traineeId, 'routine_assignment');
    const routine = await findEntity(transaction, coachId, 'routine', routineId);
    if (!routine) throw createDenial('routine');

    const savedCopy = await copyRoutine(transaction, coachId, traineeId, routine);
    const version = { routineUpdatedAt: routine.updatedAt, assignedAt: new Date().toISOString() };
    await transaction
      .insert(assignedVersions)
      .values({ coachId, traineeId, routineId, ...version })
      .onConflictDoUpdate({
        target: [assignedVersions.coachId, assignedVersions.traineeId, assignedVersions.routineId],
        set: version,
      });
    await recordScopeUse(transaction, coachId, [traineeId], 'assign_routines');
    return savedCopy;
  });
  await sendNotification(context, {
    type: 'routine_assigned',
    recipientId: traineeId,
    actorId: coachId,
    routineId: copy.id,
  });
  return copy;
}

export async function listAssignedRoutines(
  executor: Executor,
  coachId: string,
  traineeId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AssignedRoutine>> {
  const isPair = and(eq(assignedVersions.coachId, coachId), eq(assignedVersions.traineeId, traineeId));
  const rows = await executor
    .select()
    .from(assignedVersions)
    .where(and(isPair, keyset.buildCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.assignedAt, row.routineId]);
}
