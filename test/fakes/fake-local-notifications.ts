import {
  type LocalNotifications,
  type NotificationGroup,
  type NotificationPermission,
  type NotificationSchedule,
  type ScheduledNotification,
  selectSchedulable,
} from '@ironweek/app/platform/local-notifications';
import { NotificationPresses } from '@ironweek/app/platform/notification-presses';
import { partition, sortBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

export interface FakeNotification extends ScheduledNotification {
  group: NotificationGroup;
}

export interface FakeNotificationState {
  permission: NotificationPermission;
  hasExactAlarms: boolean;
  /** Earliest first. */
  pending: FakeNotification[];
  delivered: FakeNotification[];
}

interface SystemDialogs {
  /** Resolves to whether the user allows notifications. */
  promptForPermission(): Promise<boolean>;
}

const REPEAT_DAY_COUNTS = { daily: 1, weekly: 7 };

function findNextOccurrence(notification: FakeNotification, nowMs: number): FakeNotification[] {
  if (!notification.repeat) return [];
  const nextTime = new Date(notification.triggerAtMs);
  while (nextTime.getTime() <= nowMs) nextTime.setDate(nextTime.getDate() + REPEAT_DAY_COUNTS[notification.repeat]);
  return [{ ...notification, triggerAtMs: nextTime.getTime() }];
}

/** An in-memory notification scheduler. It has no clock: `deliverDue` advances it. */
export class FakeLocalNotifications implements LocalNotifications {
  readonly store = createStore<FakeNotificationState>(() => ({
    permission: 'undetermined',
    hasExactAlarms: true,
    pending: [],
    delivered: [],
  }));
  readonly presses = new NotificationPresses();

  constructor(private readonly dialogs: SystemDialogs = { promptForPermission: async () => true }) {}

  async getPermission() {
    return this.store.getState().permission;
  }

  async requestPermission() {
    if ((await this.getPermission()) === 'undetermined') await this.openSystemSettings();
    return this.getPermission();
  }

  async openSystemSettings() {
    this.store.setState({ permission: (await this.dialogs.promptForPermission()) ? 'granted' : 'denied' });
  }

  async canScheduleExactAlarms() {
    return this.store.getState().hasExactAlarms;
  }

  async openExactAlarmSettings() {
    this.store.setState({ hasExactAlarms: true });
  }

  async replaceGroup(group: NotificationGroup, { notifications }: Pick<NotificationSchedule, 'notifications'>) {
    const { permission, pending } = this.store.getState();
    const added = permission === 'granted' ? selectSchedulable(group, notifications, Date.now()) : [];
    const retained = pending.filter((notification) => notification.group !== group);
    this.store.setState({
      pending: sortBy([...retained, ...added.map((notification) => ({ ...notification, group }))], ['triggerAtMs']),
    });
  }

  cancelGroup(group: NotificationGroup) {
    return this.replaceGroup(group, { notifications: [] });
  }

  async cancelAll() {
    this.store.setState({ pending: [] });
  }

  subscribeToPresses(group: NotificationGroup, listener: () => void) {
    return this.presses.subscribe(group, listener);
  }

  /** Delivers and returns the notifications that are due at `nowMs`. */
  deliverDue(nowMs: number): FakeNotification[] {
    const { pending, delivered } = this.store.getState();
    const [due, notDue] = partition(pending, ({ triggerAtMs }) => triggerAtMs <= nowMs);
    if (due.length === 0) return [];
    const repeated = due.flatMap((notification) => findNextOccurrence(notification, nowMs));
    this.store.setState({
      pending: sortBy([...notDue, ...repeated], ['triggerAtMs']),
      delivered: [...delivered, ...due],
    });
    return due;
  }
}
