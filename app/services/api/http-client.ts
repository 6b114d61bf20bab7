import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { ApiError, NETWORK_ERROR_CODE, TIMEOUT_ERROR_CODE } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest = AxiosRequestConfig;

/** Resolves with the response body, or rejects with an `ApiError`. */
export type SendRequest = <Body = unknown>(request: ApiRequest) => Promise<Body>;

function convertError(error: unknown): unknown {
  if (!isAxiosError<{ error?: { code?: string; message?: string } } | null>(error)) return error;
  if (!error.response?.status) {
    const isTimeout = error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? TIMEOUT_ERROR_CODE : NETWORK_ERROR_CODE, null, error.message);
  }
  const { status, data } = error.response;
  return new ApiError(data?.error?.code ?? `http_${status}`, status, data?.error?.message ?? error.message);
}

export function createHttpClient(defaults: Pick<ApiRequest, 'baseURL' | 'adapter'>): SendRequest {
  const client = axios.create({
    ...defaults,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async <Body>(request: ApiRequest) => {
    try {
      return (await client.request<Body>(request)).data;
    } catch (error) {
      throw isCancel(error) ? error : convertError(error);
    }
  };
}
