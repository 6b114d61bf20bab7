import type { Feature } from '../feature';

export type RoutinesParamList = Record<never, never>;

export const routinesFeature: Feature<RoutinesParamList> = { screens: {} };
