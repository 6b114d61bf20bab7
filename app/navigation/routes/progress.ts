import type { Feature } from '../feature';

export type ProgressParamList = Record<never, never>;

export const progressFeature: Feature<ProgressParamList> = { screens: {} };
