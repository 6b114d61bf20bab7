import type { NotificationGroup } from '@ironweek/app/platform/local-notifications';
import type { SignInRequest } from '@ironweek/core/accounts/credentials';
import type { PreviewSettings } from '@ironweek/dev/app/browser/preview-device';
import type { Page, Route } from '@playwright/test';

export interface PhoneAddresses {
  apiUrl: string;
  previewUrl: string;
}

const abortRequest = (route: Route) => route.abort('connectionrefused');
const fulfillFromServer = async (route: Route) => route.fulfill({ response: await route.fetch() });

/** One simulated phone: a page with its own storage, connection and clock. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly addresses: PhoneAddresses,
  ) {}

  /** Launches the app, with notifications allowed unless `settings` says otherwise. */
  async launch(settings: PreviewSettings = {}): Promise<void> {
    const defaults: PreviewSettings = { apiBaseUrl: this.addresses.apiUrl, notificationPermission: 'granted' };
    await this.page.addInitScript((value) => void (window.previewSettings = value), { ...defaults, ...settings });
    await this.page.goto(this.addresses.previewUrl);
    await this.waitUntilStarted();
  }

  /** Launches the app, signs in without the form, and waits for the first sync and the tabs. */
  async open(login: SignInRequest, settings?: PreviewSettings): Promise<void> {
    await this.launch(settings);
    await this.signIn(login);
    await this.getTab('Today').waitFor({ timeout: 120_000 });
  }

  async signIn({ email, password }: SignInRequest): Promise<void> {
    await this.page.evaluate((login) => window.previewDevice.signIn(login), { email, password });
  }

  /** Kills and launches the app, online or offline. Only its storage survives. */
  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  getTab(name: 'Today' | 'Train' | 'Nutrition' | 'Community' | 'Profile') {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}\\b`) });
  }

  /** Airplane mode. The bundle and its assets stay available, as they do on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.addresses.previewUrl}/**`, fulfillFromServer);
    // A fulfilled document has no loopback address, so it needs this permission to call the API. Chromium versions
    // without the restriction reject the permission's name.
    await this.page
      .context()
      .grantPermissions(['local-network-access'])
      .catch(() => undefined);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Refuses connections to the API while the phone still reports a network. */
  async blockApi(): Promise<void> {
    await this.page.route(`${this.addresses.apiUrl}/**`, abortRequest);
  }

  async unblockApi(): Promise<void> {
    await this.page.unroute(`${this.addresses.apiUrl}/**`, abortRequest);
  }

  /** Starts the phone's clock at `time`, local unless it has an offset. Call it before the launch; `page.clock` advances it. */
  async setClock(time: Date | string): Promise<void> {
    await this.page.clock.install({ time });
  }

  /** Reports the app as in the background or the foreground to `AppState`. */
  async setAppState(state: 'background' | 'active'): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Returns the notifications of `group`, earliest first. `delivered` holds those since the launch. */
  async listNotifications(group: NotificationGroup, list: 'pending' | 'delivered' = 'pending') {
    const state = await this.page.evaluate(() => window.previewDevice.notifications.store.getState());
    return state[list].filter((notification) => notification.group === group);
  }

  /** Returns every key and value in the phone's storage and secure storage. */
  readStoredText(): Promise<string> {
    return this.page.evaluate(async () => {
      const { storage, secureStorage } = window.previewDevice;
      const contents = [storage, secureStorage].map(async (source) => {
        const keys = await source.listKeys();
        return [keys, await source.getItems(keys)];
      });
      return JSON.stringify(await Promise.all(contents));
    });
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => window.previewDevice.getAccountStatus() !== 'starting');
  }
}
