import { enableLock, openPremium, openSettings } from '../browser/support/account';
import { getButton, getField, pressButtons } from '../browser/support/controls';
import { defineScreens } from './support/define-screens';

const SETTINGS_PAGES = {
  notifications: 'Notifications',
  'change-password': 'Change password',
  disclaimer: 'Medical disclaimer',
  credits: 'Data credits',
  deletion: 'Delete account',
};

defineScreens('account', [
  {
    name: 'profile-end',
    async steps({ page, phone, capture }) {
      await phone.getTab('Profile').click();
      await getButton(page, /^\d+ followers/i).waitFor();
      await capture('profile');
      await getButton(page, 'Blocked people').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-end',
    async steps({ page, phone, capture }) {
      await openSettings(phone);
      await capture('settings');
      for (const [name, label] of Object.entries({ name: 'Edit name', goal: /^Goal/, equipment: /^Equipment/ })) {
        await pressButtons(page, label);
        await capture(name);
        await getButton(page.getByRole('dialog'), 'Close').click();
      }
      for (const [name, label] of Object.entries(SETTINGS_PAGES)) {
        await pressButtons(page, label);
        await page.getByRole('progressbar').waitFor({ state: 'hidden' });
        await capture(name);
        await pressButtons(page, 'Back');
      }
    },
  },
  {
    name: 'notifications-denied',
    login: 'none',
    settings: { notificationPermission: 'denied', biometricSensor: 'not_enrolled' },
    async steps({ page, phone, createUser, capture }) {
      await phone.signIn(await createUser({ displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' }));
      await phone.getTab('Profile').click();
      await capture('profile-empty');
      await pressButtons(page, 'Settings');
      await page.getByRole('switch', { name: 'Biometric lock' }).scrollIntoViewIfNeeded();
      await capture('lock-unavailable');
      await pressButtons(page, 'Notifications');
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'premium-active',
    login: 'new',
    async steps({ page, phone, capture }) {
      await openPremium(phone);
      await getButton(page, /^Unlock for/).waitFor();
      await capture('premium');
      await pressButtons(page, /^Unlock for/, 'Simulate a refusal');
      await capture('premium-refused');
      await phone.blockApi();
      await pressButtons(page, /^Unlock for/, 'Simulate a purchase');
      await page.getByText('Your purchase is saved').waitFor();
      await capture('premium-pending');
      await phone.unblockApi();
      await pressButtons(page, 'Try again');
      await page.getByText('You have Premium').waitFor();
    },
  },
  {
    name: 'lock-failed',
    login: 'new',
    async steps({ page, phone, capture }) {
      await enableLock(phone);
      await phone.relaunch();
      await pressButtons(page, 'Cancel');
      await capture('lock');
      await pressButtons(page, 'Unlock', 'Simulate a mismatch');
      await page.getByText('Not recognised').waitFor();
    },
  },
  {
    name: 'reset-password',
    login: 'none',
    async steps({ page, capture }) {
      await pressButtons(page, 'I already have an account', 'Forgot password?');
      await getField(page, 'Email').fill('sam@example.com');
      await capture('forgot-password');
      await pressButtons(page, 'Send code');
      await getField(page, 'Reset code').waitFor();
    },
  },
]);
