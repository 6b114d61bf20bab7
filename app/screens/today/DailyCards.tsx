import { memo } from 'react';
import { MetricsPromptCard } from '../../components/metrics/MetricsPromptCard';
import { DailyNutritionCard } from '../../components/nutrition/DailyNutritionCard';
import { useToday } from '../../store/today';

/** The cards below the workout on Today. */
export const DailyCards = memo(function DailyCards() {
  const today = useToday();
  return (
    <>
      <DailyNutritionCard date={today} />
      <MetricsPromptCard date={today} />
    </>
  );
});
