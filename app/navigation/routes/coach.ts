import type { Feature } from '../feature';

export type CoachParamList = Record<never, never>;

export const coachFeature: Feature<CoachParamList> = { screens: {} };
