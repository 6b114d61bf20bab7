import type { Client } from '@ironweek/core/coach/clients';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ApiError } from './api-error';
import { useClientInjuriesQuery } from './coach-client-data';
import { useClientQuery } from './coach-clients';
import { queryClient } from './query-client';
import { requestApi } from './request';

jest.mock('./request');

const DESCRIPTION = 'Torn meniscus';
const POLL_INTERVAL_MS = 5000;
const client: Client = {
  id: 'client',
  displayName: 'Tara',
  avatarUrl: null,
  scopes: ['view_injuries'],
  consentedAt: null,
  today: '2027-01-08',
};

function stubApi(currentClient: Client | null): void {
  jest.mocked(requestApi).mockImplementation(async ({ url }) => {
    if (!currentClient) throw new ApiError('forbidden', 403, 'the link has ended');
    return url?.endsWith('/injuries') ? { items: [{ description: DESCRIPTION }], nextCursor: null } : currentClient;
  });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function serializeCache(): string {
  return JSON.stringify(queryClient.getQueriesData({}));
}

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

async function renderClientQueries() {
  stubApi(client);
  const view = renderHook(
    () => useClientInjuriesQuery(useClientQuery(client.id, true).data ?? { ...client, scopes: [] }),
    { wrapper },
  );
  await advanceTime(10);
  await advanceTime(10);
  expect(serializeCache()).toContain(DESCRIPTION);
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

it.each([
  ['the link has ended', null],
  ['the scope is withdrawn', { ...client, scopes: [] }],
])("removes a client's data from the cache once %s", async (_name, nextClient) => {
  const { result } = await renderClientQueries();
  stubApi(nextClient);
  await advanceTime(POLL_INTERVAL_MS);
  expect(serializeCache()).not.toContain(DESCRIPTION);
  expect(result.current.data).toBeUndefined();
});

it("removes a client's data from the cache when its screen closes", async () => {
  (await renderClientQueries()).unmount();
  await advanceTime(10);
  expect(serializeCache()).toBe('[]');
});

it('does not poll after a failed first load', async () => {
  jest
    .mocked(requestApi)
    .mockReset()
    .mockRejectedValue(new ApiError('invalid_request', 400, 'refused'));
  renderHook(() => useClientQuery(client.id, true), { wrapper });
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(requestApi).toHaveBeenCalledTimes(1);
});
