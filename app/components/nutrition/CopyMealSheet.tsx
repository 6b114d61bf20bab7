import { listLoggedDays, RECENT_DAY_COUNT, type MealSlot } from '@ironweek/core/nutrition/meal-entries';
import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import Copy from '@lucide/icons/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecentMealEntries } from '../../hooks/use-recent-meal-entries';
import { formatRelativeDate } from '../../locales/date-formats';
import { formatFoodNames } from '../../locales/nutrition-formats';
import { useToday } from '../../store/today';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { showFailureToast } from '../common/failure-toast';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { StorageLoadState } from '../common/StorageLoadState';
import { KcalValue } from './KcalValue';
import { copyMealEntries } from './meal-actions';
import { MealTypePicker } from './MealTypePicker';

/** Lists the meals of recent days, and copies the chosen one into `slot`. */
export function CopyMealSheet({ slot, onClose }: { slot: MealSlot; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [sourceMeal, setSourceMeal] = useState(slot.meal);
  const recentMeals = useRecentMealEntries();
  const isSource = ({ date, meal }: MealEntry) => meal === sourceMeal && !(date === slot.date && meal === slot.meal);
  const days = listLoggedDays(recentMeals.entities.filter(isSource)).reverse();

  function copyEntries(entries: MealEntry[]) {
    onClose();
    copyMealEntries(slot, entries).catch(showFailureToast);
  }

  return (
    <Sheet
      isOpen
      layout="full"
      title={t('nutrition.copy.title')}
      subtitle={t(`nutrition.addTo.${slot.meal}`)}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <MealTypePicker value={sourceMeal} onChange={setSourceMeal} />
        <StorageLoadState load={recentMeals} skeletonShape="group">
          {days.length === 0 ? (
            <EmptyState
              icon={Copy}
              title={t('nutrition.copy.empty')}
              message={t('nutrition.copy.emptyMessage', { count: RECENT_DAY_COUNT })}
            />
          ) : (
            <ListGroup>
              {days.map(({ date, entries, totals }) => (
                <ListRow
                  key={date}
                  title={formatRelativeDate(date, today, 'withWeekday')}
                  subtitle={formatFoodNames(entries)}
                  trailing={<KcalValue kcal={totals.kcal} />}
                  onPress={() => copyEntries(entries)}
                />
              ))}
            </ListGroup>
          )}
        </StorageLoadState>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
