import type { WeightUnit } from '@ironweek/core/units/weight';
import { once } from 'es-toolkit/function';
import { getLocales } from 'expo-localization';

/** Returns the BCP 47 tag that numbers and dates are formatted in. */
export const getDeviceLocale = once((): string => {
  try {
    return new Intl.NumberFormat(getLocales()[0].languageTag).resolvedOptions().locale;
  } catch {
    // Some systems report a tag that Intl rejects, such as `en-US@posix`.
    return 'en-US';
  }
});

/** Pounds where the device uses US measurements, otherwise kilograms. */
export function getDeviceWeightUnit(): WeightUnit {
  const { measurementSystem, regionCode } = getLocales()[0];
  return (measurementSystem ?? regionCode?.toLowerCase()) === 'us' ? 'lb' : 'kg';
}
