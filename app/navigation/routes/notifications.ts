import type { Feature } from '../feature';

export type NotificationsParamList = Record<never, never>;

export const notificationsFeature: Feature<NotificationsParamList> = { screens: {} };
