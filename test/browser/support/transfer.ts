import type { Page } from '@playwright/test';
import { openSettings } from './account';
import { pressButtons } from './controls';
import type { Phone } from './phone';

export async function openImport(phone: Phone): Promise<void> {
  await openSettings(phone);
  await pressButtons(phone.page, /^Import workouts/);
}

export async function chooseImportFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, /^Choose (another )?file/);
  await (await fileChooser).setFiles({ name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}
