import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  RepeatFrequency,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sum } from 'es-toolkit/math';
import { Linking, Platform } from 'react-native';

import { NOTIFICATION_GROUP_LIMITS, type ScheduledNotification } from '../local-notifications';
import { createNotifeeNotifications } from './notifee-notifications';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');
const mockedNotifee = jest.mocked(notifee);

function mockSettings(authorizationStatus: AuthorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings);
}

function buildSchedule(delaysMs: number[], repeat?: ScheduledNotification['repeat']) {
  const notifications = delaysMs.map((delayMs) => ({
    title: 'Title',
    body: 'Body',
    triggerAtMs: NOW_MS + delayMs,
    repeat,
  }));
  return { channelName: 'Reminders', notifications };
}

function listTriggers() {
  return mockedNotifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  mockSettings(AuthorizationStatus.AUTHORIZED);
  await AsyncStorage.clear();
});

describe('replaceGroup', () => {
  it("passes notifications and triggers that notifee's own validators accept", async () => {
    await createNotifeeNotifications().replaceGroup('training_day', buildSchedule([60_000], 'weekly'));

    const [notification, trigger] = mockedNotifee.createTriggerNotification.mock.calls[0]!;
    const validateNotification = require('@notifee/react-native/dist/validators/validateNotification').default;
    const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger').default;
    expect(validateNotification(notification)).toMatchObject({ id: 'training_day:0', data: { group: 'training_day' } });
    expect(validateTrigger(trigger)).toMatchObject({
      timestamp: NOW_MS + 60_000,
      repeatFrequency: RepeatFrequency.WEEKLY,
    });
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'training_day', name: 'Reminders' }),
    );
  });

  it('keeps the earliest future notifications within the iOS limit of 64', async () => {
    const delaysMs = range(-2, 100).map((minuteCount) => minuteCount * 60_000);
    await createNotifeeNotifications().replaceGroup('hydration', buildSchedule(delaysMs.reverse()));

    expect(listTriggers()).toMatchObject(
      range(1, 49).map((minuteCount) => ({ timestamp: NOW_MS + minuteCount * 60_000 })),
    );
    expect(sum(Object.values(NOTIFICATION_GROUP_LIMITS))).toBe(64);
  });

  it('cancels only the notifications of its own group', async () => {
    await createNotifeeNotifications().replaceGroup('rest_timer', buildSchedule([]));

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['rest_timer:0', 'rest_timer:1']);
  });

  it.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('with alarm setting %d schedules the rest timer as alarm type %d', async (alarm, expectedType) => {
    mockSettings(AuthorizationStatus.AUTHORIZED, alarm);
    await createNotifeeNotifications().replaceGroup('rest_timer', buildSchedule([90_000]));

    expect(listTriggers()).toMatchObject([{ alarmManager: { type: expectedType } }]);
  });

  it('schedules nothing without the permission', async () => {
    mockSettings(AuthorizationStatus.DENIED);
    await createNotifeeNotifications().replaceGroup('hydration', buildSchedule([60_000]));

    expect(listTriggers()).toEqual([]);
  });

  it('applies a later cancellation after an unfinished call, even if that call fails', async () => {
    const notifications = createNotifeeNotifications();
    mockedNotifee.createTriggerNotification.mockRejectedValueOnce(new Error('rejected'));
    const results = await Promise.allSettled([
      notifications.replaceGroup('hydration', buildSchedule([60_000])),
      notifications.cancelAll(),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(mockedNotifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
      mockedNotifee.createTriggerNotification.mock.invocationCallOrder[0]!,
    );
  });
});

describe('permission', () => {
  it('is undetermined until the first request, and is requested once', async () => {
    const notifications = createNotifeeNotifications();
    mockSettings(Platform.OS === 'ios' ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED);
    mockedNotifee.requestPermission.mockImplementationOnce(() => {
      mockSettings(AuthorizationStatus.DENIED);
      return notifee.getNotificationSettings();
    });

    expect(await notifications.getPermission()).toBe('undetermined');
    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.requestPermission()).toBe('denied');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("opens the platform's settings", async () => {
    await createNotifeeNotifications().openSystemSettings();

    expect(Platform.OS === 'ios' ? Linking.openSettings : notifee.openNotificationSettings).toHaveBeenCalled();
  });
});

it('reports a background press once, to the first listener of its group', async () => {
  const notifications = createNotifeeNotifications();
  const [handleBackgroundEvent] = mockedNotifee.onBackgroundEvent.mock.calls[0]!;
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification: { data: { group: 'hydration' } } } });
  const calledListeners: string[] = [];

  notifications.subscribeToPresses('rest_timer', () => calledListeners.push('other group'));
  notifications.subscribeToPresses('hydration', () => calledListeners.push('first'));
  notifications.subscribeToPresses('hydration', () => calledListeners.push('second'));

  expect(calledListeners).toEqual(['first']);
});
