import type { Feature } from '../feature';

export type HydrationParamList = Record<never, never>;

export const hydrationFeature: Feature<HydrationParamList> = { screens: {} };
