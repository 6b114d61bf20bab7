import type { User } from '@ironweek/core/accounts/user';

import { buildEntity } from '../fixtures/entities';
import { buildSet } from '../fixtures/training-history';
import { expectAccessible } from './support/accessibility';
import { enableLock, openSettings, submitSignInForm } from './support/account';
import { getPost } from './support/community';
import { getButton, getField, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { savePastSession } from './support/workout-page';

test('settings changed offline survive a relaunch and reach the server', async ({ page, phone, user }) => {
  await savePastSession(user, 1, [buildSet(60, 5)]);
  await phone.open(user, { biometricSensor: 'not_enrolled', notificationPermission: 'denied' });
  await phone.goOffline();
  await openSettings(phone);
  const lockToggle = page.getByRole('switch', { name: 'Biometric lock' });
  await expect(lockToggle).toContainText('Add a fingerprint or face');
  await expect(lockToggle).toBeDisabled();

  await pressButtons(page, 'Edit name');
  await getField(page, 'Name').fill(' Sam Carter ');
  await pressButtons(page, 'Close', 'Keep editing', 'Save', /^Level/);
  for (const name of [/^Advanced/, /^Pounds/, /^Light/]) await page.getByRole('radio', { name }).click();
  await pressButtons(page, 'Notifications');
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await phone.relaunch();
  await phone.getTab('Profile').click();
  await expect(page.getByRole('heading', { name: 'Sam Carter' })).toBeVisible();
  await expect(getButton(page, '1 Workout')).toBeVisible();
  await expect(getButton(page, '3 Records')).toBeVisible();
  await expect(getButton(page, /^Moderation queue/)).toBeHidden();
  await expectAccessible(page);

  await phone.goOnline();
  await expect
    .poll(async () => (await user.get<User>('/me')).body)
    .toMatchObject({ displayName: 'Sam Carter', level: 'advanced', units: 'lb' });
  await pressButtons(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expect(getButton(page, 'Sync All synced')).toBeVisible();
  await pressButtons(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Get started')).toBeVisible();
});

test('the lock covers an open sheet, and three failures lead to sign-in', async ({ page, phone, user }) => {
  const lockHeading = page.getByRole('heading', { name: 'Ironweek is locked' });
  await phone.setClock(new Date());
  await phone.open(user);
  await enableLock(phone);
  await pressButtons(page, 'Edit name');
  await getField(page, 'Name').fill('Unsaved name');

  await phone.setAppState('background');
  await page.clock.fastForward('02:00');
  await phone.setAppState('active');
  await pressButtons(page, 'Simulate a mismatch');
  await expect(page.getByRole('heading')).toHaveText(['Ironweek is locked']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButtons(page, 'Unlock', 'Simulate a match');
  await expect(getField(page, 'Name')).toHaveValue('Unsaved name');

  await phone.relaunch();
  await pressButtons(page, 'Simulate a mismatch', 'Unlock', 'Simulate a mismatch');
  await expect(page.getByText('1 more try')).toBeVisible();
  await pressButtons(page, 'Unlock', 'Simulate a mismatch');
  await expect(lockHeading).toBeHidden();
  await submitSignInForm(page, user);
  await expect(phone.getTab('Today')).toBeVisible();
});

test('deletion signs out, clears the phone, removes the posts and refuses sign-in', async ({
  page,
  phone,
  user,
  createUser,
}) => {
  const follower = await createUser({ displayName: 'Follower' });
  await follower.put(`/follows/${user.id}`);
  await follower.post('/posts', { text: 'Rest day' });
  await user.post('/posts', { text: 'New squat record' });
  await user.put('/me/hydration-settings', buildEntity('hydrationSettings', { remindersEnabled: true }));
  expect((await follower.get<{ items: unknown[] }>('/feed')).body.items).toHaveLength(2);
  await phone.open(user);
  await expect.poll(() => phone.listNotifications('hydration')).not.toEqual([]);
  expect(await phone.readStoredText()).toContain(user.id);

  await openSettings(phone);
  await pressButtons(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('delete');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await phone.blockApi();
  await pressButtons(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await phone.unblockApi();
  await pressButtons(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await phone.readStoredText()).not.toMatch(new RegExp(`${user.id}|${user.email}`));
  expect(await phone.listNotifications('hydration')).toEqual([]);
  await pressButtons(page, 'I already have an account');
  await submitSignInForm(page, user);
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");

  await submitSignInForm(page, follower);
  await phone.getTab('Community').click();
  await expect(getPost(page, follower.displayName)).toBeVisible();
  await expect(getPost(page, user.displayName)).toBeHidden();
});
