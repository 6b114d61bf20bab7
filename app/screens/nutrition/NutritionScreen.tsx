import { addDays, getWeekStart } from '@ironweek/core/dates/local-date';
import { sumMacros } from '@ironweek/core/nutrition/macros';
import { listLoggedDays } from '@ironweek/core/nutrition/meal-entries';
import Undo2 from '@lucide/icons/icons/undo-2';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '../../components/common/BelowFold';
import { DatePager } from '../../components/common/DatePager';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { StorageLoadState } from '../../components/common/StorageLoadState';
import { TabHeader } from '../../components/common/TabHeader';
import { useRaisedToasts } from '../../components/common/use-raised-toasts';
import { WaterCard } from '../../components/hydration/WaterCard';
import { DayTotalsCard } from '../../components/nutrition/DayTotalsCard';
import { LogFoodButtons } from '../../components/nutrition/LogFoodButtons';
import { MealList } from '../../components/nutrition/MealList';
import { NutritionMenu } from '../../components/nutrition/NutritionMenu';
import { WeekChartCard } from '../../components/nutrition/WeekChartCard';
import { GroupSyncBadge } from '../../components/sync/GroupSyncBadge';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import { useNutritionTargets } from '../../hooks/use-nutrition-targets';
import type { TabScreenProps } from '../../navigation/param-lists';
import { useEntitiesInRange } from '../../store/entities';
import { subscribeToDateChanges, useToday } from '../../store/today';
import { sizes, spacing } from '../../theme/tokens';

/** Meals can be planned this many days ahead. */
const FUTURE_DAY_COUNT = 365;

export function NutritionScreen({ route, navigation }: TabScreenProps<'Nutrition'>) {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const weekStart = getWeekStart(date, useFirstWeekday());
  const weekMeals = useEntitiesInRange('meal', weekStart, addDays(weekStart, 6));
  const targets = useNutritionTargets();
  useRaisedToasts(sizes.button + spacing.md);
  const days = useMemo(() => listLoggedDays(weekMeals.entities), [weekMeals.entities]);
  const entries = days.find((day) => day.date === date)?.entries ?? [];
  const selectDate = (nextDate: string) => navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  // A day that was left open must not receive the next morning's breakfast.
  useEffect(() => subscribeToDateChanges(() => navigation.setParams({ date: undefined })), [navigation]);

  const actions = (
    <>
      {date !== today && (
        <Pill
          label={t('common.today')}
          aria-label={t('nutrition.day.backToToday')}
          icon={Undo2}
          onPress={() => selectDate(today)}
        />
      )}
      <NutritionMenu />
    </>
  );
  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.nutrition')} actions={actions} />
          <View style={styles.pager}>
            <DatePager date={date} today={today} maxDate={addDays(today, FUTURE_DAY_COUNT)} onChange={selectDate} />
          </View>
        </>
      }
      footer={<LogFoodButtons date={date} />}
    >
      <StorageLoadState load={weekMeals}>
        <DayTotalsCard totals={sumMacros(entries)} targets={targets} />
        <MealList
          entries={entries}
          onOpen={(meal) => navigation.navigate('Meal', { date, meal })}
          onAdd={(meal) => navigation.navigate('AddFood', { date, meal })}
          renderStatus={(mealEntries) => <GroupSyncBadge type="meal" entities={mealEntries} />}
        />
        <WaterCard date={date} />
        <BelowFold>
          <WeekChartCard
            startDate={weekStart}
            days={days}
            today={today}
            selectedDate={date}
            targetKcal={targets.kcal}
          />
        </BelowFold>
      </StorageLoadState>
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { marginTop: -spacing.sm } });
