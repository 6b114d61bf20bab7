import type { Locator, Page } from '@playwright/test';

import { createTestImage } from '../../server/test-photos';
import { getButton } from './controls';
import type { Phone } from './phone';

export function getPost(page: Page, authorName: string): Locator {
  return page.getByRole('article', { name: `Post by ${authorName}` });
}

export async function openProfileBySearch(phone: Phone, displayName: string): Promise<void> {
  const { page } = phone;
  await phone.getTab('Community').click();
  await getButton(page, 'Find people').click();
  await page.getByRole('searchbox', { name: 'Search by name' }).fill(displayName);
  await getButton(page, new RegExp(`^${displayName}`)).click();
  await page.getByRole('heading', { name: displayName }).waitFor();
}

export async function openModerationQueue(phone: Phone): Promise<void> {
  await phone.getTab('Community').click();
  await getButton(phone.page, 'Moderation queue').click();
}

/** Answers an open photo sheet with `jpeg`, or with a small test image. */
export async function chooseGalleryPhoto(page: Page, jpeg?: Buffer): Promise<void> {
  const buffer = jpeg ?? (await createTestImage().jpeg().toBuffer());
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from gallery').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
