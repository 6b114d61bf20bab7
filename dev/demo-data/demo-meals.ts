import type { MealType } from '@ironweek/core/nutrition/schemas';

/** Maps a food's search query to its grams. */
export type DemoMeal = Record<string, number>;

export const DEMO_MEALS: Record<MealType, DemoMeal[]> = {
  breakfast: [
    { 'oats dry': 80, 'greek yogurt': 200, banana: 120 },
    { 'scrambled eggs': 180, 'whole wheat bread': 65, avocado: 70 },
    { bagel: 105, 'smoked salmon': 80, 'cream cheese': 30, 'orange juice': 250 },
  ],
  lunch: [
    { 'chicken breast': 180, rice: 240, 'boiled broccoli': 120 },
    { 'canned tuna': 165, pasta: 250, tomato: 120, 'olive oil': 10 },
    { 'ground turkey': 150, 'flour tortilla': 95, 'black beans': 100 },
  ],
  dinner: [
    { 'atlantic salmon': 200, 'baked potato': 400, 'boiled asparagus': 120, butter: 15 },
    { 'sirloin steak': 200, 'baked sweet potato': 380, 'boiled green beans': 150, 'olive oil': 15 },
    { 'chicken thigh': 200, quinoa: 330, 'red bell pepper': 120, feta: 40 },
  ],
  snack: [
    { 'cottage cheese': 150, almonds: 30, apple: 180 },
    { 'rice cakes': 35, 'peanut butter': 30, blueberries: 150 },
    { milk: 300, granola: 50, strawberries: 150 },
  ],
};
