import type { LocalDate } from '@ironweek/core/dates/local-date';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import { reassignRoutineDays } from '@ironweek/core/planner/routine-schedule';
import type { DayAssignment } from '@ironweek/core/planner/schemas';
import { computeUpdatedAt } from '@ironweek/core/sync/changes';
import { clamp } from 'es-toolkit/math';
import { findEntity, findVersions, listEntities } from '../sync/queries';
import { applyClientChange } from '../sync/service';
import type { AppliedChange, EntityHooks, EntityOwner, WriteContext } from '../sync/write-context';

function getDeletionDate(user: EntityOwner, deletedAt: string): LocalDate {
  const deletedAtMs = clamp(Date.parse(deletedAt), Date.parse(user.createdAt), Date.now());
  return getDateInTimeZone(new Date(deletedAtMs), user.timeZone);
}

/**
 * Turns the upcoming plan days of each deleted routine into rest, unless the client already did. The writes carry the
 * earliest possible `updatedAt`, so a later plan edit that is still queued on a phone wins.
 */
export async function unassignDeletedRoutines(
  { transaction, user }: WriteContext,
  changes: AppliedChange<'routine'>[],
): Promise<void> {
  for (const deletion of changes.filter((change) => change.previousEntity && !change.entity)) {
    const today = getDeletionDate(user, deletion.updatedAt);
    const versions = await listEntities(transaction, user.id, 'planVersion');
    const overrides = await listEntities(transaction, user.id, 'planOverride', { from: today });
    const plan = { versions, overrides, timeOff: [] };
    for (const { type, key, value } of reassignRoutineDays({ today, plan }, deletion.key, null)) {
      const stored = await findEntity(transaction, user.id, type, key);
      const updatedAt = computeUpdatedAt(Date.parse(deletion.updatedAt), stored?.updatedAt);
      await applyClientChange(transaction, user.id, { type, key, updatedAt, entity: value && { ...value, updatedAt } });
    }
  }
}

/** A phone that has not pulled a deletion still plans the routine. Returns `days` with rest in place of it. */
async function replaceDeletedRoutines<Day extends DayAssignment>(
  { transaction, user }: WriteContext,
  days: Day[],
  date: LocalDate,
): Promise<Day[]> {
  const routineIds = days.flatMap(({ routineId }) => routineId ?? []);
  const routineVersions = await findVersions(transaction, user.id, 'routine', routineIds);
  return days.map((day) => {
    const version = routineVersions.get(day.routineId ?? '');
    const isDeleted = version?.entity === null && getDeletionDate(user, version.updatedAt) <= date;
    return isDeleted ? { ...day, routineId: null, isRest: true } : day;
  });
}

export const planVersionHooks: EntityHooks<'planVersion'> = {
  prepareEntity: async (context, version) => ({
    ...version,
    days: await replaceDeletedRoutines(context, version.days, version.effectiveDate),
  }),
};

export const planOverrideHooks: EntityHooks<'planOverride'> = {
  prepareEntity: async (context, override) =>
    (await replaceDeletedRoutines(context, [override], override.date))[0] ?? override,
};
