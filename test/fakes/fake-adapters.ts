import type { DateTimePickerProps } from '@ironweek/app/platform/date-time-picker';
import type { LottiePlayerProps } from '@ironweek/app/platform/lottie-player';
import type { PlatformAdapters } from '@ironweek/app/platform/platform-adapters';
import { createElement } from 'react';
import { View } from 'react-native';

import { FakeLocalNotifications } from './fake-local-notifications';
import { MemoryStorage } from './memory-storage';

const resolveVoid = async () => undefined;

export type FakeAdapters = PlatformAdapters & { notifications: FakeLocalNotifications };

/** Returns in-memory adapters for Jest. Nothing listens on `apiBaseUrl`. */
export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}): FakeAdapters {
  return {
    apiBaseUrl: 'http://127.0.0.1:0',
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    biometrics: {
      getAvailability: async () => ({ isAvailable: true, method: 'face' }),
      authenticate: async () => 'success',
    },
    setAppSwitcherProtection: resolveVoid,
    notifications: new FakeLocalNotifications(),
    sharing: { shareText: resolveVoid, shareFile: resolveVoid, shareViewAsImage: resolveVoid },
    appendFilePart: async (formData, fieldName, { uri }) => formData.append(fieldName, uri),
    crashReporter: { captureError: () => undefined },
    DateTimePicker: ({ accessibilityLabel, children }: DateTimePickerProps) =>
      createElement(View, { accessibilityLabel }, children),
    LottiePlayer: ({ style }: LottiePlayerProps) => createElement(View, { style, testID: 'lottie-player' }),
    ...overrides,
  };
}
