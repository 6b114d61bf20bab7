const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 120_000;

/** Returns between half and all of the exponential delay. `randomFraction` is between 0 and 1. */
export function computeBackoffMs(failureCount: number, randomFraction: number): number {
  return (Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1)) * (1 + randomFraction)) / 2;
}

/** Runs one sync pass at a time and, between `start` and `stop`, repeats a failed pass with backoff. */
export class SyncScheduler {
  private isStarted = false;
  private isPassRequested = false;
  private failureCount = 0;
  private activeRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  /** `runPass` resolves with whether it succeeded, and never rejects. */
  constructor(private readonly runPass: () => Promise<boolean>) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.cancelRetry();
  }

  /** Requests a pass, unless a retry is already scheduled. */
  requestPass(): void {
    if (this.isStarted && this.retryTimer === null) void this.runNow();
  }

  /** Skips any backoff. Resolves when a pass that began after this call has ended. */
  runNow(): Promise<void> {
    this.cancelRetry();
    this.isPassRequested = true;
    return (this.activeRun ??= this.runRequestedPasses());
  }

  private async runRequestedPasses(): Promise<void> {
    while (this.isPassRequested) {
      this.isPassRequested = false;
      this.failureCount = (await this.runPass()) ? 0 : this.failureCount + 1;
    }
    this.activeRun = null;
    if (this.isStarted && this.failureCount > 0) {
      this.retryTimer = setTimeout(() => void this.runNow(), computeBackoffMs(this.failureCount, Math.random()));
    }
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }
}
