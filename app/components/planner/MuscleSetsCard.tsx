import { sumSetsByRegion } from '@ironweek/core/planner/muscle-sets';
import type { DayView } from '@ironweek/core/planner/week-view';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';
import { SetTotalsRow } from './SetTotalsRow';
import { WeekChartCard } from './WeekChartCard';

export function MuscleSetsCard({ days }: { days: readonly DayView[] }) {
  const { t } = useTranslation();
  const lookupExercise = useExerciseLookup();
  const [isDetailed, setIsDetailed] = useState(false);
  const regions = sumSetsByRegion(days, lookupExercise);
  if (regions.length === 0) return null;

  const rows = isDetailed
    ? regions.flatMap(({ muscles }) =>
        muscles.map((totals) => ({ label: t(`taxonomy.muscle.${totals.group}`), totals })),
      )
    : regions.map((totals) => ({ label: t(`taxonomy.muscleRegion.${totals.group}`), totals }));
  const maxSetCount = Math.max(...rows.flatMap(({ totals }) => [totals.plannedSetCount, totals.completedSetCount]));
  return (
    <WeekChartCard title={t('planner.sets.title')}>
      <Column gap="xs">
        {rows.map((row) => (
          <SetTotalsRow key={row.totals.group} {...row} maxSetCount={maxSetCount} />
        ))}
      </Column>
      <Button
        variant="ghost"
        size="medium"
        icon={isDetailed ? ChevronUp : ChevronDown}
        label={t(isDetailed ? 'planner.sets.showGroups' : 'planner.sets.showMuscles')}
        onPress={() => setIsDetailed(!isDetailed)}
        style={styles.toggle}
      />
    </WeekChartCard>
  );
}

const styles = StyleSheet.create({ toggle: { marginTop: -spacing.xs, marginBottom: -spacing.md } });
