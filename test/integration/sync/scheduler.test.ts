import { SyncScheduler } from '@ironweek/app/services/sync/sync-scheduler';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('repeats a failing pass without a limit, and stops after a success', async () => {
  const runPass = vi.fn(async () => runPass.mock.calls.length >= 200);
  const scheduler = new SyncScheduler(runPass);
  scheduler.start();
  scheduler.requestPass();
  await vi.runAllTimersAsync();
  expect(runPass).toHaveBeenCalledTimes(200);
});

it('lets runNow, but not a new write, shorten the backoff', async () => {
  const runPass = vi.fn(async () => false);
  const scheduler = new SyncScheduler(runPass);
  scheduler.start();
  await scheduler.runNow();
  scheduler.requestPass();
  expect(runPass).toHaveBeenCalledTimes(1);
  await scheduler.runNow();
  expect(runPass).toHaveBeenCalledTimes(2);

  scheduler.stop();
  expect(vi.getTimerCount()).toBe(0);
});
