import type { MediaUploadResponse } from '@ironweek/core/media/schemas';
import { buildFileForm, type ApiClient } from '@ironweek/dev/server/api-client';
import sharp, { type Sharp } from 'sharp';

export function createTestImage(width = 40, height = 20): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Uploads a small JPEG, or `image`, and returns its URL. */
export async function uploadTestPhoto(client: ApiClient, image = createTestImage().jpeg()): Promise<string> {
  const { body } = await client.post<MediaUploadResponse>('/media', buildFileForm(await image.toBuffer()));
  return body.url;
}
