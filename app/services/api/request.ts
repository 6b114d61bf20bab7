import { getPlatform } from '../../platform/current-platform';
import { findAccount, requireAccount } from '../account/current-account';
import { type ApiRequest, createHttpClient } from './http-client';

/** Sends `request` as the signed-in account, or anonymously while signed out. Rejects with an `ApiError`. */
export function requestApi<Body = void>(request: ApiRequest): Promise<Body> {
  const sendRequest = findAccount()?.client.request ?? createHttpClient({ baseURL: getPlatform().apiBaseUrl });
  return sendRequest<Body>(request);
}

/** Returns the headers for a request that another library sends, such as an image's. */
export async function getAuthorizationHeaders(): Promise<Record<string, string>> {
  return { Authorization: `Bearer ${await requireAccount().client.getAccessToken()}` };
}
