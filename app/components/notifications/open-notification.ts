import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { notificationLinkSchema, type NotificationLink } from '@ironweek/core/notifications/schemas';
import { noop } from 'es-toolkit/function';
import { navigationRef } from '../../navigation/navigation-ref';
import type { PushMessage } from '../../platform/push-gateway';
import { markNotificationsRead } from '../../services/api/notifications';
import { syncNow } from '../../store/sync-status';

export function openNotification({ type, actorId, postId }: NotificationLink): void {
  switch (type) {
    case 'follow':
      return navigationRef.navigate('UserProfile', { userId: actorId });
    case 'coach_connected':
      return navigationRef.navigate('Client', { clientId: actorId });
    case 'reaction':
    case 'comment':
      return postId ? navigationRef.navigate('PostDetail', { postId }) : navigationRef.navigate('Inbox');
    case 'routine_assigned':
      void syncNow();
      return navigationRef.navigate('Tabs', { screen: 'Train', params: { section: 'routines' } }, { pop: true });
  }
}

/** A message that this release cannot read opens the inbox. */
export function openPushMessage({ data }: PushMessage): void {
  const link = notificationLinkSchema.extend({ id: uuidSchema }).safeParse(data).data;
  if (!link) return navigationRef.navigate('Inbox');
  openNotification(link);
  // After a failure, the notification stays unread in the inbox.
  markNotificationsRead({ id: link.id }).catch(noop);
}
