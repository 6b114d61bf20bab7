import { METRIC_FIELDS } from '@ironweek/core/metrics/schemas';
import { hasMetricValues } from '@ironweek/core/metrics/trends';
import Activity from '@lucide/icons/icons/activity';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { MetricTrendCard, type MetricTrendProps } from './MetricTrendCard';

/** One chart for each metric that has values. `onLogMetrics` is the next step of the empty state. */
export function MetricTrends({ onLogMetrics, ...props }: MetricTrendProps & { onLogMetrics?: () => void }) {
  const { t } = useTranslation();
  // The first chart paints before the others render.
  const chartCount = useDeferredValue<number>(METRIC_FIELDS.length, 1);
  if (props.metrics.some((metric) => metric.date >= props.startDate && hasMetricValues(metric)))
    return METRIC_FIELDS.slice(0, chartCount).map((field) => <MetricTrendCard key={field} field={field} {...props} />);
  return (
    <EmptyState
      icon={Activity}
      title={t('metrics.trends.empty')}
      message={t('metrics.trends.emptyMessage')}
      action={onLogMetrics && { label: t('metrics.trends.emptyAction'), onPress: onLogMetrics }}
    />
  );
}
