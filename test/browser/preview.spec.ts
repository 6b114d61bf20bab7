import { expect, test } from './support/fixtures';

test('a desktop window shows a phone-width column and the controls of the simulated phone', async ({ page, phone }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await phone.launch();
  expect(await page.locator('#root').boundingBox()).toEqual({ x: 445, y: 0, width: 390, height: 800 });

  await page.getByLabel('Biometric sensor').selectOption('Nothing enrolled');
  await page.getByLabel('Notification permission').selectOption('Denied');
  await phone.relaunch();

  const deviceState = await page.evaluate(() =>
    Promise.all([
      window.previewDevice.biometrics.getAvailability(),
      window.previewDevice.notifications.getPermission(),
    ]),
  );
  expect(deviceState).toEqual([{ isAvailable: false, reason: 'not_enrolled' }, 'denied']);
});

test('a daily notification appears as a banner and is scheduled again', async ({ page, phone }) => {
  await phone.setClock('2027-03-01T08:00:00Z');
  await phone.launch();
  await page.evaluate(() =>
    window.previewDevice.notifications.replaceGroup('hydration', {
      notifications: [
        { title: 'Water', body: '750 ml to go', triggerAtMs: Date.parse('2027-03-01T09:00:00Z'), repeat: 'daily' },
      ],
    }),
  );

  await page.clock.pauseAt('2027-03-01T09:00:01Z');

  await expect(page.getByRole('button', { name: 'Water 750 ml to go' })).toBeVisible();
  expect(await phone.listNotifications('hydration', 'delivered')).toHaveLength(1);
  expect(await phone.listNotifications('hydration')).toMatchObject([
    { triggerAtMs: Date.parse('2027-03-02T09:00:00Z') },
  ]);
});
