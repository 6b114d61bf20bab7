import { tickSet } from '@ironweek/core/workout/set-sequence';
import { MemoryStorage } from '@ironweek/test/fakes/memory-storage';
import { buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import { buildRoutineDraft, listSetKeys } from '@ironweek/test/fixtures/workout-drafts';
import { AccountManager } from '../services/account/account-manager';
import { accountManagerStore } from '../services/account/current-account';
import { ApiError, NETWORK_ERROR_CODE } from '../services/api/api-error';
import type { SendRequest } from '../services/api/http-client';
import { saveEntity } from './entities';
import { clearDraftIfSaved, finishWorkout } from './finish-workout';
import { getSessionSummaries } from './sessions';
import { workoutDraftStore } from './workout-draft';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const USER = {
  id: '00000000-0000-4000-8000-0000000000f1',
  email: 'lifter@example.com',
  displayName: 'Lifter',
  avatarUrl: null,
  role: 'trainee',
  units: 'kg',
  goal: 'strength',
  level: 'beginner',
  equipment: [],
  trainingDaysPerWeek: 3,
  timeZone: 'UTC',
  disclaimerAcceptedAt: CREATED_AT,
  onboardingCompleted: true,
  premium: false,
  createdAt: CREATED_AT,
  status: 'active',
};

/** Answers the sign-in; every other request fails as it does offline. */
const sendRequest = (async ({ url }) => {
  if (url === '/auth/login') return { user: USER, accessToken: 'access', refreshToken: 'refresh' };
  throw new ApiError(NETWORK_ERROR_CODE, null, `no connection for ${url}`);
}) as SendRequest;

const plannedDraft = buildRoutineDraft([{ targetWeightKg: 60 }]);
const draft = listSetKeys(plannedDraft).reduce((current, setKey) => tickSet(current, setKey, 0), plannedDraft);
const endedAtMs = Date.parse(draft.startedAt) + 3_600_000;

let storage: MemoryStorage;
let secureStorage: MemoryStorage;

async function relaunchApp(): Promise<AccountManager> {
  await accountManagerStore.getState().manager?.stop();
  const manager = new AccountManager({
    storage,
    secureStorage,
    sendRequest,
    lookupCatalogExercise: lookupTestExercise,
    getNowMs: Date.now,
    onChange: () => accountManagerStore.setState({}),
  });
  accountManagerStore.setState({ manager });
  await manager.start();
  return manager;
}

function getStoredDraftEntry(): [key: string, text: string] {
  return [...storage.entries].find(([key]) => key.endsWith('/workout-draft'))!;
}

beforeEach(async () => {
  storage = new MemoryStorage();
  secureStorage = new MemoryStorage();
  await (await relaunchApp()).signIn({ email: USER.email, password: 'unused' });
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
  const [key, text] = getStoredDraftEntry();
  storage.entries.set(key, text.slice(0, text.length / 2));

  const { state } = await relaunchApp();
  expect(state.status).toBe('signedIn');
  expect(workoutDraftStore.getState().draft).toBeNull();
  expect(getSessionSummaries()).toMatchObject([{ id: session.id }]);
  expect(state.account?.engine.entities.queue.getEntry('session', session.id)).toBeDefined();
});

it('saves one session and returns one result when Finish is tapped three times', async () => {
  const results = [
    ...(await Promise.all([finishWorkout(endedAtMs), finishWorkout(endedAtMs)])),
    await finishWorkout(endedAtMs),
  ];
  expect(results).toMatchObject([
    { records: [{ kind: 'max_weight', value: 60 }, {}, {}], achievements: [{ code: 'first_workout' }] },
    null,
    null,
  ]);
  expect(getSessionSummaries()).toHaveLength(1);
});

it('keeps the draft when the session cannot be stored, and saves it on the next attempt', async () => {
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('storage is full'));
  await expect(finishWorkout(endedAtMs)).rejects.toThrow('failed to write');
  clearDraftIfSaved();
  expect(workoutDraftStore.getState().draft).toBe(draft);

  setItem.mockRestore();
  expect(await finishWorkout(endedAtMs)).toMatchObject({ summary: { setCount: 3 } });
});

it('drops a draft that a kill left behind after its session was queued', async () => {
  await finishWorkout(endedAtMs);
  await relaunchApp();
  clearDraftIfSaved();
  expect(workoutDraftStore.getState().draft).toBeNull();
  expect(getSessionSummaries()).toHaveLength(1);
});
