import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { goalSchema } from '../accounts/user';
import { computeNutrientKcal } from './macros';
import { nutritionTargetsSchema } from './schemas';
import { AGE_GROUPS, computeBasalKcal, MIN_SAFE_KCAL, SEXES, suggestTargets } from './targets';

describe('suggestTargets', () => {
  it('starts from the Schofield equations', () => {
    expect(computeBasalKcal({ weightKg: 80, sex: 'male', ageGroup: 'under30' })).toBeCloseTo(1896.76);
    expect(computeBasalKcal({ weightKg: 60, sex: 'female' })).toBeCloseTo(1333.16);
    expect(computeBasalKcal({ weightKg: 60 })).toBeCloseTo((1333.16 + 1561.42) / 2);
  });

  it.each([
    ['fat_loss', 2050, 160],
    ['general', 2550, 130],
    ['strength', 2700, 145],
    ['hypertrophy', 2800, 160],
  ] as const)('suggests for %s at 80 kg %i kcal and %i g of protein', (goal, kcal, proteinG) => {
    expect(suggestTargets({ goal, weightKg: 80, trainingDaysPerWeek: 4 })).toMatchObject({ kcal, proteinG });
  });

  it('never goes below the safe minimum or the basal rate, and its macros add up', () => {
    const profiles = fc.record({
      goal: fc.constantFrom(...goalSchema.options),
      weightKg: fc.integer({ min: 20, max: 500 }),
      trainingDaysPerWeek: fc.integer({ min: 1, max: 7 }),
      sex: fc.constantFrom(undefined, ...SEXES),
      ageGroup: fc.constantFrom(...AGE_GROUPS),
    });
    const property = fc.property(profiles, (profile) => {
      const targets = nutritionTargetsSchema.omit({ updatedAt: true }).parse(suggestTargets(profile));
      expect(targets.kcal).toBeGreaterThanOrEqual(Math.max(MIN_SAFE_KCAL, computeBasalKcal(profile)));
      expect(Math.abs(computeNutrientKcal(targets) - targets.kcal)).toBeLessThanOrEqual(10);
    });
    fc.assert(property, { seed: 1 });
  });
});
