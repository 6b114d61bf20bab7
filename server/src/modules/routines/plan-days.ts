import { clampNumber } from '@ironweek/core/common/math';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import { reassignRoutineDays } from '@ironweek/core/planner/routine-schedule';
import { listEntities } from '../sync/queries';
import { applyClientChange } from '../sync/service';
import type { AppliedChange, WriteContext } from '../sync/write-context';

/**
 * Turns the upcoming plan days of each deleted routine into rest, unless the client already did. The writes carry the
 * deletion's `updatedAt`, so a plan edit made after it still wins.
 */
export async function restDaysOfDeletedRoutines(
  { transaction, user }: WriteContext,
  changes: AppliedChange<'routine'>[],
): Promise<void> {
  for (const { key: routineId, updatedAt } of changes.filter((change) => change.previousEntity && !change.entity)) {
    const today = getDateInTimeZone(
      new Date(clampNumber(Date.parse(updatedAt), Date.parse(user.createdAt), Date.now())),
      user.timeZone,
    );
    const versions = await listEntities(transaction, user.id, 'planVersion');
    const overrides = await listEntities(transaction, user.id, 'planOverride', { from: today });
    const plan = { versions, overrides, timeOff: [] };
    for (const { type, key, value } of reassignRoutineDays({ today, plan }, routineId, null)) {
      await applyClientChange(transaction, user.id, { type, key, updatedAt, entity: value && { ...value, updatedAt } });
    }
  }
}
