import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { usePlatform } from '../../platform/PlatformProvider';
import { invalidateCommunity } from '../../services/api/community-cache';
import { setCachedUnreadCount } from '../../services/api/notifications';
import { registerForPush } from '../../store/push-registration';
import { syncNow, useSyncStatus } from '../../store/sync-status';
import { openPushMessage } from './open-notification';

function handlePushMessage(): void {
  // The sync delivers the unread count, and an assigned routine.
  void syncNow();
  void invalidateCommunity('inbox', 'posts', 'commentLists');
}

/** Keeps the unread count current, registers the device for push, and routes pushes. */
export function NotificationEffects() {
  const { pushGateway } = usePlatform();
  const { permission } = useNotificationPermission();
  const unreadCount = useSyncStatus((status) => status.unreadNotificationCount);
  const lastSyncedAtMs = useSyncStatus((status) => status.lastSyncedAtMs);

  useEffect(() => {
    if (unreadCount !== undefined) setCachedUnreadCount({ unreadCount });
  }, [unreadCount, lastSyncedAtMs]);

  // A failed registration is repeated after the next sync.
  useEffect(() => {
    if (pushGateway && permission === 'granted') registerForPush(pushGateway).catch(noop);
  }, [pushGateway, permission, lastSyncedAtMs]);

  useEffect(() => pushGateway?.subscribeToMessages(handlePushMessage), [pushGateway]);
  useEffect(() => pushGateway?.subscribeToPresses((message) => openPushMessage(message)), [pushGateway]);
  return null;
}
