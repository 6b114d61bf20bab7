import { deleteRoutine, getRoutineSchedule } from '@ironweek/core/planner/routine-schedule';
import { createUniqueName } from '@ironweek/core/routines/routine-name';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import { getPlannerContext } from '../../hooks/use-planner-context';
import { formatDate, formatWeekday } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';
import { generateId, getEntities } from '../../store/entities';
import { requestConfirmation } from '../common/confirmation';
import { commitPlanChanges } from '../planner/commit-plan-changes';

export function saveRoutine(routine: RoutineFields, undoMessage?: string): Promise<boolean> {
  return commitPlanChanges([{ type: 'routine', key: routine.id, value: routine }], undoMessage);
}

export async function duplicateRoutine({ name, items }: RoutineFields): Promise<void> {
  const copy = { id: generateId(), name: createUniqueName(name, getEntities('routine')), items };
  await saveRoutine(copy, i18n.t('routines.created', { name: copy.name }));
}

/** Deletes `routine`, after a confirmation that names its plan days if it has any. */
export async function requestRoutineDeletion({ id, name }: RoutineFields): Promise<void> {
  const { weekdays, dates } = getRoutineSchedule(getPlannerContext(), id);
  const affectedDays = [
    ...weekdays.map((weekday, index) =>
      index === 0 ? i18n.t('routines.deletion.everyWeekday', { day: formatWeekday(weekday) }) : formatWeekday(weekday),
    ),
    ...dates.map((date) => formatDate(date, 'withWeekday')),
  ];
  const isConfirmed =
    affectedDays.length === 0 ||
    (await requestConfirmation({
      title: i18n.t('routines.deletion.title', { name }),
      message: i18n.t('routines.deletion.message', { days: formatList(affectedDays) }),
      confirmLabel: i18n.t('routines.deletion.confirm'),
      isDestructive: true,
    }));
  if (isConfirmed)
    await commitPlanChanges(deleteRoutine(getPlannerContext(), id), i18n.t('routines.deletion.done', { name }));
}
