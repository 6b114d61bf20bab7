/** Pending notifications allowed per group. The sum is 64, the most that iOS keeps. */
export const NOTIFICATION_GROUP_LIMITS = { hydration: 48, training_day: 14, rest_timer: 2 } as const;

export type NotificationGroup = keyof typeof NOTIFICATION_GROUP_LIMITS;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  title: string;
  body: string;
  /** First delivery, in milliseconds since the epoch. */
  triggerAtMs: number;
  /**
   * iOS keeps only the time of day (`daily`), or the weekday and time (`weekly`), of `triggerAtMs`, so it delivers
   * early when `triggerAtMs` is more than one period ahead.
   */
  repeat?: 'daily' | 'weekly';
}

export interface NotificationSchedule {
  /** The translated name of the group in Android's notification settings. */
  channelName: string;
  notifications: readonly ScheduledNotification[];
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** False while Android may deliver the rest timer late, which is the default from Android 14. */
  canScheduleExactAlarms(): Promise<boolean>;
  /** Opens Android's "Alarms & reminders" setting. */
  openExactAlarmSettings(): Promise<void>;
  /** Replaces the pending notifications of `group` with those that `selectSchedulable` keeps. Calls apply in order. */
  replaceGroup(group: NotificationGroup, schedule: NotificationSchedule): Promise<void>;
  /** Removes the pending and delivered notifications of `group`. */
  cancelGroup(group: NotificationGroup): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports presses on notifications of `group`, including the one that launched the app. Returns `unsubscribe`. */
  subscribeToPresses(group: NotificationGroup, listener: () => void): () => void;
}

/** Returns the earliest `notifications` after `nowMs`, up to the limit of `group`. */
export function selectSchedulable(
  group: NotificationGroup,
  notifications: readonly ScheduledNotification[],
  nowMs: number,
): ScheduledNotification[] {
  return notifications
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, NOTIFICATION_GROUP_LIMITS[group]);
}
