import type { Client } from '@ironweek/core/coach/clients';
import { addDays, getWeekStart } from '@ironweek/core/dates/local-date';
import { sumWaterMl } from '@ironweek/core/hydration/water-totals';
import { sumMacros } from '@ironweek/core/nutrition/macros';
import { listLoggedDays, selectMealEntries } from '@ironweek/core/nutrition/meal-entries';
import type { MealEntry, MealType } from '@ironweek/core/nutrition/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstWeekday } from '../../../hooks/use-first-weekday';
import { useClientNutritionQuery } from '../../../services/api/coach-client-data';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { DatePager } from '../../common/DatePager';
import { ListGroup } from '../../common/ListGroup';
import { QueryState } from '../../common/QueryState';
import { Sheet } from '../../common/Sheet';
import { SkeletonList } from '../../common/Skeleton';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { WaterAmount, WaterBar } from '../../hydration/WaterProgress';
import { DayTotalsCard } from '../../nutrition/DayTotalsCard';
import { FoodRow } from '../../nutrition/FoodRow';
import { MacroSummary } from '../../nutrition/MacroSummary';
import { MealList } from '../../nutrition/MealList';
import { MealPhotos } from '../../nutrition/MealPhotos';
import { WeekChartCard } from '../../nutrition/WeekChartCard';

function MealSheet({ meal, entries, onClose }: { meal: MealType; entries: MealEntry[]; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t(`nutrition.meal.${meal}`)} onClose={onClose}>
      <MacroSummary macros={sumMacros(entries)} />
      <MealPhotos entries={entries} />
      {entries.length > 0 ? (
        <ListGroup>
          {entries.map((entry) => (
            <FoodRow
              key={entry.id}
              food={entry}
              badges={entry.source === 'scan' && <Badge label={t('nutrition.scan.estimate')} />}
            />
          ))}
        </ListGroup>
      ) : (
        <Text color="textSecondary">{t('nutrition.day.emptyMeal')}</Text>
      )}
    </Sheet>
  );
}

export function ClientNutritionSection({ client: { id, today } }: { client: Client }) {
  const [date, setDate] = useState(today);
  const [openMeal, setOpenMeal] = useState<MealType | null>(null);
  const weekStart = getWeekStart(date, useFirstWeekday());
  const query = useClientNutritionQuery(id, { from: weekStart, to: addDays(weekStart, 6) });
  return (
    <>
      <DatePager date={date} today={today} maxDate={today} onChange={setDate} />
      <QueryState query={query} skeleton={<SkeletonList cardHeight={160} />}>
        {({ mealEntries, waterLogs, targets, waterTargetMl }) => {
          const entries = mealEntries.filter((entry) => entry.date === date);
          const water = { totalMl: sumWaterMl(waterLogs.filter((log) => log.date === date)), targetMl: waterTargetMl };
          return (
            <>
              <DayTotalsCard totals={sumMacros(entries)} targets={targets} />
              <MealList entries={entries} onOpen={setOpenMeal} />
              <Card>
                <Column gap="md">
                  <WaterAmount {...water} />
                  <WaterBar {...water} />
                </Column>
              </Card>
              <WeekChartCard
                startDate={weekStart}
                days={listLoggedDays(mealEntries)}
                today={today}
                selectedDate={date}
                targetKcal={targets?.kcal}
              />
              {openMeal && (
                <MealSheet
                  meal={openMeal}
                  entries={selectMealEntries(entries, openMeal)}
                  onClose={() => setOpenMeal(null)}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </>
  );
}
