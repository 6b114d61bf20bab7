import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../platform/local-notifications';
import { usePlatform } from '../platform/PlatformProvider';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** `permission` is undefined until it is read. It is read again when the app returns from the system settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
} {
  const { notifications } = usePlatform();
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    const requestedPermission = await notifications.requestPermission();
    client.setQueryData(PERMISSION_QUERY_KEY, requestedPermission);
    return requestedPermission;
  }
  return { permission, requestPermission };
}
