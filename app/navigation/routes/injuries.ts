import type { Feature } from '../feature';

export type InjuriesParamList = Record<never, never>;

export const injuriesFeature: Feature<InjuriesParamList> = { screens: {} };
