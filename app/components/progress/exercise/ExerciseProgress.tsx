import {
  CHART_PERIODS,
  filterByPeriod,
  selectInitialPeriod,
  type ExerciseEntry,
} from '@ironweek/core/progress/exercise-history';
import {
  listMeasuredPoints,
  listMeasures,
  selectChartDistanceUnit,
  type Measure,
} from '@ironweek/core/progress/exercise-measures';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPills } from '../../charts/PeriodPills';
import { BelowFold } from '../../common/BelowFold';
import { Card } from '../../common/Card';
import { Column } from '../../common/Stack';
import { CardMenu } from '../CardMenu';
import { formatMeasureName } from '../progress-text';
import type { TrainingLog } from '../training-log';
import { MeasureChart, type MeasureChartProps } from './MeasureChart';
import { RecordTimeline } from './RecordTimeline';
import { RepMaxTable } from './RepMaxTable';
import { WorkloadCard } from './WorkloadCard';

interface ExerciseProgressProps extends Pick<TrainingLog, 'display' | 'onSelectSession'> {
  /** The entries of one exercise, oldest first. */
  entries: readonly ExerciseEntry[];
  /** The records of that exercise, oldest first. */
  records: readonly PersonalRecord[];
  /** Renders further content below the cards, given the chart that is on show. */
  renderFooter?: (chart: MeasureChartProps) => ReactNode;
}

/** The charts, rep maxes and record history of one exercise, as the children of a scrolling `Screen`. */
export function ExerciseProgress({ entries, records, display, onSelectSession, renderFooter }: ExerciseProgressProps) {
  const { t } = useTranslation();
  const { today, unit } = display;
  const [period, setPeriod] = useState(() => selectInitialPeriod(entries, today));
  const [selectedMeasure, setSelectedMeasure] = useState<Measure>();
  const measures = useMemo(() => listMeasures(entries), [entries]);
  const measure = measures.find((candidate) => candidate === selectedMeasure) ?? measures[0] ?? 'max_reps';
  const periodEntries = useMemo(() => filterByPeriod(entries, period, today), [entries, period, today]);
  const points = useMemo(() => listMeasuredPoints(periodEntries, measure, records), [periodEntries, measure, records]);
  const distanceUnit = useMemo(() => selectChartDistanceUnit(entries, unit), [entries, unit]);
  const chart = { measure, points, display, distanceUnit };

  const measureMenu = (
    <CardMenu
      title={t('progress.exercise.chooseMeasure')}
      options={measures}
      value={measure}
      getLabel={formatMeasureName}
      onChange={setSelectedMeasure}
    />
  );
  return (
    <>
      <Column gap="sm">
        <PeriodPills periods={CHART_PERIODS} value={period} onChange={setPeriod} />
        <Card>
          <MeasureChart {...chart} caption={measureMenu} />
        </Card>
      </Column>
      <WorkloadCard entries={periodEntries} unit={unit} distanceUnit={distanceUnit} />
      {entries[0] && (
        <BelowFold>
          <RepMaxTable entries={entries} display={display} onSelectSession={onSelectSession} />
          <RecordTimeline
            records={records}
            loadType={entries[0].exercise.loadType}
            display={display}
            onSelectSession={onSelectSession}
          />
          {renderFooter?.(chart)}
        </BelowFold>
      )}
    </>
  );
}
