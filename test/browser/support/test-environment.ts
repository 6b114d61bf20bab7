import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, getDatabaseUrl } from '@ironweek/dev/server/local-databases';
import { startDevelopmentServer } from '@ironweek/dev/server/start-development-server';

import { deriveUniqueDatabaseUrl } from '../../server/temporary-databases';
import { photoSelectedEstimator } from './plate-photos';
import { startPreviewServer } from './preview-server';

/** Starts the API on a temporary database, and the preview unless `PREVIEW_URL` names a running one. */
export async function startTestEnvironment({ hasDemoData }: { hasDemoData: boolean }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'ironweek-browser-'));
  const databaseUrl = deriveUniqueDatabaseUrl(getDatabaseUrl(), 'ironweek_browser');
  const apiStart = startDevelopmentServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl,
    mediaDirectory: path.join(directory, 'media'),
    demoData: hasDemoData,
    adapters: { plateEstimator: photoSelectedEstimator },
  });
  const previewStart = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, close: async () => undefined }
    : startPreviewServer(path.join(directory, 'preview'));

  async function close(): Promise<void> {
    for (const result of await Promise.allSettled([apiStart, previewStart])) {
      if (result.status === 'fulfilled') await result.value.close();
    }
    await rm(directory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  try {
    const [api, preview] = await Promise.all([apiStart, previewStart]);
    return { apiUrl: api.url, previewUrl: preview.url, databaseUrl, close };
  } catch (error) {
    await close();
    throw error;
  }
}
