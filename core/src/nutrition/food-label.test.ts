import { describe, expect, it } from 'vitest';
import { applyFoodLabel, convertFoodToLabel, foodLabelSchema } from './food-label';

const WHEY = { name: 'Whey', servingName: 'scoop', grams: 31, kcal: 120, proteinG: 24, carbsG: 3, fatG: 1.5 };

describe('food labels', () => {
  it('stores a serving per 100 g and shows it again as typed', () => {
    const food = applyFoodLabel(WHEY, 'serving');

    expect(food).toMatchObject({ kcalPer100g: 387.0968, portions: [{ label: 'scoop', grams: 31 }] });
    expect(convertFoodToLabel(food)).toEqual(WHEY);
  });

  it('reads an empty nutrient as 0', () => {
    expect(foodLabelSchema.parse({ ...WHEY, fatG: null }).fatG).toBe(0);
  });

  it.each([
    [{ kcal: 400 }, 'kcal'],
    [{ kcal: null }, 'kcal'],
    [{ carbsG: 20 }, 'grams'],
    [{ proteinG: 32, carbsG: 0, fatG: 0 }, 'grams'],
  ])('refuses %j at %s', (changes, expectedField) => {
    expect(foodLabelSchema.safeParse({ ...WHEY, ...changes }).error?.issues).toMatchObject([{ path: [expectedField] }]);
  });
});
