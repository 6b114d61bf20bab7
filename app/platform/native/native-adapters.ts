import type { PlatformAdapters } from '../platform-adapters';
import { setNativeAppSwitcherProtection } from './app-switcher-protection';
import { appendNativeFilePart } from './append-native-file-part';
import { asyncKeyValueStorage } from './async-key-value-storage';
import { keychainStorage } from './keychain-storage';
import { nativeBiometrics } from './native-biometrics';
import { nativeSharing } from './native-sharing';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeLottiePlayer } from './NativeLottiePlayer';
import { createNotifeeNotifications } from './notifee-notifications';
import { createSentryCrashReporter } from './sentry-crash-reporter';

export interface NativeSettings {
  apiBaseUrl: string;
  sentryDsn?: string;
}

/** Call once, while the entry module is evaluated. */
export function createNativeAdapters({ apiBaseUrl, sentryDsn }: NativeSettings): PlatformAdapters {
  return {
    apiBaseUrl,
    crashReporter: createSentryCrashReporter(sentryDsn),
    storage: asyncKeyValueStorage,
    secureStorage: keychainStorage,
    biometrics: nativeBiometrics,
    setAppSwitcherProtection: setNativeAppSwitcherProtection,
    notifications: createNotifeeNotifications(),
    sharing: nativeSharing,
    appendFilePart: appendNativeFilePart,
    DateTimePicker: NativeDateTimePicker,
    LottiePlayer: NativeLottiePlayer,
  };
}
