import type * as SentryModule from '@sentry/react-native';

import type * as ReporterModule from './sentry-crash-reporter';

// The SDK starts an interval as it loads, which would delay Jest's exit.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual<typeof SentryModule>('@sentry/react-native');
const { createSentryCrashReporter } = jest.requireActual<typeof ReporterModule>('./sentry-crash-reporter');

// With `__DEV__` set, the SDK posts each stack to Metro.
Object.assign(globalThis, { __DEV__: false });

const HEALTH_TEXT = 'torn meniscus 82.45kg';
const HEALTH_PATTERN = /meniscus|82\.45kg/;
const HEALTH_URL = 'https://api.example.com/injuries/meniscus?weight=82.45kg';
const healthData = { description: HEALTH_TEXT };

const fetchMock = jest.fn(async (_url: unknown, _request?: RequestInit) => new Response());
globalThis.fetch = fetchMock;

/** Returns everything that the SDK has sent since the test began. */
async function readSentText(): Promise<string> {
  await Sentry.flush();
  return fetchMock.mock.calls
    .map(([url, request]) => `${String(url)} ${Buffer.from(request?.body as string).toString()}`)
    .join('\n');
}

afterEach(() => fetchMock.mockClear());

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).captureError(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(fetchMock).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let captureError: (error: unknown) => void;

  beforeAll(() => {
    const reporter = createSentryCrashReporter('http://key@127.0.0.1:0/1');
    captureError = (error) => reporter.captureError(error);
  });
  afterAll(() => Sentry.close());

  it('leaves the native SDKs off', () => {
    expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
  });

  it('sends the class and the stack frames of an error', async () => {
    function createRangeError() {
      return new RangeError(HEALTH_TEXT);
    }
    captureError(createRangeError());

    const sentText = await readSentText();
    expect(sentText).toContain('"type":"RangeError"');
    expect(sentText).toContain('"function":"createRangeError"');
  });

  it.each<[string, () => unknown]>([
    ['an error message', () => captureError(new Error(HEALTH_TEXT))],
    [
      'message lines that resemble frames',
      () => captureError(new Error(`notes:\n at meniscus (82.45kg:1:2)\n at ${HEALTH_URL}`)),
    ],
    ['a cause', () => captureError(new Error('wrapper', { cause: new TypeError(HEALTH_TEXT) }))],
    [
      'error properties',
      () => captureError(Object.assign(new Error('request'), { name: HEALTH_TEXT, config: healthData })),
    ],
    ['a thrown string', () => captureError(HEALTH_TEXT)],
    ['a thrown object', () => captureError({ [HEALTH_TEXT]: healthData })],
    ['a message', () => Sentry.captureMessage(HEALTH_TEXT)],
    [
      'breadcrumbs',
      () =>
        Sentry.captureEvent({ breadcrumbs: [{ message: HEALTH_TEXT }, { type: 'http', data: { url: HEALTH_URL } }] }),
    ],
    [
      'a request URL and body',
      () => Sentry.captureEvent({ transaction: HEALTH_URL, request: { url: HEALTH_URL, data: healthData } }),
    ],
    [
      'the scope',
      () =>
        Sentry.withScope((scope) => {
          scope.setUser(healthData).setTags(healthData).setExtras(healthData).setContext('os', healthData);
          scope.addAttachment({ filename: 'injury.txt', data: HEALTH_TEXT });
          captureError(new Error('scope'));
        }),
    ],
  ])('sends no health value from %s', async (_source, captureEvent) => {
    captureEvent();

    const sentText = await readSentText();
    expect(sentText).toContain('"event_id"');
    expect(sentText).not.toMatch(HEALTH_PATTERN);
  });
});
