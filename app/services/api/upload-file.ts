import { getPlatform } from '../../platform/current-platform';
import type { LocalFile } from '../../platform/multipart';
import type { ApiRequest } from './http-client';
import { requestApi } from './request';

type UploadOptions = ApiRequest & { fields?: Record<string, string> };

/** Posts `file` as the multipart field `file`, after the text `fields`. */
export async function uploadFile<Body>(
  url: string,
  file: LocalFile,
  { fields = {}, ...options }: UploadOptions = {},
): Promise<Body> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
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
