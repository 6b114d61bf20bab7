/** Later than the dates to which a phone's clock resets. */
const PLAUSIBLE_TIME_START_MS = Date.UTC(2020, 0);

/** A year below the limit of `timestampSchema`, so that a server write can always supersede a client's. */
export const PLAUSIBLE_TIME_END_MS = Date.UTC(2199, 0);

/** Whether a correct clock can have read `timeMs` while the app ran. */
export function isPlausibleTime(timeMs: number): boolean {
  return timeMs >= PLAUSIBLE_TIME_START_MS && timeMs < PLAUSIBLE_TIME_END_MS;
}
