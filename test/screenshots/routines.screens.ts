import { defineScreens } from './support/define-screens';

defineScreens('routines', [
  {
    name: 'suggestion',
    async steps({ page, phone, capture }) {
      await phone.getTab('Train').click();
      await page.getByRole('tab', { name: 'Routines' }).click();
      await capture('list');
      await page.getByRole('button', { name: 'Options for Legs' }).click();
      await page.getByRole('button', { name: 'Add to weekly plan' }).click();
      await capture('add-to-plan');
      await page.getByRole('button', { name: 'Close', exact: true }).click();
      await page.getByRole('button', { name: 'Options for Legs' }).click();
      await page.getByRole('button', { name: 'Delete' }).click();
      await capture('deletion');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByRole('button', { name: /^Push/ }).click();
      await capture('editor');
      await page.getByRole('button', { name: /^Overhead press/ }).click();
      await capture('targets');
      await page.getByRole('button', { name: 'Done' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Suggest routine' }).click();
    },
  },
  {
    name: 'new',
    login: 'new',
    async steps({ page, phone, capture }) {
      await phone.getTab('Train').click();
      await page.getByRole('tab', { name: 'Routines' }).click();
      await capture('empty');
      await page.getByRole('button', { name: 'Build my own' }).click();
    },
  },
]);
