import { getWeekStart } from '@ironweek/core/dates/local-date';
import { sumSessionsByWeek } from '@ironweek/core/progress/session-totals';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BelowFold } from '../../components/common/BelowFold';
import { EmptyState } from '../../components/common/EmptyState';
import { ProgressLinks } from '../../components/progress/overview/ProgressLinks';
import { RecentActivity } from '../../components/progress/overview/RecentActivity';
import { RecentMusclesCard } from '../../components/progress/overview/RecentMusclesCard';
import { WeeklyTotalsCard } from '../../components/progress/overview/WeeklyTotalsCard';
import { WeekSummaryCard } from '../../components/progress/overview/WeekSummaryCard';
import { ImportHistoryButton } from '../../components/transfer/ImportHistoryButton';
import { useAchievements } from '../../hooks/use-achievements';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import { useStartPlannedWorkout } from '../../hooks/use-start-workout';
import { useStreak } from '../../hooks/use-streak';
import { useTrainingLog } from '../../hooks/use-training-log';
import { spacing } from '../../theme/tokens';

const WEEK_COUNT = 12;

export function ProgressSection() {
  const { t } = useTranslation();
  const startWorkout = useStartPlannedWorkout();
  const log = useTrainingLog();
  const { history, display } = log;
  const streak = useStreak();
  const achievements = useAchievements();
  const weekStart = getWeekStart(display.today, useFirstWeekday());
  const weeks = useMemo(() => sumSessionsByWeek(history.summaries, weekStart, WEEK_COUNT), [history, weekStart]);
  const currentWeek = weeks.at(-1);
  const links = <ProgressLinks history={history} achievements={achievements} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {history.summaries.length > 0 && currentWeek ? (
        <>
          <WeekSummaryCard streak={streak} week={currentWeek} unit={display.unit} />
          {links}
          <WeeklyTotalsCard weeks={weeks} unit={display.unit} />
          <BelowFold>
            <RecentMusclesCard summaries={history.summaries} display={display} />
            <RecentActivity log={log} achievements={achievements} />
          </BelowFold>
        </>
      ) : (
        <>
          {links}
          <EmptyState
            icon={TrendingUp}
            tone="accent"
            title={t('progress.overview.emptyTitle')}
            message={t('progress.overview.emptyMessage')}
            action={{ label: t('progress.startWorkout'), onPress: startWorkout }}
          >
            <ImportHistoryButton />
          </EmptyState>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
