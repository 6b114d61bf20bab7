import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission } from '../local-notifications';

const HAS_REQUESTED_KEY = 'device.hasRequestedNotificationPermission';

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first request.
  const isUndetermined = Platform.OS === 'android' && (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null;
  return isUndetermined ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function openSystemSettings(): Promise<void> {
  // notifee.openNotificationSettings does nothing on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}
