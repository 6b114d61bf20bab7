import { getDayNumber, getWeekdayOfDayNumber } from '../dates/day-number';
import { addDays, type LocalDate } from '../dates/local-date';
import { convertToDayPlan, type Plan } from '../planner/day-plan';
import type { Streak } from './schemas';

export interface StreakInput {
  today: LocalDate;
  /** The local date on which the account was created. */
  signUpDate: LocalDate;
  /** Dates of completed sessions, in any order; duplicates are allowed. */
  sessionDates: Iterable<LocalDate>;
  appOpenDates: Iterable<LocalDate>;
  plan: Plan;
}

/** Without a plan, this many uncounted days in a row reset the streak. */
const UNPLANNED_RESET_DAY_COUNT = 7;

const KIND_CODES = { unplanned: 0, training: 1, rest: 2, time_off: 3 } as const;

/** Returns an array indexed by day number, with 1 on each of `dates`. Dates from `dayCount` onward are ignored. */
function markDates(dates: Iterable<LocalDate>, dayCount: number): Uint8Array {
  const marks = new Uint8Array(dayCount);
  for (const date of dates) marks[getDayNumber(date)] = 1;
  return marks;
}

/** The bulk form of `resolveDayPlan`: returns `KIND_CODES` indexed by day number. */
function resolveKindCodes(plan: Plan, dayCount: number): Uint8Array {
  const kindCodes = new Uint8Array(dayCount);
  const versions = plan.versions
    .map((version) => ({ startDay: getDayNumber(version.effectiveDate), days: version.days }))
    .sort((left, right) => left.startDay - right.startDay);
  versions.forEach(({ startDay, days }, index) => {
    const endDay = Math.min(versions[index + 1]?.startDay ?? dayCount, dayCount);
    for (const planDay of days) {
      const kindCode = KIND_CODES[convertToDayPlan(planDay).kind];
      const firstDay = startDay + ((planDay.weekday - getWeekdayOfDayNumber(startDay) + 7) % 7);
      for (let day = firstDay; day < endDay; day += 7) kindCodes[day] = kindCode;
    }
  });
  for (const override of plan.overrides) {
    kindCodes[getDayNumber(override.date)] = KIND_CODES[convertToDayPlan(override).kind];
  }
  for (const range of plan.timeOff) {
    kindCodes.fill(KIND_CODES.time_off, getDayNumber(range.startDate), getDayNumber(range.endDate) + 1);
  }
  return kindCodes;
}

/** Replays every day up to `today`. Today can add to the streak but never resets it. docs/planner.md has the rules. */
export function computeStreak({ today, signUpDate, sessionDates, appOpenDates, plan }: StreakInput): Streak {
  const currentDay = getDayNumber(today);
  const signUpDay = getDayNumber(signUpDate);
  const dayCount = currentDay + 1;
  const sessionMarks = markDates(sessionDates, dayCount);
  const appOpenMarks = markDates(appOpenDates, dayCount);
  const kindCodes = resolveKindCodes(plan, dayCount);
  const firstDay = Math.min(...[sessionMarks.indexOf(1), appOpenMarks.indexOf(1), dayCount].filter((day) => day >= 0));

  let current = 0;
  let longest = 0;
  let lastActiveDay = -1;
  let uncountedDayCount = 0;
  for (let day = firstDay; day < dayCount; day++) {
    const kindCode = kindCodes[day];
    if (sessionMarks[day] || (kindCode === KIND_CODES.rest && appOpenMarks[day])) {
      current++;
      if (current > longest) longest = current;
      lastActiveDay = day;
      uncountedDayCount = 0;
    } else if (kindCode !== KIND_CODES.time_off && day < currentDay) {
      uncountedDayCount++;
      const isMissed = kindCode === KIND_CODES.training && day !== signUpDay;
      const isExpired = kindCode === KIND_CODES.unplanned && uncountedDayCount >= UNPLANNED_RESET_DAY_COUNT;
      if (isMissed || isExpired) current = 0;
    }
  }
  return { current, longest, lastActiveDate: lastActiveDay < 0 ? null : addDays(today, lastActiveDay - currentDay) };
}
