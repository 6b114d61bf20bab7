import { buildEntity } from '@ironweek/test/fixtures/entities';
import { describe, expect, it } from 'vitest';
import {
  averageFinishedDays,
  createOptionFromFood,
  createOptionFromSnapshot,
  createSnapshot,
  listLoggedDays,
  listRecentOptions,
} from './meal-entries';

const RICE = {
  id: 'usda-20045',
  name: 'Rice',
  kcalPer100g: 130,
  proteinG: 2.69,
  carbsG: 28.17,
  fatG: 0.28,
  portions: [],
};

describe('createSnapshot', () => {
  it('scales the values per 100 g, also from an entry of 1 g', () => {
    const option = createOptionFromFood(RICE, 'catalog');
    const expectedMacros = { kcal: 260, proteinG: 5.38, carbsG: 56.34, fatG: 0.56 };

    expect(createSnapshot(option, { grams: 200 })).toMatchObject(expectedMacros);
    expect(
      createSnapshot(createOptionFromSnapshot(createSnapshot(option, { grams: 1 })), { grams: 200 }),
    ).toMatchObject(expectedMacros);
  });
});

describe('listRecentOptions', () => {
  it("lists each food once, starting with the meal's own foods and their latest amounts", () => {
    const entries = [
      buildEntity('meal', { source: 'catalog', foodId: 'oats', meal: 'breakfast', date: '2027-01-01', grams: 60 }),
      buildEntity('meal', { source: 'catalog', foodId: 'oats', meal: 'breakfast', date: '2027-01-02', grams: 80 }),
      buildEntity('meal', { source: 'catalog', foodId: 'oats', meal: 'snack', date: '2027-01-03', grams: 30 }),
      buildEntity('meal', { source: 'catalog', foodId: 'rice', meal: 'lunch', date: '2027-01-04', grams: 200 }),
    ];

    expect(listRecentOptions(entries, 'breakfast', [])).toMatchObject([
      { foodId: 'oats', amount: { grams: 80 } },
      { foodId: 'rice' },
    ]);
  });

  it('uses the current values of a custom food, and omits a deleted one', () => {
    const food = buildEntity('customFood', { name: 'Corrected', kcalPer100g: 400 });
    const entries = [buildEntity('meal', { foodId: food.id, source: 'custom', grams: 50, kcal: 20 })];

    expect(listRecentOptions(entries, 'lunch', [food]).map((option) => createSnapshot(option))).toMatchObject([
      { label: 'Corrected', kcal: 200 },
    ]);
    expect(listRecentOptions(entries, 'lunch', [])).toEqual([]);
  });
});

describe('averageFinishedDays', () => {
  it('omits today and later days', () => {
    const days = listLoggedDays(
      [2400, 2600, 300, 700].map((kcal, index) => buildEntity('meal', { date: `2027-01-0${index + 1}`, kcal })),
    );

    expect(averageFinishedDays(days, '2027-01-03')).toMatchObject({ dayCount: 2, macros: { kcal: 2500 } });
    expect(averageFinishedDays(days, '2027-01-01')).toBeNull();
  });
});

describe('listLoggedDays', () => {
  it('sums each date without floating-point residue', () => {
    const entries = [0.1, 0.2].map((fatG) => buildEntity('meal', { date: '2027-01-02', fatG }));

    expect(listLoggedDays([...entries, buildEntity('meal', { date: '2027-01-01' })])).toMatchObject([
      { date: '2027-01-01' },
      { date: '2027-01-02', totals: { fatG: 0.3 } },
    ]);
  });
});
