import { NUTRIENTS } from '@ironweek/core/nutrition/macros';
import type { FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFoodAmount, formatGrams, formatGramsValue, formatKcal } from '../../locales/nutrition-formats';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { KcalValue } from './KcalValue';
import { NUTRIENT_TEXT_COLORS } from './MacroSummary';

interface FoodRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  food: FoodSnapshot;
  badges?: ReactNode;
}

/** An amount of a food with its macros: a search result, a meal entry or a scanned item. */
export function FoodRow({ food, badges, ...props }: FoodRowProps) {
  const { t } = useTranslation();
  const amountText = formatFoodAmount(food);
  const nutrientTexts = NUTRIENTS.map(
    (nutrient) => `${t(`nutrition.macro.${nutrient}`)} ${formatGrams(food[nutrient])}`,
  );
  return (
    <ListRow
      {...props}
      title={food.label}
      aria-label={[food.label, amountText, formatKcal(food.kcal)].join(', ')}
      accessibilityHint={nutrientTexts.join(', ')}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {amountText}
          </Text>
          <Row gap="sm" wrap>
            {NUTRIENTS.map((nutrient) => (
              <Text key={nutrient} variant="caption" color="textSecondary">
                <Text variant="caption" weight="semibold" color={NUTRIENT_TEXT_COLORS[nutrient]}>
                  {t(`nutrition.macroInitial.${nutrient}`)}
                </Text>{' '}
                {formatGramsValue(food[nutrient])}
              </Text>
            ))}
            {badges}
          </Row>
        </>
      }
      trailing={<KcalValue kcal={food.kcal} />}
    />
  );
}
