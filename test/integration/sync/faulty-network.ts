import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

/** A number is a status that is answered without reaching the server. Null lets the request through. */
export type NetworkFault = 'offline' | 'lost_response' | 'expired_token' | 'html_response' | number | null;

const sendOverHttp = getAdapter('http');

/** An axios adapter that injects faults between a test phone and the real server. */
export class FaultyNetwork {
  /** As `METHOD path`. */
  readonly requestLog: string[] = [];
  /** Each request consumes the first element. */
  faults: NetworkFault[] = [];
  /** Replaces the phone's API address for each request, as a load balancer does. */
  selectBaseUrl: (() => string) | undefined;
  /** Runs once, after the server has handled the next request and before the phone sees the response. */
  runBeforeNextResponse: (() => Promise<unknown>) | undefined;

  async send(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.requestLog.push(`${config.method?.toUpperCase()} ${config.url}`);
    const fault = this.faults.shift();
    const buildResponse = (status: number) => ({ status, data: '<html></html>', statusText: '', headers: {}, config });
    if (fault === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'html_response') return buildResponse(200);
    if (typeof fault === 'number')
      throw new AxiosError(`status ${fault}`, undefined, config, null, buildResponse(fault));
    if (fault === 'expired_token') config.headers.set('Authorization', 'Bearer expired');

    const response = await sendOverHttp({ ...config, baseURL: this.selectBaseUrl?.() ?? config.baseURL, proxy: false });
    const { runBeforeNextResponse } = this;
    this.runBeforeNextResponse = undefined;
    await runBeforeNextResponse?.();
    if (fault === 'lost_response')
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT);
    return response;
  }
}
