import { partition, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { addDays, getDeviceDate, getDeviceInstant, type LocalDate } from '../dates/local-date';
import type { HydrationSettings, WaterLog } from './schemas';
import { sumWaterMl } from './water-totals';

const MINUTES_PER_DAY = 1440;
const MS_PER_MINUTE = 60_000;
const DAYS_PER_WEEK = 7;
/** A skipped time of day is scheduled singly on its weekday for this many later weeks. */
const SINGLE_REMINDER_WEEK_COUNT = 8;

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
  repeat?: 'daily' | 'weekly';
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

function createOccurrence(windowDate: LocalDate, slotMinute: number): Occurrence {
  const instant = getDeviceInstant(windowDate);
  instant.setHours(0, slotMinute);
  return { windowDate, slotMinute, instant };
}

/** Lists the next occurrence of a slot on each weekday. */
function listOccurrences(slotMinute: number, now: Date): Occurrence[] {
  return range(-1, DAYS_PER_WEEK + 1)
    .map((dayOffset) => createOccurrence(addDays(getDeviceDate(now), dayOffset), slotMinute))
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

/** A time of day repeats daily. With a skipped occurrence, it repeats weekly on the other weekdays and is single on that one. */
function listSlotReminders(slotMinute: number, input: ReminderInput) {
  const [due, skipped] = partition(listOccurrences(slotMinute, input.now), (occurrence) => isDue(occurrence, input));
  const repeat = skipped.length === 0 ? 'daily' : 'weekly';
  const repeating = (repeat === 'daily' ? due.slice(0, 1) : due).map(({ instant }): HydrationReminder => ({
    triggerAtMs: instant.getTime(),
    repeat,
  }));
  const single = skipped
    .flatMap(({ windowDate }) =>
      range(1, SINGLE_REMINDER_WEEK_COUNT + 1).map((weekOffset) =>
        createOccurrence(addDays(windowDate, weekOffset * DAYS_PER_WEEK), slotMinute),
      ),
    )
    .filter((occurrence) => isDue(occurrence, input))
    .map(({ instant }): HydrationReminder => ({ triggerAtMs: instant.getTime() }));
  return { repeating, single };
}

/** Lists the notifications to schedule, earliest first. They continue while the app stays closed. */
export function listHydrationReminders(input: ReminderInput): HydrationReminder[] {
  if (!input.settings.remindersEnabled) return [];
  const slots = listSlotMinutes(input.settings).map((slotMinute) => listSlotReminders(slotMinute, input));
  // Every slot gets its next delivery. The remaining capacity goes to whole slots, which spreads it over all weekdays.
  const remindersByPriority = [
    ...slots.flatMap(({ repeating }) => repeating.slice(0, 1)),
    ...slots.flatMap(({ repeating }) => repeating.slice(1)),
    ...sortBy(
      slots.flatMap(({ single }) => single),
      ['triggerAtMs'],
    ),
  ];
  return sortBy(remindersByPriority.slice(0, input.maxCount), ['triggerAtMs']);
}
