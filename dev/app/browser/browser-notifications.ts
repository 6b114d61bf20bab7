import { FakeLocalNotifications, type FakeNotification } from '@ironweek/test/fakes/fake-local-notifications';

import { showNotificationBanner, showSystemDialog, simulateAppResume } from './system-ui';

const POLL_INTERVAL_MS = 1000;

async function promptForPermission(): Promise<boolean> {
  const labels = { granted: 'Allow', denied: 'Don’t allow' };
  return (await showSystemDialog('Allow Ironweek to send you notifications?', labels)) === 'granted';
}

/** Delivers due notifications as banners while the page is open. */
export class BrowserNotifications extends FakeLocalNotifications {
  constructor() {
    super({ promptForPermission });
    setInterval(() => {
      for (const notification of this.deliverDue(Date.now())) this.showBanner(notification);
    }, POLL_INTERVAL_MS);
  }

  showBanner(notification: FakeNotification): void {
    showNotificationBanner(notification, () => this.presses.emit(notification.group));
  }

  override async openSystemSettings() {
    await super.openSystemSettings();
    simulateAppResume();
  }
}
