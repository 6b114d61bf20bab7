import type { LocalDate } from '@ironweek/core/dates/local-date';
import { DailyMetricsScreen } from '../../screens/metrics/DailyMetricsScreen';
import type { Feature } from '../feature';

export type MetricsSection = 'log' | 'trends';
export type MetricsParamList = { DailyMetrics: { date?: LocalDate; section?: MetricsSection } | undefined };

export const metricsFeature: Feature<MetricsParamList> = {
  screens: { DailyMetrics: { getComponent: () => DailyMetricsScreen } },
};
