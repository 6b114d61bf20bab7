import { addDays, getDeviceDate, getDeviceInstant } from '@ironweek/core/dates/local-date';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openHydrationSettings(phone: Phone): Promise<void> {
  await phone.getTab('Nutrition').click();
  await phone.page.getByRole('button', { name: 'Nutrition settings' }).click();
  await phone.page.getByRole('button', { name: 'Hydration settings' }).click();
}

test('reminders stop once the target is met, and the next day resets them and the date pager', async ({
  page,
  phone,
  user,
}) => {
  const date = addDays(getDeviceDate(new Date()), -2);
  const countDelivered = async () => (await phone.listNotifications('hydration', 'delivered')).length;
  const getNextReminder = async () => new Date((await phone.listNotifications('hydration'))[0]?.triggerAtMs ?? 0);
  async function addWater(amount: string) {
    await page.getByRole('button', { name: 'Custom water amount' }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
    await page.getByRole('button', { name: 'Add water' }).click();
  }

  await phone.setClock(`${date}T08:00`);
  await phone.open(user);
  await openHydrationSettings(phone);
  await page.getByRole('textbox', { name: 'Daily target' }).fill('2000');
  await page.getByRole('switch', { name: 'Water reminders' }).click();
  await expect(page.getByText(/^Next reminder: Today, 9:00/)).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(getNextReminder).toEqual(getDeviceInstant(date, '09:00'));
  await page.clock.fastForward('01:30:00');
  await expect.poll(countDelivered).toBe(1);

  await addWater('1,000');
  await expect.poll(getNextReminder).toEqual(getDeviceInstant(date, '13:00'));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(getNextReminder).toEqual(getDeviceInstant(date, '11:00'));
  await addWater('2000');
  await expect.poll(getNextReminder).toEqual(getDeviceInstant(addDays(date, 1), '09:00'));
  await page.clock.fastForward('13:00:00');
  expect(await countDelivered()).toBe(1);

  const todayButton = page.getByRole('button', { name: 'Back to today' });
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(todayButton).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(todayButton).toBeHidden();
});

test('reminders are cancelled when they are turned off, and when the login ends', async ({ page, phone, user }) => {
  const countPending = async () => (await phone.listNotifications('hydration')).length;
  await phone.open(user);
  for (const expectedCount of [7, 0, 7]) {
    await openHydrationSettings(phone);
    await page.getByRole('switch', { name: 'Water reminders' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(countPending).toBe(expectedCount);
  }

  await user.delete('/me/other-logins');
  await phone.setAppState('background');
  await phone.setAppState('active');
  await expect.poll(countPending).toBe(0);
});

test('denied notifications turn reminders off and link to the system settings', async ({ page, phone, user }) => {
  await phone.open(user, { notificationPermission: 'denied' });
  await openHydrationSettings(phone);

  await expect(page.getByRole('switch', { name: 'Water reminders' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
