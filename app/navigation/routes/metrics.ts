import type { Feature } from '../feature';

export type MetricsParamList = Record<never, never>;

export const metricsFeature: Feature<MetricsParamList> = { screens: {} };
