import { type TokenPair, tokenPairSchema } from '@ironweek/core/accounts/credentials';

import { ApiError, isPermanentError } from './api-error';
import type { ApiRequest, SendRequest } from './http-client';

/** Slightly less than the access token's lifetime. Refreshing first saves the request that a 401 would waste. */
const REFRESH_AGE_MS = 14 * 60_000;

export interface StoredTokens extends TokenPair {
  /** By the phone's clock, so that the token's age is right whatever the clock's skew. */
  receivedAtMs: number;
}

export interface AuthenticatedClient {
  request: SendRequest;
  /** Returns a usable access token, for a request that another library sends. */
  getAccessToken(): Promise<string>;
  getTokens(): StoredTokens;
}

interface AuthenticatedClientOptions {
  sendRequest: SendRequest;
  initialTokens: StoredTokens;
  getNowMs(): number;
  saveTokens(tokens: StoredTokens): Promise<void>;
  /** The server rejected the refresh token with `errorCode`. */
  onLoginRejected(errorCode: string): void;
}

export function createAuthenticatedClient(options: AuthenticatedClientOptions): AuthenticatedClient {
  const { sendRequest, getNowMs } = options;
  let tokens = options.initialTokens;
  let activeRefresh: Promise<string> | null = null;

  async function exchangeRefreshToken(): Promise<string> {
    try {
      const data = { refreshToken: tokens.refreshToken };
      const tokenPair = tokenPairSchema.parse(await sendRequest({ method: 'POST', url: '/auth/refresh', data }));
      const nextTokens = { ...tokenPair, receivedAtMs: getNowMs() };
      // Presenting the successor invalidates the stored token, so it is used only once it is durable.
      tokens = await options.saveTokens(nextTokens).then(
        () => nextTokens,
        () => ({ ...nextTokens, ...data }),
      );
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) options.onLoginRejected(error.code);
      // The caller's own request was not refused, so the queue must not mark it failed.
      throw isPermanentError(error) ? new ApiError('service_unavailable', 503, error.message) : error;
    } finally {
      activeRefresh = null;
    }
  }

  function refreshAccessToken(): Promise<string> {
    return (activeRefresh ??= exchangeRefreshToken());
  }

  async function getAccessToken(): Promise<string> {
    return getNowMs() - tokens.receivedAtMs > REFRESH_AGE_MS ? refreshAccessToken() : tokens.accessToken;
  }

  async function request<Body>(apiRequest: ApiRequest): Promise<Body> {
    const sendWithToken = (accessToken: string) =>
      sendRequest<Body>({ ...apiRequest, headers: { ...apiRequest.headers, Authorization: `Bearer ${accessToken}` } });
    const accessToken = await getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return sendWithToken(accessToken === tokens.accessToken ? await refreshAccessToken() : tokens.accessToken);
    }
  }

  return { request, getAccessToken, getTokens: () => tokens };
}
