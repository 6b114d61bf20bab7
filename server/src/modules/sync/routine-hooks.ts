import { and, eq } from 'drizzle-orm';
import { routineAssignments } from './tables';
import type { EntityHooks } from './write-context';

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
};
