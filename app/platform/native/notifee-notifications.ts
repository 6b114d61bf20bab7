import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { range } from 'es-toolkit/math';
import { Platform } from 'react-native';

import {
  type LocalNotifications,
  NOTIFICATION_GROUP_LIMITS,
  type NotificationGroup,
  type NotificationSchedule,
  selectSchedulable,
} from '../local-notifications';
import { NotificationPresses } from '../notification-presses';
import { canScheduleExactAlarms, getPermission, openSystemSettings, requestPermission } from './notifee-permission';

const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };
/** notifee rejects a timestamp that is not in the future, and iOS truncates it to whole seconds. */
const MINIMUM_DELAY_MS = 1000;

function formatNotificationId(group: NotificationGroup, index: number): string {
  return `${group}:${index}`;
}

function listNotificationIds(group: NotificationGroup): string[] {
  return range(NOTIFICATION_GROUP_LIMITS[group]).map((index) => formatNotificationId(group, index));
}

/** Only the rest timer needs an exact alarm, and Android drops one that the user has not allowed. */
async function selectAlarmType(group: NotificationGroup): Promise<AlarmType> {
  const isExact = group === 'rest_timer' && (await canScheduleExactAlarms());
  return isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function replaceGroup(group: NotificationGroup, schedule: NotificationSchedule): Promise<void> {
  await notifee.cancelTriggerNotifications(listNotificationIds(group));
  const notifications = selectSchedulable(group, schedule.notifications, Date.now());
  // iOS rejects a trigger without the permission.
  if (notifications.length === 0 || (await getPermission()) !== 'granted') return;

  const alarmType = await selectAlarmType(group);
  await notifee.createChannel({
    id: group,
    name: schedule.channelName,
    importance: group === 'rest_timer' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  for (const [index, { title, body, triggerAtMs, repeat }] of notifications.entries()) {
    await notifee.createTriggerNotification(
      {
        id: formatNotificationId(group, index),
        title,
        body,
        data: { group },
        android: { channelId: group, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
        ios: { sound: 'default', threadId: group },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(triggerAtMs, Date.now() + MINIMUM_DELAY_MS),
        repeatFrequency: repeat ? REPEAT_FREQUENCIES[repeat] : RepeatFrequency.NONE,
        alarmManager: { type: alarmType },
      },
    );
  }
}

function listenForPresses(): NotificationPresses {
  const presses = new NotificationPresses();
  const emitPress = (notification: Notification | undefined) => {
    const group = notification?.data?.group;
    if (typeof group === 'string') presses.emit(group);
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) emitPress(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => emitPress(initial?.notification));
  }
  return presses;
}

/** Call once, while the entry module is evaluated: notifee needs its background handler before any component mounts. */
export function createNotifeeNotifications(): LocalNotifications {
  const presses = listenForPresses();
  let lastOperation = Promise.resolve();
  const enqueueOperation = (operation: () => Promise<void>) =>
    (lastOperation = lastOperation.then(operation, operation));

  return {
    getPermission,
    requestPermission,
    openSystemSettings,
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    replaceGroup: (group, schedule) => enqueueOperation(() => replaceGroup(group, schedule)),
    cancelGroup: (group) => enqueueOperation(() => notifee.cancelAllNotifications(listNotificationIds(group))),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPresses: (group, listener) => presses.subscribe(group, listener),
  };
}
