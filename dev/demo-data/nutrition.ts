import { randomUUID } from 'node:crypto';
import { roundToDecimals } from '@ironweek/core/common/math';
import { addDays, getDeviceInstant, listDates, type LocalDate } from '@ironweek/core/dates/local-date';
import { createOptionFromFood, createSnapshot } from '@ironweek/core/nutrition/meal-entries';
import { mealTypeSchema } from '@ironweek/core/nutrition/schemas';
import type { EntityInput } from '@ironweek/core/sync/registry';
import type { Database } from '@ironweek/server/database/database';
import { matchCatalogFood } from '@ironweek/server/modules/foods/service';
import { saveEntities } from '@ironweek/server/modules/sync/service';
import { memoize } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import type { DemoDataLoader } from './demo-context';
import { DEMO_MEALS } from './demo-meals';
import type { RandomSource } from './random-source';

const DIARY_DAY_COUNT = 21;
const WATER_TIMES = ['07:30', '10:15', '12:45', '16:00', '19:30'];
const TARGETS = { kcal: 2600, proteinG: 170, carbsG: 300, fatG: 80 };
const CUSTOM_FOODS = [
  {
    name: 'Vanilla whey',
    kcalPer100g: 400,
    proteinG: 80,
    carbsG: 8,
    fatG: 5,
    portions: [{ label: 'scoop', grams: 30 }],
  },
  {
    name: 'Sunday chili',
    kcalPer100g: 118,
    proteinG: 10,
    carbsG: 10.5,
    fatG: 4,
    portions: [{ label: 'bowl', grams: 400 }],
  },
];

/** Builds four meals of catalog foods for each of `dates`. The last date always has the same foods. */
export async function buildDemoMeals(database: Database, dates: LocalDate[], random: RandomSource) {
  const findFood = memoize((query: string) => matchCatalogFood(database, query));
  const entries: EntityInput<'meal'>[] = [];
  for (const date of dates) {
    for (const meal of mealTypeSchema.options) {
      const menus = date === dates.at(-1) ? DEMO_MEALS[meal].slice(0, 1) : DEMO_MEALS[meal];
      for (const [query, typicalGrams] of Object.entries(random.drawItem(menus))) {
        const food = await findFood(query);
        if (!food) throw new Error(`no catalog food matches "${query}"`);
        const grams = 5 * Math.round((typicalGrams * random.drawNumber(0.85, 1.2)) / 5);
        const loggedAt = new Date(getDeviceInstant(date, '00:00').getTime() + entries.length).toISOString();
        entries.push({
          id: randomUUID(),
          date,
          meal,
          loggedAt,
          ...createSnapshot(createOptionFromFood(food, 'catalog'), { grams }),
        });
      }
    }
  }
  return entries;
}

function buildWaterLogs(date: LocalDate, amountsMl: number[]): EntityInput<'water'>[] {
  return amountsMl.map((ml, index) => {
    const atMs = Math.min(Date.now(), getDeviceInstant(date, WATER_TIMES[index]).getTime());
    return { id: randomUUID(), date, at: new Date(atMs).toISOString(), ml };
  });
}

/** Describes a slow gain in weight, with daily noise and some missed days. */
function buildMetrics(dates: LocalDate[], random: RandomSource): EntityInput<'metric'>[] {
  const metrics = dates.map((date, index) => {
    const progress = index / dates.length;
    const sleepHours = random.drawInteger(12, 17) / 2;
    return {
      date,
      weightKg: roundToDecimals(78.4 + 3.6 * progress + 0.3 * Math.sin(index / 14) + random.drawNumber(-0.4, 0.4), 1),
      sleepHours,
      energy: clamp(Math.round(sleepHours - 3.6 + random.drawNumber(-0.7, 0.7)), 1, 5),
      restingHr: Math.round(62 - 5 * progress + random.drawNumber(-2, 2)),
    };
  });
  return metrics.filter(() => random.drawBoolean(0.85));
}

/** Leaves today's dinner and metrics for the user to log. */
export const loadNutritionDemoData: DemoDataLoader = async ({ trainee, today, signUpDate, random, database }) => {
  const yesterday = addDays(today, -1);
  const pastDates = listDates(addDays(today, -DIARY_DAY_COUNT), yesterday);
  const meals = (await buildDemoMeals(database, [...pastDates, today], random)).filter(
    ({ date, meal }) => date < today || meal !== 'dinner',
  );
  const waterLogs = [
    ...pastDates.flatMap((date) =>
      buildWaterLogs(
        date,
        WATER_TIMES.map(() => random.drawItem([250, 500, 500, 750])),
      ),
    ),
    ...buildWaterLogs(today, [500, 250, 750]),
  ];
  await database.transaction(async (transaction) => {
    await saveEntities(transaction, trainee.id, 'nutritionTargets', [TARGETS]);
    await saveEntities(
      transaction,
      trainee.id,
      'customFood',
      CUSTOM_FOODS.map((food) => ({ ...food, id: randomUUID() })),
    );
    await saveEntities(transaction, trainee.id, 'meal', meals);
    await saveEntities(transaction, trainee.id, 'water', waterLogs);
    await saveEntities(transaction, trainee.id, 'metric', buildMetrics(listDates(signUpDate, yesterday), random));
  });
};
