import { mealTypeSchema, type MealType } from '@ironweek/core/nutrition/schemas';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common/SegmentedControl';

export function MealTypePicker(props: { value: MealType; onChange: (meal: MealType) => void }) {
  const { t } = useTranslation();
  const options = mealTypeSchema.options.map((value) => ({ value, label: t(`nutrition.meal.${value}`) }));
  return <SegmentedControl label={t('nutrition.entries.meal')} options={options} {...props} />;
}
