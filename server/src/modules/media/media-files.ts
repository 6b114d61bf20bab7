import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../../config/config';
import type { MediaRow } from './tables';

type MediaKey = Pick<MediaRow, 'id' | 'ownerId'>;

function getFilePath(config: Config, { id, ownerId }: MediaKey): string {
  return join(config.MEDIA_DIRECTORY, ownerId, `${id}.jpg`);
}

export async function writeMediaFile(config: Config, key: MediaKey, content: Buffer): Promise<void> {
  const filePath = getFilePath(config, key);
  await mkdir(dirname(filePath), { recursive: true, mode: 0o750 });
  await writeFile(filePath, content, { flush: true });
}

/** Returns undefined for a missing file, which a restore from backup can leave. */
export async function readMediaFile(config: Config, key: MediaKey): Promise<Buffer | undefined> {
  return readFile(getFilePath(config, key)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  });
}

export async function deleteMediaFile(config: Config, key: MediaKey): Promise<void> {
  await rm(getFilePath(config, key), { force: true });
}

export async function deleteOwnerMediaFiles(config: Config, ownerId: string): Promise<void> {
  await rm(join(config.MEDIA_DIRECTORY, ownerId), { recursive: true, force: true });
}
