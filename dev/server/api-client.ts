import type { AuthResponse, SignUpRequest } from '@ironweek/core/accounts/credentials';
import type { ProfileUpdate, User } from '@ironweek/core/accounts/user';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, a string for text, a Buffer for any other content type, and undefined without content. */
  body: Body;
}

/** Sends `body` as multipart when it is a `FormData`, and otherwise as JSON. */
type SendRequest = <Body = unknown>(path: string, body?: unknown) => Promise<ApiResponse<Body>>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

interface ApiClientOptions {
  accessToken?: string;
  headers?: Record<string, string>;
  /** Rejects on a status of 400 or above. */
  throwOnError?: boolean;
}

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type');
  if (!contentType) return undefined;
  if (contentType.startsWith('application/json')) return response.json();
  return contentType.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

/** Creates the HTTP client of the demo data, the server tests and the benchmarks. */
export function createApiClient(baseUrl: string, options: ApiClientOptions = {}): ApiClient {
  function bindMethod(method: string): SendRequest {
    return async <Body>(path: string, requestBody?: unknown) => {
      const headers = new Headers(options.headers);
      const payload = requestBody instanceof FormData ? requestBody : JSON.stringify(requestBody);
      if (typeof payload === 'string') headers.set('content-type', 'application/json');
      if (options.accessToken) headers.set('authorization', `Bearer ${options.accessToken}`);
      const response = await fetch(baseUrl + path, { method, headers, body: payload });
      const body = (await readBody(response)) as Body;
      if (options.throwOnError && !response.ok) {
        throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(body)}`);
      }
      return { status: response.status, headers: response.headers, body };
    };
  }
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Builds the multipart body of an upload route. */
export function buildFileForm(content: Uint8Array | string, fileName = 'upload'): FormData {
  const form = new FormData();
  form.append('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), fileName);
  return form;
}

export type AccountDefinition = Omit<SignUpRequest, 'disclaimerAccepted'> & ProfileUpdate;

/** Signs up, by default in the process's time zone, and then saves the profile fields of `account`. */
export async function signUpAccount(baseUrl: string, account: AccountDefinition): Promise<AuthResponse> {
  const { email, password, ...profile } = account;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const anonymousClient = createApiClient(baseUrl, { throwOnError: true });
  const { body } = await anonymousClient.post<AuthResponse>('/auth/signup', {
    timeZone,
    ...account,
    disclaimerAccepted: true,
  });
  const client = createApiClient(baseUrl, { accessToken: body.accessToken, throwOnError: true });
  return { ...body, user: (await client.patch<User>('/me', profile)).body };
}
