import type { Feature } from '../feature';

export type PlannerParamList = Record<never, never>;

export const plannerFeature: Feature<PlannerParamList> = { screens: {} };
