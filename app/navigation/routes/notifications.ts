import { NotificationEffects } from '../../components/notifications/NotificationEffects';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import type { Feature } from '../feature';
// Loaded at launch, because a login can end while the app is locked, before `Effects` mounts.
import '../../store/push-registration';

export type NotificationsParamList = { Inbox: undefined };

export const notificationsFeature: Feature<NotificationsParamList> = {
  screens: { Inbox: { getComponent: () => InboxScreen } },
  Effects: NotificationEffects,
};
