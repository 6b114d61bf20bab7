import type { PlatformAdapters } from '@ironweek/app/platform/platform-adapters';

import { fakeProviders } from '../fake-providers';
import { browserSharing } from './browser-sharing';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserLottiePlayer } from './BrowserLottiePlayer';
import type { PreviewDevice } from './preview-device';

export function createBrowserAdapters(device: PreviewDevice): PlatformAdapters {
  const { apiBaseUrl, storage, secureStorage, biometrics, notifications } = device;
  return {
    ...fakeProviders,
    apiBaseUrl,
    storage,
    secureStorage,
    biometrics,
    setAppSwitcherProtection: async () => undefined,
    notifications,
    sharing: browserSharing,
    async appendFilePart(formData, fieldName, { uri, fileName, mimeType }) {
      const content = await (await fetch(uri)).blob();
      formData.append(fieldName, new File([content], fileName, { type: mimeType }));
    },
    crashReporter: { captureError: (error) => console.error(error) },
    DateTimePicker: BrowserDateTimePicker,
    LottiePlayer: BrowserLottiePlayer,
  };
}
