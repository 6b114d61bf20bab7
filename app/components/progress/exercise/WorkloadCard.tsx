import type { ExerciseEntry } from '@ironweek/core/progress/exercise-history';
import type { DistanceUnit } from '@ironweek/core/units/distance';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';
import { formatTotalParts } from '../progress-text';
import { TotalsChart } from '../TotalsChart';

const AMOUNT_FIELDS = {
  external: 'reps',
  bodyweight: 'reps',
  assisted: 'reps',
  duration: 'holdSec',
  distance: 'distanceM',
} as const;

interface WorkloadCardProps {
  entries: readonly ExerciseEntry[];
  unit: WeightUnit;
  distanceUnit: DistanceUnit;
}

/** The volume of each entry, or its total amount when the last entry moved no load. Renders nothing without entries. */
export function WorkloadCard({ entries, unit, distanceUnit }: WorkloadCardProps) {
  const { t } = useTranslation();
  const lastExercise = entries.at(-1)?.exercise;
  const field = lastExercise?.volumeKg === 0 ? AMOUNT_FIELDS[lastExercise.loadType] : 'volumeKg';
  const valueKey = field === 'volumeKg' ? field : 'totalAmount';
  const points = useMemo(
    () => entries.map(({ date, exercise }) => ({ date, value: exercise[valueKey] })),
    [entries, valueKey],
  );
  if (!lastExercise) return null;

  const label = t(`progress.exercise.${field}`);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text color="textSecondary">{label}</Text>
        <Stat {...formatTotalParts(field, lastExercise[valueKey], unit, distanceUnit)} />
      </Row>
      <TotalsChart label={label} field={field} unit={unit} distanceUnit={distanceUnit} points={points} height={104} />
    </Card>
  );
}
