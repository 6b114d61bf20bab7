import type { PlateEstimator } from '@ironweek/server/modules/scans/plate-estimator';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { failingPlateEstimator, fixedPlateEstimator } from '../../fakes/fake-plate-estimators';

const PLATE_DRAWING = `
  <rect x="-100" y="-100" width="600" height="500" fill="#8A6A4B"/>
  <circle cx="200" cy="150" r="128" fill="#F4F1EA"/><circle cx="200" cy="150" r="104" fill="#FDFCF8"/>
  <ellipse cx="160" cy="118" rx="50" ry="42" fill="#EFE3C2"/>
  <ellipse cx="240" cy="150" rx="32" ry="62" fill="#CE8F4E" transform="rotate(-12 240 150)"/>
  <path d="M218 122l36-12M220 148l42-14M224 174l42-14" stroke="#8F5524" stroke-width="5" stroke-linecap="round"/>
  <g fill="#3F8F45"><circle cx="146" cy="188" r="22"/><circle cx="178" cy="210" r="22"/><circle cx="182" cy="180" r="16"/></g>`;

/** Lets each test choose a fake on the one shared server: a square photo reaches the failing one. */
export const photoSelectedEstimator: PlateEstimator = {
  async detectFoods(image, signal) {
    const { width, height } = await sharp(image).metadata();
    return (width === height ? failingPlateEstimator : fixedPlateEstimator).detectFoods(image, signal);
  },
};

/** Takes a photo, 1,600 px wide, on the open scan screen. */
export async function takePlatePhoto(page: Page, estimator: 'fixed' | 'failing' = 'fixed'): Promise<void> {
  const height = estimator === 'failing' ? 1600 : 1200;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="${height}" viewBox="0 0 400 300">${PLATE_DRAWING}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await (await fileChooser).setFiles({ name: 'plate.jpg', mimeType: 'image/jpeg', buffer });
}
