import { addDays } from '@ironweek/core/dates/local-date';
import { AVERAGE_DAY_COUNT } from '@ironweek/core/metrics/trends';
import { DAY_COUNT_BY_PERIOD } from '@ironweek/core/progress/exercise-history';
import { useState } from 'react';
import { PeriodPills } from '../../components/charts/PeriodPills';
import { StorageLoadState } from '../../components/common/StorageLoadState';
import { MetricTrends } from '../../components/metrics/MetricTrends';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { useEntitiesInRange } from '../../store/entities';
import { useToday } from '../../store/today';

const PERIODS = ['month', 'quarter', 'halfYear', 'year', 'fiveYears'] as const;
const DAY_COUNTS = { ...DAY_COUNT_BY_PERIOD, fiveYears: 5 * DAY_COUNT_BY_PERIOD.year };

export function MetricsTrendsSection({ onLogMetrics }: { onLogMetrics: () => void }) {
  const today = useToday();
  const { unit } = useWeightFormat();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const startDate = addDays(today, -DAY_COUNTS[period]);
  const metrics = useEntitiesInRange('metric', addDays(startDate, -AVERAGE_DAY_COUNT), today);
  return (
    <>
      <PeriodPills periods={PERIODS} value={period} onChange={setPeriod} />
      <StorageLoadState load={metrics}>
        <MetricTrends metrics={metrics.entities} startDate={startDate} weightUnit={unit} onLogMetrics={onLogMetrics} />
      </StorageLoadState>
    </>
  );
}
