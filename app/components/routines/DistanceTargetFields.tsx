import { roundToDecimals } from '@ironweek/core/common/math';
import { MAX_DISTANCE_M, MAX_DURATION_SEC } from '@ironweek/core/sessions/schemas';
import { convertFromMeters, convertToMeters, type DistanceUnit } from '@ironweek/core/units/distance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField } from '../common/NumberField';

interface TargetFieldProps {
  /** In the stored unit: metres or seconds. */
  value: number | null | undefined;
  /** Receives NaN, which the form's schema refuses, for text that is not a number in range. */
  onChange: (value: number | null) => void;
}

export function DistanceField({ value, unit, onChange }: TargetFieldProps & { unit: DistanceUnit }) {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('routines.targets.distance')}
      placeholder={t('routines.targets.optional')}
      unit={t(`workout.distanceUnit.${unit}`)}
      kind={unit === 'm' || unit === 'yd' ? 'groupedDecimal' : 'decimal'}
      min={0}
      max={Math.floor(convertFromMeters(MAX_DISTANCE_M, unit))}
      value={value && convertFromMeters(value, unit)}
      onChange={(distance) => onChange(distance && convertToMeters(distance, unit))}
      onInvalid={() => onChange(NaN)}
      style={styles.field}
    />
  );
}

export function MinutesField({ value, onChange }: TargetFieldProps) {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('workout.column.durationSec')}
      placeholder={t('routines.targets.optional')}
      unit={t('workout.editor.minutes')}
      min={0}
      max={MAX_DURATION_SEC / 60}
      value={value && roundToDecimals(value / 60, 2)}
      onChange={(minutes) => onChange(minutes && Math.round(minutes * 60))}
      onInvalid={() => onChange(NaN)}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
