import { DEFAULT_HYDRATION_SETTINGS } from '@ironweek/core/hydration/schemas';
import { storeLogin } from '@ironweek/test/app/store-login';
import { createFakeAdapters, type FakeAdapters } from '@ironweek/test/fakes/fake-adapters';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { buildRoutineDraft } from '@ironweek/test/fixtures/workout-drafts';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { settleConfirmation, useConfirmationStore } from '../components/common/confirmation';
import { signOutWithWarning } from '../components/sync/sign-out-with-warning';
import { PlatformProvider } from '../platform/PlatformProvider';
import { ApiError } from '../services/api/api-error';
import { getErrorMessage } from '../services/api/error-message';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../services/api/query-client';
import { getAccountKeyPrefix } from '../services/storage/storage-keys';
import { useAccountStatus } from './account';
import { DataProvider } from './DataProvider';
import { deleteEntity, saveEntity, updateSingleton, useEntities, useEntitiesInRange, useSingleton } from './entities';
import { createPersistedStore } from './persisted-store';
import { usePostDraft } from './post-draft';
import { useSessionSummaries } from './sessions';
import { useCorruptValues } from './sync-status';
import { workoutDraftStore } from './workout-draft';

jest.mock('../services/api/http-client', () => ({
  createHttpClient: () => () => new Promise(() => undefined),
}));

const WAIT_OPTIONS = { timeout: 30_000 };
const useDraft = createPersistedStore({
  name: 'testDraft',
  scope: 'account',
  schema: z.object({ reps: z.int() }),
  initialState: { reps: 0 },
});
let adapters: FakeAdapters;
let keyPrefix: string;

beforeEach(async () => {
  adapters = createFakeAdapters();
  keyPrefix = getAccountKeyPrefix((await storeLogin(adapters)).id);
});

/** Launches the data layer against a server that never answers. */
async function launchWithHook<Value>(useValue: () => Value) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformProvider adapters={adapters}>
      <DataProvider>{children}</DataProvider>
    </PlatformProvider>
  );
  const rendered = renderHook(() => ({ status: useAccountStatus(), value: useValue() }), { wrapper });
  await waitFor(() => expect(rendered.result.current.status).toBe('signedIn'), WAIT_OPTIONS);
  await act(async () => undefined);
  return rendered;
}

describe('the entity hooks', () => {
  it('render again only when their own entities change', async () => {
    const useValue = jest.fn(function useWaterAndRoutines() {
      return [useEntitiesInRange('water', '2025-03-10', '2025-03-10').entities, useEntities('routine')];
    });
    const { result } = await launchWithHook(useValue);
    useValue.mockClear();
    await act(() => saveEntity('water', buildEntity('water', { date: '2025-03-11' })));
    await act(() => saveEntity('injury', buildEntity('injury')));
    expect(useValue).not.toHaveBeenCalled();

    await act(() => saveEntity('water', buildEntity('water', { date: '2025-03-10' })));
    expect(result.current.value).toMatchObject([[{ ml: 250 }], []]);
  });

  it('undo a deletion by saving the deleted entity', async () => {
    const { result } = await launchWithHook(useSessionSummaries);
    const { id } = await act(() => saveEntity('session', buildEntity('session')));
    const deletedSession = await act(() => deleteEntity('session', id));
    expect(result.current.value).toEqual([]);
    await act(() => saveEntity('session', deletedSession!));
    expect(result.current.value).toMatchObject([{ id, volumeKg: 900 }]);
  });

  it('merge concurrent patches of a singleton into its defaults', async () => {
    const { result } = await launchWithHook(function useSettings() {
      return useSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS);
    });
    const patches = [{ targetMl: 3000 }, { intervalMin: 60 }];
    await act(() =>
      Promise.all(patches.map((patch) => updateSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS, patch))),
    );
    expect(result.current.value).toMatchObject({ ...DEFAULT_HYDRATION_SETTINGS, targetMl: 3000, intervalMin: 60 });
  });
});

describe('a persisted store', () => {
  it.each([
    ['intact', (text: string) => text, 5],
    ['truncated', (text: string) => text.slice(0, 5), 0],
    ['of another shape', () => '{"reps":"five"}', 0],
  ])('that is %s leaves the queue and history intact at launch', async (_description, editText, expectedReps) => {
    const { unmount } = await launchWithHook(useDraft);
    act(() => useDraft.setState({ reps: 5 }));
    await act(() => Promise.all([useDraft.flush(), saveEntity('session', buildEntity('session'))]));
    unmount();
    const key = `${keyPrefix}stores/testDraft`;
    await adapters.storage.setItem(key, editText((await adapters.storage.getItem(key))!));

    const { result } = await launchWithHook(useSessionSummaries);
    expect(useDraft.getState()).toEqual({ reps: expectedReps });
    expect(result.current.value).toHaveLength(1);
  });

  it('keeps its valid fields', async () => {
    await adapters.storage.setItem(`${keyPrefix}stores/postDraft`, '{"text":"New best","photo":5}');
    await launchWithHook(useDraft);
    expect(usePostDraft.getState()).toEqual({ ...usePostDraft.getInitialState(), text: 'New best' });
  });
});

