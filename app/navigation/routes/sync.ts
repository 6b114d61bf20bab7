import type { Feature } from '../feature';

export type SyncParamList = Record<never, never>;

export const syncFeature: Feature<SyncParamList> = { screens: {} };
