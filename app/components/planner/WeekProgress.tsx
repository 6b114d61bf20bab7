import { countWorkouts, type DayView } from '@ironweek/core/planner/week-view';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { ProgressRing } from '../common/ProgressRing';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export function WeekProgress({ days }: { days: readonly DayView[] }) {
  const { t } = useTranslation();
  const { doneCount, totalCount } = countWorkouts(days);
  if (totalCount === 0) return null;
  return (
    <Column gap="sm" align="center">
      <ProgressRing
        label={t('planner.progressLabel', { doneCount, count: totalCount })}
        progress={doneCount / totalCount}
        color={doneCount === totalCount ? 'success' : 'accent'}
        size={56}
        strokeWidth={5}
      >
        <Text variant="label" isFixedLayout>
          {formatNumber(doneCount)}/{formatNumber(totalCount)}
        </Text>
      </ProgressRing>
      <Text aria-hidden variant="caption" color="textSecondary" align="center" isFixedLayout>
        {t('planner.workoutsDone')}
      </Text>
    </Column>
  );
}
