import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { navigationRef } from '../navigation/navigation-ref';
import type { NotificationGroup, NotificationSchedule } from '../platform/local-notifications';
import { usePlatform } from '../platform/PlatformProvider';
import { useNotificationPermission } from './use-notification-permission';

/**
 * Keeps the notifications of `group` up to date while the caller is mounted; a press on one opens Today. `buildSchedule`
 * runs when its identity changes and when the app returns to the foreground, possibly with another clock or time zone.
 * It returns null to leave the schedule unchanged.
 */
export function useReminderSchedule(group: NotificationGroup, buildSchedule: () => NotificationSchedule | null): void {
  const { notifications, crashReporter } = usePlatform();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission !== 'granted') return;
    function replaceSchedule() {
      const schedule = buildSchedule();
      if (schedule) notifications.replaceGroup(group, schedule).catch((error) => crashReporter.captureError(error));
    }
    replaceSchedule();
    return focusManager.subscribe((isFocused) => isFocused && replaceSchedule());
  }, [group, buildSchedule, permission, notifications, crashReporter]);

  useEffect(
    () =>
      notifications.subscribeToPresses(group, () => {
        if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [group, notifications],
  );
}

/**
 * Cancels the notifications of `group` when `isEnabled` turns false. Unmounting cancels nothing, because Android unmounts
 * the app when the user closes it. Sign-out cancels every group.
 */
export function useReminderCancellation(group: NotificationGroup, isEnabled: boolean): void {
  const { notifications, crashReporter } = usePlatform();
  useEffect(() => {
    if (!isEnabled) notifications.cancelGroup(group).catch((error) => crashReporter.captureError(error));
  }, [group, isEnabled, notifications, crashReporter]);
}
