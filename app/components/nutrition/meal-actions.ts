import type { FoodSnapshot, MealSlot } from '@ironweek/core/nutrition/meal-entries';
import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import { i18n } from '../../locales/i18n';
import { formatFoodNames, shortenFoodName } from '../../locales/nutrition-formats';
import { deleteEntity, generateId, saveEntity } from '../../store/entities';
import { showUndoToast } from '../common/toast';

/** A caller that can retry after a failed save passes `id`, so that no food is logged twice. */
type NewMealEntry = FoodSnapshot & Partial<Pick<MealEntry, 'id' | 'photoUrl'>>;

export async function addMealEntries({ date, meal }: MealSlot, foods: readonly NewMealEntry[]): Promise<void> {
  const nowMs = Date.now();
  const entries = await Promise.all(
    foods.map(({ id = generateId(), ...food }, index) =>
      saveEntity('meal', { ...food, id, date, meal, loggedAt: new Date(nowMs + index).toISOString() }),
    ),
  );
  showUndoToast(i18n.t('nutrition.entries.added', { count: entries.length, name: formatFoodNames(entries) }), () =>
    Promise.all(entries.map(({ id }) => deleteEntity('meal', id))),
  );
}

/** The copies do not share the photo, which shows another day's plate. */
export function copyMealEntries(slot: MealSlot, entries: readonly MealEntry[]): Promise<void> {
  return addMealEntries(
    slot,
    entries.map((entry) => ({ ...entry, id: generateId(), photoUrl: null })),
  );
}

export async function deleteMealEntry(entry: MealEntry): Promise<void> {
  await deleteEntity('meal', entry.id);
  showUndoToast(i18n.t('nutrition.entries.deleted', { name: shortenFoodName(entry.label) }), () =>
    saveEntity('meal', entry),
  );
}
