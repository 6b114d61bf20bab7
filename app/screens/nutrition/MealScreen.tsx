import { sumMacros } from '@ironweek/core/nutrition/macros';
import { selectMealEntries } from '@ironweek/core/nutrition/meal-entries';
import Copy from '@lucide/icons/icons/copy';
import Utensils from '@lucide/icons/icons/utensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { StorageLoadState } from '../../components/common/StorageLoadState';
import { CopyMealSheet } from '../../components/nutrition/CopyMealSheet';
import { DayTotalsCard } from '../../components/nutrition/DayTotalsCard';
import { FoodRow } from '../../components/nutrition/FoodRow';
import { LogFoodButtons } from '../../components/nutrition/LogFoodButtons';
import { MealEntrySheet } from '../../components/nutrition/MealEntrySheet';
import { MealPhotos } from '../../components/nutrition/MealPhotos';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { formatRelativeDate } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntitiesInRange } from '../../store/entities';
import { useToday } from '../../store/today';

export function MealScreen({ route }: ScreenProps<'Meal'>) {
  const { entryId, ...slot } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const dayMeals = useEntitiesInRange('meal', slot.date, slot.date);
  const [editedEntryId, setEditedEntryId] = useState(entryId);
  const [isCopying, setIsCopying] = useState(false);
  const entries = selectMealEntries(dayMeals.entities, slot.meal);
  const editedEntry = entries.find(({ id }) => id === editedEntryId);
  const copyAction = { icon: Copy, label: t('nutrition.copy.title'), onPress: () => setIsCopying(true) };

  return (
    <Screen
      header={
        <BackHeader
          title={t(`nutrition.meal.${slot.meal}`)}
          subtitle={formatRelativeDate(slot.date, today, 'withWeekday')}
        />
      }
      footer={<LogFoodButtons {...slot} />}
    >
      <StorageLoadState load={dayMeals}>
        {entries.length === 0 ? (
          <EmptyState
            icon={Utensils}
            title={t('nutrition.day.emptyMeal')}
            message={t('nutrition.entries.emptyMessage')}
            action={copyAction}
          />
        ) : (
          <>
            <MealPhotos entries={entries} />
            <DayTotalsCard totals={sumMacros(entries)} />
            <ListGroup>
              {entries.map((entry) => (
                <FoodRow
                  key={entry.id}
                  food={entry}
                  onPress={() => setEditedEntryId(entry.id)}
                  badges={
                    <>
                      {entry.source === 'scan' && <Badge label={t('nutrition.scan.estimate')} />}
                      <SyncBadge type="meal" entityKey={entry.id} />
                    </>
                  }
                />
              ))}
            </ListGroup>
            <Button variant="ghost" tone="accent" size="medium" {...copyAction} />
          </>
        )}
      </StorageLoadState>
      {editedEntry && <MealEntrySheet entry={editedEntry} onClose={() => setEditedEntryId(undefined)} />}
      {isCopying && <CopyMealSheet slot={slot} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}
