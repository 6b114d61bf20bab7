import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { KeyValueStorage } from './key-value-storage';
import type { LocalNotifications } from './local-notifications';
import type { LottiePlayerProps } from './lottie-player';
import type { AppendFilePart } from './multipart';
import type { PushGateway } from './push-gateway';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';

/** Everything that `App` receives from its entry point. The object is constant while `App` is mounted. */
export interface PlatformAdapters {
  /** The API's address, without a trailing slash. */
  apiBaseUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
  notifications: LocalNotifications;
  sharing: Sharing;
  appendFilePart: AppendFilePart;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  LottiePlayer: ComponentType<LottiePlayerProps>;
  billing?: Billing;
  pushGateway?: PushGateway;
}