describe('a corrupt workout draft', () => {
  const draft = buildRoutineDraft([{}]);
  const { sets } = draft.exercises[0]!;
  const text = JSON.stringify({ draft });

  it.each([
    ['truncated in its last set', text.slice(0, text.lastIndexOf('"type"')), 'partial', sets.slice(0, -1)],
    ['with an invalid rest period', JSON.stringify({ draft: { ...draft, rest: 5 } }), 'partial', sets],
    ['of another shape', '{"draft":[]}', 'none', undefined],
  ])('%s keeps its readable sets, and is reported once', async (_description, corruptText, recovery, expectedSets) => {
    await adapters.storage.setItem(`${keyPrefix}stores/workout-draft`, corruptText);
    const { unmount } = await launchWithHook(useCorruptValues);
    await act(() => workoutDraftStore.flush());
    unmount();

    const { result } = await launchWithHook(useCorruptValues);
    const recoveredDraft = workoutDraftStore.getState().draft;
    expect(recoveredDraft?.exercises[0]?.sets).toEqual(expectedSets);
    for (const { key } of expectedSets ?? []) expect(recoveredDraft?.nextKey).toBeGreaterThan(key);
    expect(result.current.value).toMatchObject([{ type: 'workoutDraft', recovery, text: corruptText }]);
  });
});

describe('the query cache', () => {
  const settingsKey = ['settings', '/me/notification-settings'];

  it('restores only the queries that are on the allow-list and have their shape', async () => {
    const { unmount } = await launchWithHook(useDraft);
    await queryClient.fetchQuery({ queryKey: ['client'], queryFn: () => 'injuries', gcTime: Infinity });
    await queryClient.fetchQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: ['coach-link'], queryFn: () => ({ id: 5 }) });
    await queryClient.fetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: settingsKey,
      queryFn: () => ({ like: true }),
    });
    const readCache = () => adapters.storage.getItem(`${keyPrefix}stores/queryCache`);
    await waitFor(async () => expect(await readCache()).toContain('like'), WAIT_OPTIONS);
    expect(await readCache()).not.toContain('injuries');
    unmount();

    await launchWithHook(useDraft);
    expect(queryClient.getQueriesData({})).toEqual([[settingsKey, { like: true }]]);
  });

  it.each(['5', '{"timestamp":1,"buster":"","clientState":{"queries":[null,{}]}}'])('ignores %s', async (text) => {
    await adapters.storage.setItem(`${keyPrefix}stores/queryCache`, text);
    await launchWithHook(useDraft);
    expect(queryClient.getQueriesData({})).toEqual([]);
  });
});

describe('signing out', () => {
  it("warns about pending entries, and then drops the account's stores and queries", async () => {
    const { result } = await launchWithHook(useDraft);
    await act(() => saveEntity('session', buildEntity('session')));
    act(() => useDraft.setState({ reps: 5 }));
    queryClient.setQueryData(['feed'], 'posts');

    for (const isConfirmed of [false, true]) {
      expect(result.current.status).toBe('signedIn');
      const completion = signOutWithWarning();
      expect(useConfirmationStore.getState().request?.options.title).toBe("1 change hasn't synced");
      settleConfirmation(isConfirmed);
      await act(() => completion);
    }
    expect(result.current).toEqual({ status: 'signedOut', value: { reps: 0 } });
    expect(queryClient.getQueryData(['feed'])).toBeUndefined();
  });
});

describe('getErrorMessage', () => {
  it('describes a full storage', async () => {
    await launchWithHook(useDraft);
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    expect(await saveEntity('water', buildEntity('water')).catch(getErrorMessage)).toContain('storage is full');
  });

  it.each([
    [new ApiError('network_error', null, ''), "You're offline"],
    [new ApiError('http_502', 502, ''), "isn't responding"],
    [new ApiError('invalid_invite_code', 400, ''), 'Code not valid'],
    [new ApiError('code_of_a_later_release', 400, ''), 'Something went wrong'],
  ])('describes %p as %p', (error, expectedText) => {
    expect(getErrorMessage(error, { invalid_invite_code: 'Code not valid' })).toContain(expectedText);
  });
});
