import { addDays } from '@ironweek/core/dates/local-date';
import { useState } from 'react';
import { Screen } from '../../components/common/Screen';
import { StorageLoadState } from '../../components/common/StorageLoadState';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntitiesInRange } from '../../store/entities';
import { getToday } from '../../store/today';
import { MetricsHeader } from './MetricsHeader';
import { MetricsLogSection } from './MetricsLogSection';
import { MetricsTrendsSection } from './MetricsTrendsSection';

/** The form shows the previous value of each metric within this many days. */
const PREVIOUS_VALUE_DAY_COUNT = 30;

export function DailyMetricsScreen({ route, navigation }: ScreenProps<'DailyMetrics'>) {
  // An open form keeps its date at midnight.
  const [openedDate] = useState(getToday);
  const { date = openedDate, section = 'log' } = route.params ?? {};
  const metrics = useEntitiesInRange('metric', addDays(date, -PREVIOUS_VALUE_DAY_COUNT), date);

  if (section === 'log' && !metrics.isLoading && !metrics.error) {
    return <MetricsLogSection key={date} date={date} metrics={metrics.entities} />;
  }
  return (
    <Screen
      header={
        <MetricsHeader section={section} onChange={(nextSection) => navigation.setParams({ section: nextSection })} />
      }
    >
      <StorageLoadState load={metrics}>
        <MetricsTrendsSection onLogMetrics={() => navigation.setParams({ section: 'log' })} />
      </StorageLoadState>
    </Screen>
  );
}
