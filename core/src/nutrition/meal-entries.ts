import { groupBy, sortBy, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { LocalDate } from '../dates/local-date';
import { averageMacros, computeDensity, computeMacros, sumMacros, type NutrientDensity } from './macros';
import type { CustomFood, Food, Macros, MealEntry, MealType, Portion } from './schemas';

/** A food counts as recent for this many days after it was logged. */
export const RECENT_DAY_COUNT = 30;
const DEFAULT_GRAMS = 100;
const DEFAULT_PORTION_RANGE_GRAMS = { min: 1, max: 400 };

/** One meal of one day. */
export type MealSlot = Pick<MealEntry, 'date' | 'meal'>;
export type FoodAmount = Pick<MealEntry, 'grams' | 'portion'>;
export type FoodSnapshot = Macros & FoodAmount & Pick<MealEntry, 'foodId' | 'label' | 'source'>;

/** A catalog food, a custom food or an earlier entry, with the amount to offer first. */
export interface FoodOption extends Pick<MealEntry, 'foodId' | 'label' | 'source'> {
  density: NutrientDensity;
  portions: Portion[];
  amount: FoodAmount;
}

export function createOptionFromFood(food: Omit<Food, 'ownerId'>, source: 'catalog' | 'custom'): FoodOption {
  const { min, max } = DEFAULT_PORTION_RANGE_GRAMS;
  const portion = food.portions.find(({ grams }) => source === 'custom' || (grams >= min && grams <= max));
  const amount = { grams: portion?.grams ?? DEFAULT_GRAMS, portion };
  return { foodId: food.id, label: food.name, source, density: food, portions: food.portions, amount };
}

export function createOptionFromSnapshot(snapshot: FoodSnapshot): FoodOption {
  const { foodId, label, source, grams, portion } = snapshot;
  const portions = portion ? [portion] : [];
  return { foodId, label, source, density: computeDensity(snapshot), portions, amount: { grams, portion } };
}

export function createSnapshot(option: FoodOption, { grams, portion }: FoodAmount = option.amount): FoodSnapshot {
  const { foodId, label, source, density } = option;
  return { foodId, label, source, grams, portion, ...computeMacros(density, grams) };
}

export function getOptionKey({ foodId, label }: Pick<FoodOption, 'foodId' | 'label'>): string {
  return foodId ?? `label:${label.toLowerCase()}`;
}

/** Sorts oldest first. */
function sortMealEntries(entries: readonly MealEntry[]): MealEntry[] {
  return sortBy(entries, ['date', (entry) => entry.loggedAt ?? entry.updatedAt, 'id']);
}

export function selectMealEntries(entries: readonly MealEntry[], meal: MealType): MealEntry[] {
  return sortMealEntries(entries.filter((entry) => entry.meal === meal));
}

/**
 * Lists each food of `entries` once with its latest amount, latest first, starting with the foods eaten at `meal`. A
 * custom food has its current values, and is omitted once it is deleted.
 */
export function listRecentOptions(
  entries: readonly MealEntry[],
  meal: MealType,
  customFoods: readonly CustomFood[],
): FoodOption[] {
  const rankedEntries = sortBy(sortMealEntries(entries).reverse(), [(entry) => Number(entry.meal !== meal)]);
  return uniqBy(rankedEntries, getOptionKey).flatMap((entry) => {
    const option = createOptionFromSnapshot(entry);
    if (entry.source !== 'custom' || !entry.foodId) return option;
    const food = customFoods.find(({ id }) => id === entry.foodId);
    if (!food) return [];
    const isPortionCurrent = !entry.portion || food.portions.some((portion) => isEqual(portion, entry.portion));
    return { ...createOptionFromFood(food, 'custom'), ...(isPortionCurrent && { amount: option.amount }) };
  });
}

export interface LoggedDay {
  date: LocalDate;
  entries: MealEntry[];
  totals: Macros;
}

/** Groups `entries` by date, oldest first. */
export function listLoggedDays(entries: readonly MealEntry[]): LoggedDay[] {
  return Object.entries(groupBy(sortMealEntries(entries), (entry) => entry.date)).map(([date, dayEntries]) => ({
    date,
    entries: dayEntries,
    totals: sumMacros(dayEntries),
  }));
}

/** Averages the days before `today`, because a day in progress or planned ahead is incomplete. Null without such a day. */
export function averageFinishedDays(days: readonly Pick<LoggedDay, 'date' | 'totals'>[], today: LocalDate) {
  const totals = days.filter(({ date }) => date < today).map((day) => day.totals);
  return totals.length > 0 ? { dayCount: totals.length, macros: averageMacros(totals) } : null;
}

/** Returns the meal to preselect at `hour` (0 to 23). */
export function suggestMealType(hour: number): MealType {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}
