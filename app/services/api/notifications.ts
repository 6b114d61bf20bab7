import type {
  DeviceToken,
  InboxNotification,
  NotificationSettings,
  ReadReceipt,
  UnreadCount,
} from '@ironweek/core/notifications/schemas';
import { useQuery } from '@tanstack/react-query';
import { communityKeys } from './community-cache';
import { usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { useServerSettings } from './server-settings';

export function useInboxQuery() {
  return usePagedQuery<InboxNotification>({ queryKey: communityKeys.inbox, url: '/notifications', staleTime: 0 });
}

/** With `isCacheOnly`, it sends no request and follows the count that each sync delivers. */
export function useUnreadCount({ isCacheOnly = false } = {}): number {
  const { data } = useQuery({
    queryKey: communityKeys.unreadCount,
    queryFn: ({ signal }) => requestApi<UnreadCount>({ url: '/notifications/unread-count', signal }),
    enabled: !isCacheOnly,
  });
  return data?.unreadCount ?? 0;
}

export function setCachedUnreadCount(count: UnreadCount): void {
  queryClient.setQueryData(communityKeys.unreadCount, count);
}

export async function markNotificationsRead(data: ReadReceipt): Promise<void> {
  setCachedUnreadCount(await requestApi<UnreadCount>({ method: 'POST', url: '/notifications/read', data }));
}

export function useNotificationSettings() {
  return useServerSettings<NotificationSettings>('/me/notification-settings');
}

export function sendDeviceToken(data: DeviceToken): Promise<void> {
  return requestApi({ method: 'PUT', url: '/me/device-token', data });
}
