import { listRepeatedWorkouts } from '@ironweek/core/routines/repeated-workouts';
import { createItemsFromSession } from '@ironweek/core/routines/routine-from-session';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';
import { generateId, useEntities } from '../../store/entities';
import { loadSession, useSessionSummaries } from '../../store/sessions';
import { useWorkoutPreferences } from '../../store/workout-preferences';
import { Banner } from '../common/Banner';
import { showFailureToast } from '../common/failure-toast';
import { commitPlanChanges } from '../planner/commit-plan-changes';

async function saveAsRoutines(workouts: readonly { id: string; name: string }[], restSec: number): Promise<void> {
  const routines: RoutineFields[] = [];
  for (const { id, name } of workouts) {
    const session = await loadSession(id);
    const items = session ? createItemsFromSession(session, restSec) : [];
    if (items.length > 0) routines.push({ id: generateId(), name, items });
  }
  await commitPlanChanges(
    routines.map((routine) => ({ type: 'routine', key: routine.id, value: routine })),
    i18n.t('routines.repeated.saved', { count: routines.length }),
  );
}

/** Offers to make routines of the workouts that recur in the history, since other apps export no routines. */
export function RepeatedWorkoutsBanner() {
  const { t } = useTranslation();
  const summaries = useSessionSummaries();
  const routines = useEntities('routine');
  const { defaultRestSec } = useWorkoutPreferences();
  const [isSaving, setIsSaving] = useState(false);
  const workouts = useMemo(() => listRepeatedWorkouts(summaries, routines), [summaries, routines]);
  if (isSaving || workouts.length === 0) return null;

  function saveWorkouts(): void {
    setIsSaving(true);
    saveAsRoutines(workouts, defaultRestSec)
      .catch(showFailureToast)
      .finally(() => setIsSaving(false));
  }

  const count = workouts.length;
  return (
    <Banner
      icon={ClipboardList}
      title={t('routines.repeated.title', { count })}
      message={formatList(workouts.map(({ name }) => name))}
      action={{ label: t('routines.repeated.save', { count }), onPress: saveWorkouts }}
    />
  );
}
