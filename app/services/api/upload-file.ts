import { getPlatform } from '../../platform/current-platform';
import type { LocalFile } from '../../platform/multipart';
import type { ApiRequest } from './http-client';
import { requestApi } from './request';

/** Posts `file` as the multipart field `file`. */
export async function uploadFile<Body>(url: string, file: LocalFile, options: ApiRequest = {}): Promise<Body> {
  const data = new FormData();
  await getPlatform().appendFilePart(data, 'file', file);
  // Without this header, axios labels a POST as URL-encoded, which Android refuses for a multipart body.
  return requestApi<Body>({
    method: 'POST',
    url,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    ...options,
  });
}
