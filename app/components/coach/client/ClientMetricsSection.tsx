import type { Client } from '@ironweek/core/coach/clients';
import { addDays } from '@ironweek/core/dates/local-date';
import { AVERAGE_DAY_COUNT, hasMetricValues } from '@ironweek/core/metrics/trends';
import { DAY_COUNT_BY_PERIOD } from '@ironweek/core/progress/exercise-history';
import Activity from '@lucide/icons/icons/activity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { useClientMetricsQuery } from '../../../services/api/coach-client-data';
import { PeriodPills } from '../../charts/PeriodPills';
import { EmptyState } from '../../common/EmptyState';
import { QueryState } from '../../common/QueryState';
import { SkeletonList } from '../../common/Skeleton';
import { MetricTrends } from '../../metrics/MetricTrends';
import { getFirstName } from '../coach-text';

const PERIODS = ['month', 'quarter', 'halfYear', 'year'] as const;

export function ClientMetricsSection({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const startDate = addDays(client.today, -DAY_COUNT_BY_PERIOD[period]);
  const query = useClientMetricsQuery(client.id, addDays(startDate, -AVERAGE_DAY_COUNT));
  return (
    <>
      <PeriodPills periods={PERIODS} value={period} onChange={setPeriod} />
      <QueryState query={query} skeleton={<SkeletonList itemCount={2} cardHeight={240} />}>
        {(metrics) =>
          metrics.some((metric) => metric.date >= startDate && hasMetricValues(metric)) ? (
            <MetricTrends metrics={metrics} startDate={startDate} weightUnit={unit} />
          ) : (
            <EmptyState
              icon={Activity}
              title={t('common.chart.empty')}
              message={t('coach.client.noMetricsMessage', { name: getFirstName(client) })}
            />
          )
        }
      </QueryState>
    </>
  );
}
