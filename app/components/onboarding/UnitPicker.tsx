import { type WeightUnit, weightUnitSchema } from '@ironweek/core/units/weight';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common/SegmentedControl';
import type { PickerProps } from './picker-props';

export function UnitPicker(props: PickerProps<WeightUnit>) {
  const { t } = useTranslation();
  const options = weightUnitSchema.options.map((unit) => ({
    value: unit,
    label: t('onboarding.units.option', {
      name: t(`taxonomy.weightUnitName.${unit}`),
      symbol: t(`taxonomy.weightUnit.${unit}`),
    }),
  }));
  return <SegmentedControl label={t('onboarding.units.label')} options={options} {...props} />;
}
