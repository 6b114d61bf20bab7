import type { Feature } from '../feature';

export type CommunityParamList = Record<never, never>;

export const communityFeature: Feature<CommunityParamList> = { screens: {} };
