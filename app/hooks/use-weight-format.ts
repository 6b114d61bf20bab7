import type { WeightUnit } from '@ironweek/core/units/weight';
import { memoize } from 'es-toolkit/function';
import { i18n } from '../locales/i18n';
import { formatWeight, formatWeightChange, formatWeightValue } from '../locales/number-formats';
import { useOptionalUser } from '../store/account';

const getWeightFormat = memoize((unit: WeightUnit) => ({
  unit,
  unitLabel: i18n.t(`taxonomy.weightUnit.${unit}`),
  /** `82.5 kg` */
  formatWeight: (weightKg: number, maxDecimalCount?: number) => formatWeight(weightKg, unit, maxDecimalCount),
  /** `82.5` */
  formatWeightValue: (weightKg: number, maxDecimalCount?: number) => formatWeightValue(weightKg, unit, maxDecimalCount),
  /** `+2.5 kg` */
  formatWeightChange: (changeKg: number, maxDecimalCount?: number) =>
    formatWeightChange(changeKg, unit, maxDecimalCount),
}));
export type WeightFormat = ReturnType<typeof getWeightFormat>;

/** Returns formatters from stored kg to the user's unit. Their identity changes only with the unit. */
export function useWeightFormat(): WeightFormat {
  return getWeightFormat(useOptionalUser()?.units ?? 'kg');
}
