import type { Feature } from '../feature';

export type ModerationParamList = Record<never, never>;

export const moderationFeature: Feature<ModerationParamList> = { screens: {} };
