import { addDays, getDeviceDate, getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import { isValidTimeZone } from '@ironweek/core/dates/time-zone';
import { focusManager } from '@tanstack/react-query';
import { clamp } from 'es-toolkit/math';
import { create } from 'zustand';

/** Bounds the delay with which a change of the clock or the time zone is noticed. */
const MAX_CHECK_DELAY_MS = 60_000;
const MIN_CHECK_DELAY_MS = 250;

const useTodayStore = create<LocalDate>(getToday);

export function getToday(): LocalDate {
  return getDeviceDate(new Date());
}

/** The phone's calendar date; re-renders at midnight. */
export function useToday(): LocalDate {
  // `PrerenderedTab` requires the inline selector.
  return useTodayStore((today) => today);
}

/** Returns `unsubscribe`. */
export function subscribeToDateChanges(listener: () => void): () => void {
  return useTodayStore.subscribe(listener);
}

/** Returns undefined when the phone reports no valid IANA name. */
export function getDeviceTimeZone(): string | undefined {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isValidTimeZone(timeZone) ? timeZone : undefined;
}

/** Keeps `useToday` current. Returns `stop`. */
export function startDateTracking(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    const today = getToday();
    useTodayStore.setState(today);
    const untilMidnightMs = getDeviceInstant(addDays(today, 1), '00:00').getTime() - Date.now();
    clearTimeout(timer);
    timer = setTimeout(checkDate, clamp(untilMidnightMs, MIN_CHECK_DELAY_MS, MAX_CHECK_DELAY_MS));
  }

  checkDate();
  const unsubscribe = focusManager.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
