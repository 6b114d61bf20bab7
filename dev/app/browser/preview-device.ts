import type { NotificationPermission } from '@ironweek/app/platform/local-notifications';
import type { PushMessage } from '@ironweek/app/platform/push-gateway';
import { signIn } from '@ironweek/app/store/account';
import { FAKE_PRODUCT } from '@ironweek/test/fakes/fake-billing';
import { accountManagerStore } from '@ironweek/app/services/account/current-account';

import { formatApiBaseUrl } from '../api-address';
import { fakeProviders } from '../fake-providers';
import { type BiometricSensor, BrowserBiometrics } from './browser-biometrics';
import { BrowserNotifications } from './browser-notifications';
import { createIndexedDbStorage } from './indexed-db-storage';
import { persistStore } from './persist-store';
import { showNotificationBanner, showSystemDialog } from './system-ui';

/** Initial values that a browser test sets before the bundle loads. */
export interface PreviewSettings {
  apiBaseUrl?: string;
  notificationPermission?: NotificationPermission;
  biometricSensor?: BiometricSensor;
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
    previewDevice: PreviewDevice;
  }
}

/** Delivers `message` to the app, and shows its banner unless `hasBanner` is false. */
function receivePush(message: PushMessage, hasBanner = true): void {
  fakeProviders.pushGateway.deliver(message);
  if (hasBanner) showNotificationBanner(message, () => fakeProviders.pushGateway.press(message));
}

async function showPaymentDialog() {
  const labels = { purchased: 'Simulate a purchase', refused: 'Simulate a refusal', cancelled: 'Cancel' };
  return (await showSystemDialog(`${FAKE_PRODUCT.title}, ${FAKE_PRODUCT.displayPrice}`, labels)) ?? 'cancelled';
}

/** Creates the simulated phone, which the app, the preview panel and the browser tests share. */
export function createPreviewDevice({
  apiBaseUrl = formatApiBaseUrl(window.location.hostname),
  notificationPermission = 'undetermined',
  biometricSensor = 'face',
}: PreviewSettings = {}) {
  const biometrics = new BrowserBiometrics();
  const notifications = new BrowserNotifications();
  persistStore('biometrics', biometrics.store, { sensor: biometricSensor });
  persistStore('notifications', notifications.store, { permission: notificationPermission });
  persistStore('billing', fakeProviders.billing.store, {});
  fakeProviders.billing.requestPayment = showPaymentDialog;
  notifications.store.setState({ delivered: [] });
  fakeProviders.pushGateway.onServerPush = (message) => receivePush(message, document.visibilityState === 'hidden');

  return {
    ...fakeProviders,
    apiBaseUrl,
    biometrics,
    notifications,
    storage: createIndexedDbStorage('ironweek'),
    secureStorage: createIndexedDbStorage('ironweek-secure'),
    signIn,
    getAccountStatus: () => accountManagerStore.getState().manager?.state.status ?? 'starting',
    receivePush,
  };
}
