import { sumMacros } from '@ironweek/core/nutrition/macros';
import { selectMealEntries } from '@ironweek/core/nutrition/meal-entries';
import { mealTypeSchema, type MealEntry, type MealType } from '@ironweek/core/nutrition/schemas';
import Apple from '@lucide/icons/icons/apple';
import Plus from '@lucide/icons/icons/plus';
import Sun from '@lucide/icons/icons/sun';
import Sunrise from '@lucide/icons/icons/sunrise';
import Sunset from '@lucide/icons/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatFoodNames } from '../../locales/nutrition-formats';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { KcalValue } from './KcalValue';

const MEAL_ICONS = { breakfast: Sunrise, lunch: Sun, dinner: Sunset, snack: Apple };

interface MealListProps {
  /** The entries of one day. */
  entries: readonly MealEntry[];
  onOpen?: (meal: MealType) => void;
  onAdd?: (meal: MealType) => void;
  renderStatus?: (mealEntries: MealEntry[]) => ReactNode;
}

/** One row per meal, with its foods and calories. */
export function MealList({ entries, onOpen, onAdd, renderStatus }: MealListProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {mealTypeSchema.options.map((meal) => {
        const mealEntries = selectMealEntries(entries, meal);
        const isEmpty = mealEntries.length === 0;
        return (
          <ListRow
            key={meal}
            icon={MEAL_ICONS[meal]}
            title={t(`nutrition.meal.${meal}`)}
            subtitle={
              <Text
                color={isEmpty ? 'textMuted' : 'textSecondary'}
                numberOfLines={onOpen ? 1 : undefined}
                style={styles.foods}
              >
                {isEmpty ? t('nutrition.day.emptyMeal') : formatFoodNames(mealEntries)}
              </Text>
            }
            trailing={
              !isEmpty && (
                <>
                  {renderStatus?.(mealEntries)}
                  <KcalValue kcal={sumMacros(mealEntries).kcal} />
                </>
              )
            }
            action={
              onAdd && (
                <IconButton
                  icon={Plus}
                  variant="tinted"
                  size={32}
                  iconSize={18}
                  label={t(`nutrition.addTo.${meal}`)}
                  onPress={() => onAdd(meal)}
                />
              )
            }
            onPress={onOpen && (() => onOpen(meal))}
            style={styles.row}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 9 }, foods: { fontSize: 13, lineHeight: 18 } });
