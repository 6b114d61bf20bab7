import { clamp, meanBy } from 'es-toolkit/math';
import type { User } from '../accounts/user';
import { computeNutrientKcal, KCAL_PER_GRAM } from './macros';
import { KCAL_TARGET_RANGE, type Macros } from './schemas';

export const MIN_SAFE_KCAL = 1200;
/** Used until the user logs a bodyweight. */
export const DEFAULT_BODYWEIGHT_KG = 75;

export const SEXES = ['female', 'male'] as const;
export const AGE_GROUPS = ['under30', 'under60', 'from60'] as const;

export interface TargetProfile extends Pick<User, 'goal' | 'trainingDaysPerWeek'> {
  weightKg: number;
  sex?: (typeof SEXES)[number];
  ageGroup?: (typeof AGE_GROUPS)[number];
}

/** Schofield (1985): the basal metabolic rate in kcal per day, as `[kcal per kg, constant]`. */
const SCHOFIELD_EQUATIONS = {
  female: { under30: [14.818, 486.6], under60: [8.126, 845.6], from60: [9.082, 658.5] },
  male: { under30: [15.057, 692.2], under60: [11.472, 873.1], from60: [11.711, 587.7] },
} as const;

const GOAL_RULES: Record<User['goal'], { energyFactor: number; proteinGPerKg: number }> = {
  strength: { energyFactor: 1.05, proteinGPerKg: 1.8 },
  hypertrophy: { energyFactor: 1.1, proteinGPerKg: 2 },
  fat_loss: { energyFactor: 0.8, proteinGPerKg: 2 },
  general: { energyFactor: 1, proteinGPerKg: 1.6 },
};
const SEDENTARY_ACTIVITY_LEVEL = 1.4;
const ACTIVITY_LEVEL_PER_TRAINING_DAY = 0.04;
const MAX_PROTEIN_ENERGY_SHARE = 0.35;
const FAT_ENERGY_SHARE = 0.28;

/** Without `sex`, averages the two equations of the age group. */
export function computeBasalKcal({
  weightKg,
  sex,
  ageGroup = 'under60',
}: Pick<TargetProfile, 'weightKg' | 'sex' | 'ageGroup'>): number {
  const equations = (sex ? [sex] : SEXES).map((equationSex) => SCHOFIELD_EQUATIONS[equationSex][ageGroup]);
  return meanBy(equations, ([kcalPerKg, constantKcal]) => kcalPerKg * weightKg + constantKcal);
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function suggestTargets(profile: TargetProfile): Macros {
  const { energyFactor, proteinGPerKg } = GOAL_RULES[profile.goal];
  const activityLevel = SEDENTARY_ACTIVITY_LEVEL + ACTIVITY_LEVEL_PER_TRAINING_DAY * profile.trainingDaysPerWeek;
  const requiredKcal = roundToMultiple(computeBasalKcal(profile) * activityLevel * energyFactor, 50);
  const kcal = clamp(requiredKcal, MIN_SAFE_KCAL, KCAL_TARGET_RANGE.max);

  const maxProteinG = (kcal * MAX_PROTEIN_ENERGY_SHARE) / KCAL_PER_GRAM.proteinG;
  const proteinG = roundToMultiple(Math.min(profile.weightKg * proteinGPerKg, maxProteinG), 5);
  const fatG = roundToMultiple((kcal * FAT_ENERGY_SHARE) / KCAL_PER_GRAM.fatG, 5);
  const remainingKcal = kcal - computeNutrientKcal({ proteinG, fatG, carbsG: 0 });
  return { kcal, proteinG, carbsG: roundToMultiple(remainingKcal / KCAL_PER_GRAM.carbsG, 5), fatG };
}
