import { addDays } from '@ironweek/core/dates/local-date';
import { useEntitiesInRange } from '../store/entities';
import { useToday } from '../store/today';

/** Loads the water logs that decide which reminders are skipped. */
export function useReminderWaterLogs() {
  const today = useToday();
  return useEntitiesInRange('water', addDays(today, -1), addDays(today, 1));
}
