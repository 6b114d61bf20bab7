import { getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import type { WaterLog } from '@ironweek/core/hydration/schemas';
import { i18n } from '../../locales/i18n';
import { formatNumber } from '../../locales/number-formats';
import { deleteEntity, generateId, saveEntity } from '../../store/entities';
import { getToday } from '../../store/today';
import { showUndoToast } from '../common/toast';

/** A log for another day is timed at noon of that day, so it does not postpone the next reminder. */
export async function addWater(date: LocalDate, ml: number): Promise<void> {
  const at = (date === getToday() ? new Date() : getDeviceInstant(date)).toISOString();
  const { id } = await saveEntity('water', { id: generateId(), date, at, ml });
  showUndoToast(i18n.t('hydration.added', { amount: formatNumber(ml) }), () => deleteEntity('water', id));
}

export async function removeWater(log: WaterLog): Promise<void> {
  await deleteEntity('water', log.id);
  showUndoToast(i18n.t('hydration.removed', { amount: formatNumber(log.ml) }), () => saveEntity('water', log));
}
