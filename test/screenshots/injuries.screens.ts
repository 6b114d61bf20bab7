import { defineScreens } from './support/define-screens';

defineScreens('injuries', [
  {
    name: 'new',
    async steps({ page, phone, capture }) {
      await phone.getTab('Train').click();
      await page.getByRole('button', { name: /^Injuries/ }).click();
      await capture('list');
      await page.getByRole('button', { name: 'Update, Knee' }).click();
      await capture('editor');
      await page.getByRole('button', { name: 'Add treatment' }).click();
      await capture('treatment');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Add injury' }).click();
    },
  },
]);
