import type { LocalDate } from '@ironweek/core/dates/local-date';
import { DEFAULT_HYDRATION_SETTINGS } from '@ironweek/core/hydration/schemas';
import { sumWaterMl } from '@ironweek/core/hydration/water-totals';
import { useEntitiesInRange, useSingleton } from '../store/entities';

export function useWaterDay(date: LocalDate) {
  const { entities: logs } = useEntitiesInRange('water', date, date);
  const { targetMl, remindersEnabled } = useSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS);
  return { logs, remindersEnabled, progress: { totalMl: sumWaterMl(logs), targetMl } };
}
