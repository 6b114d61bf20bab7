import { addDays, getWeekStart, type LocalDate } from '@ironweek/core/dates/local-date';
import { omitRescheduledDays } from '@ironweek/core/planner/missed-workouts';
import { findPlanWarnings } from '@ironweek/core/planner/plan-warnings';
import { buildWeekView } from '@ironweek/core/planner/week-view';
import { useNavigation } from '@react-navigation/native';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { BelowFold } from '../../components/common/BelowFold';
import { Text } from '../../components/common/Text';
import { AdjustedWeekCard } from '../../components/planner/AdjustedWeekCard';
import { commitMove } from '../../components/planner/commit-plan-changes';
import { DaySheet } from '../../components/planner/DaySheet';
import { MissedWorkoutBanner } from '../../components/planner/MissedWorkoutBanner';
import { MuscleSetsCard } from '../../components/planner/MuscleSetsCard';
import { PlanTools } from '../../components/planner/PlanTools';
import { PlanWarnings } from '../../components/planner/PlanWarnings';
import { RestoreRoutinesBanner } from '../../components/planner/RestoreRoutinesBanner';
import { TrainingTimeCard } from '../../components/planner/TrainingTimeCard';
import { WeekGrid } from '../../components/planner/WeekGrid';
import { WeekPager } from '../../components/planner/WeekPager';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { useEntities } from '../../store/entities';
import { spacing } from '../../theme/tokens';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = usePlannerContext();
  const injuries = useEntities('injury');
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const weekStart = addDays(getWeekStart(context.today, context.firstWeekday), weekOffset * 7);
  const days = useMemo(() => buildWeekView(context, weekStart), [context, weekStart]);
  const countedDays = useMemo(() => omitRescheduledDays(context, days), [context, days]);
  const warnings = useMemo(() => findPlanWarnings(context, weekStart, injuries), [context, weekStart, injuries]);
  const needsPlan =
    weekOffset >= 0 && days.every(({ dayPlan }) => dayPlan.kind === 'unplanned' || dayPlan.kind === 'rest');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <WeekPager weekStart={weekStart} weekOffset={weekOffset} onChange={setWeekOffset} />
      <WeekGrid
        days={days}
        countedDays={countedDays}
        warnings={warnings}
        onSelect={(day) => setSelectedDate(day.date)}
        onMove={commitMove}
      />
      {needsPlan && (
        <Banner
          icon={Sparkles}
          title={t('planner.empty.title')}
          message={t('planner.empty.message')}
          action={{ label: t('planner.planWeek.title'), onPress: () => navigation.navigate('PlanWeek') }}
        />
      )}
      <BelowFold>
        <PlanWarnings context={context} warnings={warnings} />
        <RestoreRoutinesBanner context={context} />
        <AdjustedWeekCard context={context} weekStart={weekStart} />
        {weekOffset === 0 && <MissedWorkoutBanner context={context} />}
        <MuscleSetsCard days={countedDays} />
        <TrainingTimeCard days={days} />
        <PlanTools />
        <Text variant="caption" color="textSecondary" align="center">
          {t('planner.dragHint')}
        </Text>
      </BelowFold>
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
