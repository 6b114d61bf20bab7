import type { Feature } from '../feature';

export type TransferParamList = Record<never, never>;

export const transferFeature: Feature<TransferParamList> = { screens: {} };
