import { describe, expect, it } from 'vitest';
import { listFoodTerms, matchesFoodName } from './food-terms';

describe('listFoodTerms', () => {
  it('gives singular and plural the same terms', () => {
    expect(listFoodTerms('berries cookies tomatoes peaches leaves eggs pies cheeses kiwis quiches')).toEqual(
      listFoodTerms('berry cookie tomato peach leaf egg pie cheese kiwi quiche'),
    );
  });
});

describe('matchesFoodName', () => {
  it.each([
    ['chili moms', "Mom's Chili", true],
    ['creme', 'Crème fraîche', true],
    ['vanlila wh', 'Vanilla whey', true],
    ['греч', 'Гречка', true],
    ['beer', 'Beef stew', false],
    ['rice milk', 'Rice pudding', false],
  ])('matches "%s" against "%s": %s', (query, name, isExpectedToMatch) => {
    expect(matchesFoodName(listFoodTerms(query), name)).toBe(isExpectedToMatch);
  });
});
