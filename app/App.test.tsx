import { randomUUID } from 'node:crypto';

import { findNativeTreeFaults } from '@ironweek/test/app/native-tree-faults';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { BENCH_PRESS_ID, buildSet } from '@ironweek/test/fixtures/training-history';
import { buildUser } from '@ironweek/test/fixtures/users';
import { buildDraftWithSets, DRAFT_IDENTITY } from '@ironweek/test/fixtures/workout-drafts';
import { createFakeAdapters } from '@ironweek/test/fakes/fake-adapters';
// The `pure` entry does not unmount after each test, so the app starts once.
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import axios, { AxiosError } from 'axios';

import { App } from './App';
import * as workoutHeaderModule from './components/workout/live/WorkoutHeader';
import { features } from './navigation/features';
import { navigationRef } from './navigation/navigation-ref';
import { profileSetupScreens, signedOutScreens } from './navigation/routes/onboarding';
import { completeOnboarding, signIn } from './store/account';
import { saveEntity } from './store/entities';
import { finishWorkout } from './store/finish-workout';
import { workoutDraftStore } from './store/workout-draft';

const user = buildUser({
  role: 'staff',
  level: 'intermediate',
  equipment: ['barbell'],
  onboardingCompleted: false,
  createdAt: DRAFT_IDENTITY.startedAt,
});

/** Every other request fails, so a screen of server data renders its loading and error states. */
const responsesByUrl: Record<string, object> = {
  '/auth/login': { accessToken: 'access', refreshToken: 'refresh', user },
  '/sync/changes': { items: [], nextCursor: null, syncCursor: '0', syncEpoch: '0', remainingCount: 0, user },
};

/** Every route receives all of these. Add the params that a new route requires. */
const routeParams: Record<string, unknown> = {
  date: DRAFT_IDENTITY.date,
  email: user.email,
  exerciseId: BENCH_PRESS_ID,
  file: { uri: 'file:///strong.csv', fileName: 'strong.csv', mimeType: 'text/csv' },
  list: 'followers',
  postId: randomUUID(),
  meal: 'lunch',
  sessionId: DRAFT_IDENTITY.sessionId,
  userId: user.id,
};

const captureError = jest.fn();

async function runUntilSettled(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(1500));
}

async function expectRouteToRender(name: string, params: object = routeParams): Promise<void> {
  await runUntilSettled(() => navigationRef.resetRoot({ routes: [{ name, params }] }));

  expect(captureError.mock.calls).toEqual([]);
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
  expect(findNativeTreeFaults(screen.UNSAFE_root)).toEqual([]);
  expect(screen.queryAllByText(/\w/)).not.toHaveLength(0);
}

function defineRouteTests(routeNames: string[]): void {
  it.each(routeNames)('renders %s', async (name) => {
    await expectRouteToRender(name);
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  });
}

beforeAll(async () => {
  jest.useFakeTimers({ now: Date.parse(DRAFT_IDENTITY.startedAt) + 3_600_000 });
  jest.spyOn(console, 'error');
  axios.defaults.adapter = async (config) => {
    const data = responsesByUrl[config.url!];
    if (!data) throw new AxiosError('Network Error');
    return { data, config, status: 200, statusText: 'OK', headers: {} };
  };
  render(<App adapters={createFakeAdapters({ crashReporter: { captureError } })} />);
  await runUntilSettled(() => undefined);
});

afterEach(() => jest.clearAllMocks());
afterAll(() => screen.unmountAsync());

describe('signed out', () => defineRouteTests(Object.keys(signedOutScreens)));

describe('during onboarding', () => {
  beforeAll(() => runUntilSettled(() => signIn({ email: user.email, password: 'squat-bench-deadlift' })));

  defineRouteTests(Object.keys(profileSetupScreens));
});

describe('with a routine, a session and an open workout', () => {
  beforeAll(() =>
    runUntilSettled(async () => {
      const draft = buildDraftWithSets([buildSet(60, 5)]);
      await completeOnboarding();
      routeParams.routineId = (await saveEntity('routine', buildEntity('routine'))).id;
      workoutDraftStore.setState({ draft });
      routeParams.result = await finishWorkout({ ...DRAFT_IDENTITY, endedAtMs: Date.now() });
      workoutDraftStore.setState({ draft: { ...draft, sessionId: randomUUID() } });
    }),
  );

  it.each([
    { screen: 'Today' },
    ...['plan', 'routines', 'library', 'progress'].map((section) => ({ screen: 'Train', params: { section } })),
    { screen: 'Nutrition' },
    { screen: 'Community' },
    { screen: 'Profile' },
  ])('renders the tab %j', async (tab) => {
    await expectRouteToRender('Tabs', tab);
    expect(navigationRef.getCurrentRoute()?.name).toBe(tab.screen);
  });

  defineRouteTests(features.flatMap((feature) => Object.keys(feature.screens)));

  it('says that purchases are unavailable without a billing adapter', async () => {
    await expectRouteToRender('Premium');

    expect(screen.queryByText('Purchases are unavailable')).not.toBeNull();
    expect(screen.queryByRole('button', { name: /Unlock|Restore/ })).toBeNull();
  });

  it('reports a rendering error, and reopens the workout with its draft on a retry', async () => {
    const { draft } = workoutDraftStore.getState();
    const error = new Error('WorkoutHeader failed');
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    const headerSpy = jest.spyOn(workoutHeaderModule, 'WorkoutHeader').mockImplementation(() => {
      throw error;
    });
    await runUntilSettled(() => navigationRef.resetRoot({ routes: [{ name: 'Settings' }, { name: 'ActiveWorkout' }] }));
    headerSpy.mockRestore();
    expect(captureError).toHaveBeenCalledWith(error);
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeNull();

    await runUntilSettled(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));

    expect(screen.queryByRole('button', { name: 'Finish' })).not.toBeNull();
    expect(workoutDraftStore.getState().draft).toEqual(draft);
  });
});
