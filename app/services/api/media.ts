import type { MediaUploadResponse } from '@ironweek/core/media/schemas';
import type { LocalFile } from '../../platform/multipart';
import { uploadFile } from './upload-file';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Returns the URL of the stored photo. */
export async function uploadPhoto(file: LocalFile): Promise<string> {
  return (await uploadFile<MediaUploadResponse>('/media', file, { timeout: UPLOAD_TIMEOUT_MS })).url;
}
