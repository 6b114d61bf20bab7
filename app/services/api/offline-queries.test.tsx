import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { useIsResetMailAvailable } from './account';
import { communityKeys } from './community-cache';
import { usePostQuery } from './posts';
import { queryClient } from './query-client';

jest.mock('./request');

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(false);
});

it('opens a post that a list has loaded', () => {
  const pages = ['first', 'second'].map((id) => ({ items: [{ id }], nextCursor: null }));
  queryClient.setQueryData([...communityKeys.postLists, '/feed'], { pages, pageParams: [] });

  expect(renderHook(() => usePostQuery('second'), { wrapper }).result.current.data).toEqual({ id: 'second' });
  expect(renderHook(() => usePostQuery('third'), { wrapper }).result.current.data).toBeUndefined();
});

it('offers a password reset when the server cannot be asked', () => {
  expect(renderHook(useIsResetMailAvailable, { wrapper }).result.current).toBe(true);
});
