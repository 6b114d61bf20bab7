import { convertFromKg, convertToKg, MAX_WEIGHT_KG } from '@ironweek/core/units/weight';
import { clamp } from 'es-toolkit/math';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { NumberField, type NumberFieldProps } from './NumberField';

export interface WeightFieldProps extends Omit<NumberFieldProps, 'value' | 'min' | 'max' | 'kind' | 'unit'> {
  valueKg: number | null | undefined;
  minKg?: number;
  maxKg?: number;
}

/** Edits a weight in the user's unit. `onChange` receives kg. */
export function WeightField({ valueKg, onChange, minKg = 0, maxKg = MAX_WEIGHT_KG, ...props }: WeightFieldProps) {
  const { unit, unitLabel } = useWeightFormat();
  return (
    <NumberField
      {...props}
      unit={unitLabel}
      min={convertFromKg(minKg, unit)}
      max={convertFromKg(maxKg, unit)}
      value={valueKg == null ? null : convertFromKg(valueKg, unit)}
      onChange={(weight) => onChange(weight === null ? null : clamp(convertToKg(weight, unit), minKg, maxKg))}
    />
  );
}
