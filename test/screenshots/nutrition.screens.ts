import type { Page } from '@playwright/test';
import { takePlatePhoto } from '../browser/support/plate-photos';
import { defineScreens } from './support/define-screens';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

defineScreens('nutrition', [
  {
    name: 'copy-meal',
    async steps({ page, phone, capture }) {
      await phone.getTab('Nutrition').click();
      await capture('day');
      await page.getByRole('img', { name: /^Calories by day/ }).scrollIntoViewIfNeeded();
      await capture('week');
      await pressButton(page, /^Lunch/);
      await capture('meal');
      await pressButton(page, / g, \d+ kcal$/);
      await capture('edit-entry');
      await pressButton(page, 'Close');
      await pressButton(page, 'Copy from another day');
    },
  },
  {
    name: 'search-offline',
    async steps({ page, phone, capture }) {
      await phone.getTab('Nutrition').click();
      await pressButton(page, 'Add to breakfast');
      await capture('recent-foods');
      await pressButton(page, 'Create custom food');
      await capture('custom-food');
      await pressButton(page, 'Back');
      await page.getByRole('searchbox').fill('egg');
      await page.getByText('Egg, whole, raw', { exact: true }).waitFor();
      await capture('search');
      await pressButton(page, /^Egg, whole, raw, 1/);
      await capture('amount');
      await pressButton(page, 'Close');
      await phone.goOffline();
    },
  },
  {
    name: 'targets',
    async steps({ page, phone, capture }) {
      await phone.getTab('Nutrition').click();
      await pressButton(page, 'Nutrition settings');
      await capture('menu');
      await pressButton(page, 'Nutrition targets');
    },
  },
  {
    name: 'scan-limit',
    login: 'new',
    async steps({ page, phone, capture }) {
      await phone.getTab('Nutrition').click();
      await capture('day-empty');
      await pressButton(page, /^Dinner/);
      await capture('meal-empty');
      await pressButton(page, 'Scan plate');
      await takePlatePhoto(page, 'failing');
      await page.getByRole('searchbox').waitFor();
      await capture('scan-failed');
      await pressButton(page, 'Back');
      await pressButton(page, 'Scan plate');
      await capture('scan');
      await takePlatePhoto(page);
      await page.getByText('On your plate').waitFor();
      await capture('scan-review');
      await pressButton(page, /^Rice/);
      await capture('scan-item');
      await pressButton(page, 'Done');
      await pressButton(page, 'Confirm meal');
      await page.getByText('Added 3 foods').waitFor();
      await capture('meal-scanned');
      for (let scanCount = 1; scanCount < 3; scanCount++) {
        await pressButton(page, 'Scan plate');
        await takePlatePhoto(page);
        await pressButton(page, 'Confirm meal');
      }
      await pressButton(page, 'Scan plate');
      await page.getByText(/^You've used/).waitFor();
    },
  },
]);

defineScreens('hydration', [
  {
    name: 'settings',
    async steps({ page, phone, capture }) {
      await phone.getTab('Nutrition').click();
      await pressButton(page, 'Custom water amount');
      await capture('custom-amount');
      await pressButton(page, 'Close');
      await pressButton(page, /^Water: /);
      await capture('log');
      await pressButton(page, 'Hydration settings');
      await page.getByRole('switch', { name: 'Water reminders' }).click();
    },
  },
  {
    name: 'settings-denied',
    settings: { notificationPermission: 'denied' },
    async steps({ page, phone }) {
      await phone.getTab('Nutrition').click();
      await pressButton(page, 'Nutrition settings');
      await pressButton(page, 'Hydration settings');
    },
  },
]);

defineScreens('metrics', [
  {
    name: 'trends',
    async steps({ page, capture }) {
      await page.getByText('How are you today?').scrollIntoViewIfNeeded();
      await capture('prompt');
      await pressButton(page, /^How are you today/);
      await capture('form');
      await page.getByRole('tab', { name: 'Trends' }).click();
      await page.getByRole('radio', { name: '3 months' }).click();
    },
  },
]);
