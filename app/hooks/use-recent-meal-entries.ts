import { addDays } from '@ironweek/core/dates/local-date';
import { RECENT_DAY_COUNT } from '@ironweek/core/nutrition/meal-entries';
import { useEntitiesInRange } from '../store/entities';
import { useToday } from '../store/today';

export function useRecentMealEntries() {
  const today = useToday();
  return useEntitiesInRange('meal', addDays(today, -RECENT_DAY_COUNT), today);
}
