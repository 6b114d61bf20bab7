import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { addDays, getWeekday } from '@ironweek/core/dates/local-date';
import { applyWeek } from '@ironweek/core/planner/apply-week';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import { suggestWeek, type SuggestedWeek, type SuggestedWeekRoutine } from '@ironweek/core/suggestions/suggest-week';
import { xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { commitPlanChanges } from '../components/planner/commit-plan-changes';
import { i18n } from '../locales/i18n';
import { useUser } from '../store/account';
import { generateId } from '../store/entities';
import { useEditableSuggestion } from './use-editable-suggestion';
import { getPlannerContext, usePlannerContext } from './use-planner-context';
import { useTrainingProfile } from './use-training-profile';

export interface WeekSuggestionState {
  week: SuggestedWeek;
  selectedWeekdays: readonly number[];
  toggleWeekday: (weekday: number) => void;
  replaceItems: (routineIndex: number, items: RoutineItem[]) => void;
  regenerateWeek: () => void;
  /** Saves the routines and the plan. Resolves to whether that succeeded. */
  saveWeek: (undoMessage?: string) => Promise<boolean>;
}

export function getSuggestedName({ focus, variantLabel }: SuggestedWeekRoutine): string {
  return [i18n.t(`routines.focus.${focus}`), variantLabel].filter(Boolean).join(' ');
}

/** The state of "Plan my week". Until the user picks weekdays, the first workout is on the first day still open. */
export function useWeekSuggestion(): WeekSuggestionState {
  const { trainingDaysPerWeek } = useUser();
  const profile = useTrainingProfile();
  const { today, sessionsByDate } = usePlannerContext();
  const [seed, setSeed] = useState(0);
  const [pickedWeekdays, setPickedWeekdays] = useState<number[] | null>(null);
  const startWeekday = getWeekday(addDays(today, sessionsByDate.has(today) ? 1 : 0));
  const trainingDays = pickedWeekdays ?? trainingDaysPerWeek;

  const generatedWeek = useMemo(
    () => suggestWeek({ exercises: CATALOG_EXERCISES, profile, seed, trainingDays, startWeekday }),
    [profile, seed, trainingDays, startWeekday],
  );
  const [week, setWeek] = useEditableSuggestion(generatedWeek);
  const selectedWeekdays = pickedWeekdays ?? week.routines.flatMap((routine) => routine.weekdays);

  function saveWeek(undoMessage?: string) {
    const schedule = week.routines.map((suggested) => ({
      routine: { id: generateId(), name: getSuggestedName(suggested), items: suggested.items },
      weekdays: suggested.weekdays,
    }));
    return commitPlanChanges(applyWeek(getPlannerContext(), schedule), undoMessage);
  }

  return {
    week,
    selectedWeekdays,
    saveWeek,
    toggleWeekday: (weekday) => setPickedWeekdays(xor(selectedWeekdays, [weekday])),
    replaceItems: (routineIndex, items) =>
      setWeek({
        ...week,
        routines: week.routines.map((routine, index) => (index === routineIndex ? { ...routine, items } : routine)),
      }),
    regenerateWeek: () => setSeed(seed + 1),
  };
}
