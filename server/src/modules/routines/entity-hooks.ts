import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { routineAssignments } from '../sync/tables';
import type { EntityHooks } from '../sync/write-context';
import { unassignDeletedRoutines } from './plan-days';

export const routineHooks: EntityHooks<'routine'> = {
  /** Only a server-side write sets `assignedByCoachId`; a client can neither set nor clear it. */
  async prepareEntity({ transaction, user, origin }, routine) {
    const { traineeId, routineId } = routineAssignments;
    if (origin === 'server' && routine.assignedByCoachId) {
      const coachId = routine.assignedByCoachId;
      await transaction
        .insert(routineAssignments)
        .values({ traineeId: user.id, routineId: routine.id, coachId })
        .onConflictDoUpdate({ target: [traineeId, routineId], set: { coachId } });
      return routine;
    }
    const [assignment] = await transaction
      .select()
      .from(routineAssignments)
      .where(and(eq(traineeId, user.id), eq(routineId, routine.id)));
    return { ...routine, assignedByCoachId: assignment?.coachId ?? null };
  },
  handleChanges: unassignDeletedRoutines,
};

export const timeOffHooks: EntityHooks<'timeOff'> = {
  /** A past `startDate` is accepted, because the range can have waited in an offline queue. */
  prepareEntity(_context, timeOff) {
    const { startDate, endDate } = timeOff;
    if (endDate >= startDate) return timeOff;
    throw new ApiError('invalid_request', `endDate must not precede startDate ${startDate}, received ${endDate}`);
  },
};
