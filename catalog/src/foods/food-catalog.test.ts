import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import { foodSchema } from '@ironweek/core/nutrition/schemas';
import { describe, expect, it } from 'vitest';
import { EVERYDAY_FOODS } from './everyday-foods';
import { buildFoodCatalog, FOOD_CATALOG_VERSION } from './food-catalog';
import { listNameCandidates } from './food-name';
import { listPortions } from './food-portions';
import { readUsdaFoods } from './usda-food';

const catalog = buildFoodCatalog(await readUsdaFoods(resolve(import.meta.dirname, '../../data')));

describe('buildFoodCatalog', () => {
  it('has the digest in FOOD_CATALOG_VERSION', () => {
    expect(FOOD_CATALOG_VERSION).toBe(createHash('sha256').update(JSON.stringify(catalog)).digest('hex').slice(0, 16));
  });

  it('holds every food of SR28, each valid for the API', () => {
    const schema = foodSchema.omit({ id: true, ownerId: true });

    expect(catalog).toHaveLength(8789);
    expect(catalog.filter((food) => !schema.safeParse(food).success)).toEqual([]);
  });

  it('has a food for every entry of the everyday list', () => {
    const names = catalog.map(({ name }) => `${name},`);

    expect(EVERYDAY_FOODS.filter(({ namePrefix }) => !names.some((name) => name.startsWith(`${namePrefix},`)))).toEqual(
      [],
    );
  });

  it('leaves no stray comma in a name', () => {
    expect(catalog.map(({ name }) => name).filter((name) => /[, ],/.test(name))).toEqual([]);
  });

  it.each([
    [1123, 'Egg, whole, raw', 143, 12.56, 0.72, 9.51],
    [4053, 'Olive oil', 884, 0, 0, 100],
    [5064, 'Chicken breast, skinless, roasted', 165, 31.02, 0, 3.57],
    [9040, 'Bananas, raw', 89, 1.09, 22.84, 0.33],
    [20045, 'White rice, long-grain, cooked', 130, 2.69, 28.17, 0.28],
  ])('has the published values of food %i, %s', (ndbNumber, name, kcalPer100g, proteinG, carbsG, fatG) => {
    expect(catalog.find((food) => food.ndbNumber === ndbNumber)).toMatchObject({
      name,
      kcalPer100g,
      proteinG,
      carbsG,
      fatG,
    });
  });
});

describe('listNameCandidates', () => {
  it.each([
    ['Cheese, cheddar', 'Cheddar cheese'],
    ['Fish, salmon, Atlantic, farmed, cooked, dry heat', 'Salmon, Atlantic, farmed, cooked'],
    ['Beef, ground, 95% lean meat / 5% fat, raw', 'Ground beef, 95% lean, raw'],
    ['Milk, buttermilk, fluid, cultured, lowfat', 'Buttermilk, cultured, low-fat'],
    ["Cereals ready-to-eat, KELLOGG, KELLOGG'S Corn Flakes", "Kellogg's Corn Flakes, cereal"],
    ["McDONALD'S, BIG MAC", "McDonald's, Big Mac"],
  ])('shortens %s', (description, expectedName) => {
    expect(listNameCandidates(description)[0]).toBe(expectedName);
  });
});

describe('listPortions', () => {
  it('converts measures to single units and starts with a plausible serving', () => {
    const portions = listPortions(
      [
        [1, 'cup', 258],
        [2, 'tablespoons', 32],
        [1, 'unit (yield from 1 lb raw)', 300],
      ],
      598,
    );

    expect(portions).toEqual([
      { label: 'tbsp', grams: 16 },
      { label: 'cup', grams: 258 },
    ]);
  });
});
