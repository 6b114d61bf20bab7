import { tickSet } from '@ironweek/core/workout/set-sequence';
import { storeLogin } from '@ironweek/test/app/store-login';
import { createFakeAdapters, type FakeAdapters } from '@ironweek/test/fakes/fake-adapters';
import { buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import { buildRoutineDraft, listSetKeys } from '@ironweek/test/fixtures/workout-drafts';
import { AccountManager } from '../services/account/account-manager';
import { accountManagerStore } from '../services/account/current-account';
import { ApiError, NETWORK_ERROR_CODE } from '../services/api/api-error';
import { saveEntity } from './entities';
import { clearDraftIfSaved, finishWorkout } from './finish-workout';
import { getSessionSummaries } from './sessions';
import { workoutDraftStore } from './workout-draft';

const plannedDraft = buildRoutineDraft([{ targetWeightKg: 60 }]);
const draft = listSetKeys(plannedDraft).reduce((current, setKey) => tickSet(current, setKey, 0), plannedDraft);
const timing = {
  date: draft.date,
  startedAt: draft.startedAt,
  endedAtMs: Date.parse(draft.startedAt) + 3_600_000,
};

let adapters: FakeAdapters;

async function relaunchApp(): Promise<AccountManager> {
  await accountManagerStore.getState().manager?.stop();
  const manager = new AccountManager({
    ...adapters,
    sendRequest: ({ url }) => Promise.reject(new ApiError(NETWORK_ERROR_CODE, null, `no connection for ${url}`)),
    lookupCatalogExercise: lookupTestExercise,
    getNowMs: Date.now,
    onChange: () => accountManagerStore.setState({}),
  });
  accountManagerStore.setState({ manager });
  await manager.start();
  return manager;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  await storeLogin(adapters);
  await relaunchApp();
  workoutDraftStore.setState({ draft });
  await workoutDraftStore.flush();
});

afterEach(() => accountManagerStore.getState().manager?.stop());

it('restores the draft after a kill', async () => {
  await relaunchApp();
  clearDraftIfSaved();
  expect(workoutDraftStore.getState().draft).toEqual(draft);
});

it('opens with the history and the queue intact when the stored draft is truncated', async () => {
  const session = await saveEntity('session', buildSessionOn('2027-01-04', [buildSet(60, 5)]));
  const { storage } = adapters;
  const key = (await storage.listKeys()).find((candidate) => candidate.endsWith('/workout-draft'))!;
  await storage.setItem(key, (await storage.getItem(key))!.slice(0, 200));

  const { state } = await relaunchApp();
  expect(state.status).toBe('signedIn');
  expect(workoutDraftStore.getState().draft).toBeNull();
  expect(getSessionSummaries()).toMatchObject([{ id: session.id }]);
  expect(state.account?.engine.entities.queue.getEntry('session', session.id)).toBeDefined();
});

it('saves one session and returns one result when Finish is tapped three times', async () => {
  const results = [...(await Promise.all([finishWorkout(timing), finishWorkout(timing)])), await finishWorkout(timing)];
  expect(results).toMatchObject([
    { records: [{ kind: 'max_weight', value: 60 }, {}, {}], achievements: [{ code: 'first_workout' }] },
    null,
    null,
  ]);
  expect(getSessionSummaries()).toHaveLength(1);
});

it('keeps the draft when the session cannot be stored, and saves it on the next attempt', async () => {
  const setItem = jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('storage is full'));
  await expect(finishWorkout(timing)).rejects.toThrow('failed to write');
  clearDraftIfSaved();
  expect(workoutDraftStore.getState().draft).toBe(draft);

  setItem.mockRestore();
  expect(await finishWorkout(timing)).toMatchObject({ summary: { setCount: 3 } });
});

it('drops a draft that a kill left behind after its session was queued', async () => {
  await finishWorkout(timing);
  await relaunchApp();
  clearDraftIfSaved();
  expect(workoutDraftStore.getState().draft).toBeNull();
  expect(getSessionSummaries()).toHaveLength(1);
});
