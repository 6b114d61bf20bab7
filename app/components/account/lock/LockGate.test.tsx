import { storeLogin } from '@ironweek/test/app/store-login';
import { createFakeAdapters } from '@ironweek/test/fakes/fake-adapters';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { buildSet } from '@ironweek/test/fixtures/training-history';
import { buildDraftWithSets } from '@ironweek/test/fixtures/workout-drafts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';

import '../../../locales/i18n';
import type { BiometricResult } from '../../../platform/biometrics';
import { PlatformProvider } from '../../../platform/PlatformProvider';
import { setLockEnabled, signIn, useAccountStatus } from '../../../store/account';
import { BACKGROUND_LOCK_TIMEOUT_MS } from '../../../store/app-lock';
import { DataProvider } from '../../../store/DataProvider';
import { saveEntity } from '../../../store/entities';
import { getQueueEntries } from '../../../store/sync-status';
import { workoutDraftStore } from '../../../store/workout-draft';
import { ToastHost } from '../../common/overlays/ToastHost';
import { showToast } from '../../common/toast';
import { LockGate } from './LockGate';

const mockSendRequest = jest.fn();
jest.mock('../../../services/api/http-client', () => ({ createHttpClient: () => mockSendRequest }));

const draft = buildDraftWithSets([buildSet(60, 5)]);
const authenticate = jest.fn<Promise<BiometricResult>, []>();
const setAppSwitcherProtection = jest.fn(async () => undefined);
const appStateListeners = new Set<(appState: AppStateStatus) => void>();
let adapters = createFakeAdapters();

const isLockShown = () => screen.queryByText('Ironweek is locked') !== null;
const isContentShown = () => screen.queryByText('signedIn') !== null;

function AccountStatus() {
  return <Text>{useAccountStatus()}</Text>;
}

async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** The first prompt resolves to `result`. */
async function launchApp(result: BiometricResult = 'cancelled'): Promise<void> {
  authenticate.mockResolvedValue(result);
  render(
    <PlatformProvider adapters={adapters}>
      <DataProvider>
        <LockGate>
          <AccountStatus />
          <ToastHost />
        </LockGate>
      </DataProvider>
    </PlatformProvider>,
  );
  await runAndFlush(() => jest.advanceTimersByTimeAsync(0));
}

async function relaunchApp(result?: BiometricResult): Promise<void> {
  await screen.unmountAsync();
  await launchApp(result);
}

function pressUnlock(result: BiometricResult): Promise<void> {
  authenticate.mockResolvedValue(result);
  return runAndFlush(() => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
}

function setAppState(appState: AppStateStatus): Promise<void> {
  return runAndFlush(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

async function returnFromBackground(elapsedMs: number): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(Date.now() + elapsedMs);
  await setAppState('active');
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(AppState).addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  adapters = createFakeAdapters({ setAppSwitcherProtection, biometrics: { ...adapters.biometrics, authenticate } });
  const user = await storeLogin(adapters);
  mockSendRequest.mockImplementation(async ({ url }: { url: string }) =>
    url === '/auth/login' ? { accessToken: 'access', refreshToken: 'refresh', user } : new Promise(() => undefined),
  );
  await launchApp();
  await runAndFlush(() => setLockEnabled(true));
});

describe('at launch', () => {
  it('reads no token and sends no request before a match', async () => {
    const readSecureItem = jest.spyOn(adapters.secureStorage, 'getItem');
    mockSendRequest.mockClear();
    await relaunchApp('failed');
    for (const result of ['cancelled', 'cancelled', 'unavailable'] as const) await pressUnlock(result);
    expect(isLockShown()).toBe(true);
    expect(readSecureItem).not.toHaveBeenCalled();
    expect(mockSendRequest).not.toHaveBeenCalled();

    await pressUnlock('success');
    expect(isContentShown()).toBe(true);
  });

  it('requires sign-in after three failures across launches, and keeps the queue and the draft', async () => {
    const injury = buildEntity('injury');
    await runAndFlush(() => saveEntity('injury', injury));
    await runAndFlush(() => workoutDraftStore.setState({ draft }));
    const readSecureItem = jest.spyOn(adapters.secureStorage, 'getItem');

    await relaunchApp('failed');
    await pressUnlock('failed');
    await relaunchApp('failed');
    expect(screen.getByText('signedOut')).toBeVisible();
    expect(readSecureItem).not.toHaveBeenCalled();

    await runAndFlush(() => signIn({ email: 'lifter@example.com', password: 'unused' }));
    expect(isContentShown()).toBe(true);
    expect(workoutDraftStore.getState().draft).toEqual(draft);
    expect(getQueueEntries().map(({ mutation }) => mutation.key)).toContain(injury.id);
  });

  it('requires sign-in when the system locks the sensor out', async () => {
    await relaunchApp('locked_out');

    expect(screen.getByText('signedOut')).toBeVisible();
  });
});

it.each([
  { elapsedMs: BACKGROUND_LOCK_TIMEOUT_MS - 1, isLockExpected: false },
  { elapsedMs: BACKGROUND_LOCK_TIMEOUT_MS, isLockExpected: true },
  { elapsedMs: -1, isLockExpected: true },
  { elapsedMs: 3_600_000, hasWorkout: true, isLockExpected: false },
  { elapsedMs: 3_600_000, isDisabled: true, isLockExpected: false },
])('returns from the background with %j', async ({ elapsedMs, hasWorkout, isDisabled, isLockExpected }) => {
  if (hasWorkout) workoutDraftStore.setState({ draft });
  if (isDisabled) await runAndFlush(() => setLockEnabled(false));

  await returnFromBackground(elapsedMs);

  expect([isLockShown(), isContentShown()]).toEqual([isLockExpected, !isLockExpected]);
  if (isLockExpected) await pressUnlock('success');
});

it('stays locked through a short return to the background, and defers a toast until the unlock', async () => {
  await returnFromBackground(BACKGROUND_LOCK_TIMEOUT_MS);
  await returnFromBackground(1);
  await runAndFlush(() => showToast({ message: 'Maya commented' }));
  expect(isLockShown()).toBe(true);
  expect(screen.queryByText('Maya commented', { includeHiddenElements: true })).toBeNull();

  await pressUnlock('success');
  expect(screen.getByText('Maya commented')).toBeOnTheScreen();
});

it('hides the content from the app switcher only while the lock is enabled', async () => {
  await setAppState('inactive');
  expect(isContentShown()).toBe(false);
  expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(true);

  await runAndFlush(() => setLockEnabled(false));
  expect(isContentShown()).toBe(true);
  expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});
