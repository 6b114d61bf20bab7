import type { LocalDate } from '@ironweek/core/dates/local-date';
import { buildWeekView, isFreeDay } from '@ironweek/core/planner/week-view';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { DaySheet } from '../../components/planner/DaySheet';
import { MissedWorkoutBanner } from '../../components/planner/MissedWorkoutBanner';
import { StreakButton } from '../../components/today/StreakButton';
import { TodayInjuryAdvice } from '../../components/today/TodayInjuryAdvice';
import { TodayWorkout } from '../../components/today/TodayWorkout';
import { WeekStrip } from '../../components/today/WeekStrip';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { DailyCards } from './DailyCards';

export function TodayScreen() {
  const { t } = useTranslation();
  const context = usePlannerContext();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const days = useMemo(() => buildWeekView(context, context.today), [context]);
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.today')}
          caption={formatDate(context.today, 'long')}
          actions={<StreakButton />}
        />
      }
    >
      <WeekStrip days={days} onSelect={setSelectedDate} />
      <TodayWorkout context={context} onSelectDate={setSelectedDate} />
      <TodayInjuryAdvice context={context} />
      {days.some((day) => day.isToday && isFreeDay(day)) && <MissedWorkoutBanner context={context} />}
      <DailyCards />
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Screen>
  );
}
