import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { addDays, getDeviceDate, getDeviceInstant, type LocalDate } from '../dates/local-date';
import type { HydrationSettings, WaterLog } from './schemas';
import { sumWaterMl } from './water-totals';

const MINUTES_PER_DAY = 1440;
const MS_PER_MINUTE = 60_000;
const DAYS_PER_WEEK = 7;

export interface ReminderInput {
  settings: Omit<HydrationSettings, 'updatedAt'>;
  /** The logs from yesterday onwards. */
  logs: readonly Pick<WaterLog, 'date' | 'at' | 'ml'>[];
  now: Date;
  /** The number of pending notifications that the platform allows. */
  maxCount: number;
}

export interface HydrationReminder {
  /** The first delivery. It is at most one `repeat` period ahead, because iOS ignores the date of a repeating trigger. */
  triggerAtMs: number;
  repeat: 'daily' | 'weekly';
}

interface Occurrence {
  /** The date on which the reminder window opens. */
  windowDate: LocalDate;
  /** Wall-clock minutes from the start of `windowDate`. */
  slotMinute: number;
  instant: Date;
}

function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

function listSlotMinutes({ startTime, endTime, intervalMin }: ReminderInput['settings']): number[] {
  const startMinute = getMinuteOfDay(startTime);
  const durationMin = (getMinuteOfDay(endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return range(startMinute, startMinute + (durationMin === 0 ? MINUTES_PER_DAY : durationMin + 1), intervalMin);
}

/** Lists the next occurrence of a slot on each weekday. */
function listOccurrences(slotMinute: number, now: Date): Occurrence[] {
  return range(-1, DAYS_PER_WEEK + 1)
    .map((dayOffset) => {
      const windowDate = addDays(getDeviceDate(now), dayOffset);
      const instant = getDeviceInstant(windowDate);
      instant.setHours(0, slotMinute);
      return { windowDate, slotMinute, instant };
    })
    .filter(({ instant }) => instant > now)
    .slice(0, DAYS_PER_WEEK);
}

function isDue({ windowDate, slotMinute, instant }: Occurrence, { settings, logs }: ReminderInput): boolean {
  const isRemovedByClockChange = instant.getHours() * 60 + instant.getMinutes() !== slotMinute % MINUTES_PER_DAY;
  const date = getDeviceDate(instant);
  // After midnight, a window that opened the day before counts the water of both dates.
  const totalMl = sumWaterMl(logs.filter((log) => log.date === windowDate || log.date === date));
  const hasRecentLog = logs.some(
    (log) => Math.abs(instant.getTime() - Date.parse(log.at)) < settings.intervalMin * MS_PER_MINUTE,
  );
  return !isRemovedByClockChange && totalMl < settings.targetMl && !hasRecentLog;
}

/**
 * Lists the notifications to schedule, earliest first. All of them repeat, so they continue while the app stays closed:
 * a time of day repeats daily, or, when one of its occurrences is skipped, weekly on each of the other weekdays.
 */
export function listHydrationReminders(input: ReminderInput): HydrationReminder[] {
  if (!input.settings.remindersEnabled) return [];
  const remindersBySlot = listSlotMinutes(input.settings).map((slotMinute) => {
    const dueOccurrences = listOccurrences(slotMinute, input.now).filter((occurrence) => isDue(occurrence, input));
    const isDaily = dueOccurrences.length === DAYS_PER_WEEK;
    return (isDaily ? dueOccurrences.slice(0, 1) : dueOccurrences).map(({ instant }): HydrationReminder => ({
      triggerAtMs: instant.getTime(),
      repeat: isDaily ? 'daily' : 'weekly',
    }));
  });
  // Every slot gets its next delivery. The remaining capacity goes to whole slots, which spreads it over all weekdays.
  const remindersByPriority = [
    ...remindersBySlot.flatMap((reminders) => reminders.slice(0, 1)),
    ...remindersBySlot.flatMap((reminders) => reminders.slice(1)),
  ];
  return sortBy(remindersByPriority.slice(0, input.maxCount), ['triggerAtMs']);
}
