import type { Feature } from '../feature';

export type AccountParamList = Record<never, never>;

export const accountFeature: Feature<AccountParamList> = { screens: {} };
