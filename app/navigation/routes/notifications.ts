import { NotificationEffects } from '../../components/notifications/NotificationEffects';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import type { Feature } from '../feature';

export type NotificationsParamList = { Inbox: undefined };

export const notificationsFeature: Feature<NotificationsParamList> = {
  screens: { Inbox: { getComponent: () => InboxScreen } },
  Effects: NotificationEffects,
};
