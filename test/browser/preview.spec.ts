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
