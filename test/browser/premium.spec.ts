import type { User } from '@ironweek/core/accounts/user';

import { buildFakeReceipt } from '../fakes/fake-receipts';
import { openPremium } from './support/account';
import { pressButtons } from './support/controls';
import { type BrowserTestUser, expect, test } from './support/fixtures';

const PURCHASE_BUTTON = 'Unlock for $19.99';

const readPremium = async (user: BrowserTestUser) => (await user.get<User>('/me')).body.premium;

test('only a completed purchase unlocks Premium', async ({ page, phone, user }) => {
  await phone.open(user);
  await openPremium(phone);

  await pressButtons(page, 'Restore purchase');
  await expect(page.getByText('No purchase found')).toBeVisible();
  await pressButtons(page, PURCHASE_BUTTON, 'Cancel');
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await pressButtons(page, PURCHASE_BUTTON, 'Simulate a refusal');
  await expect(page.getByRole('alert')).toContainText('The store declined the purchase');
  expect(await readPremium(user)).toBe(false);

  await pressButtons(page, PURCHASE_BUTTON, 'Simulate a purchase');
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  expect(await readPremium(user)).toBe(true);
});

test('a receipt that could not reach the server is sent after a relaunch', async ({ page, phone, user }) => {
  await phone.open(user);
  await openPremium(phone);
  await phone.blockApi();
  await pressButtons(page, PURCHASE_BUTTON, 'Simulate a purchase');
  await expect(page.getByText('Your purchase is saved')).toBeVisible();

  await phone.goOffline();
  await phone.unblockApi();
  await phone.relaunch();
  await phone.getTab('Today').waitFor();
  expect(await readPremium(user)).toBe(false);

  await phone.goOnline();
  await expect(page.getByText('Premium unlocked')).toBeVisible();
  expect(await readPremium(user)).toBe(true);
});

test('a purchase is restored unless it has unlocked another account', async ({ page, phone, user, createUser }) => {
  const firstOwner = await createUser();
  await phone.open(user);
  const purchaseId = await page.evaluate(() => window.previewDevice.billing.grantPurchase());
  await firstOwner.post('/me/premium', buildFakeReceipt(purchaseId));
  await openPremium(phone);

  await pressButtons(page, 'Restore purchase');
  await expect(page.getByRole('alert')).toContainText('already unlocked another Ironweek account');

  await firstOwner.delete('/me', { confirmation: 'DELETE' });
  await pressButtons(page, 'Restore purchase');
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});
