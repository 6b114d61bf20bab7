import { memoizeLast } from '@ironweek/core/common/memoize-last';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { Plan } from '@ironweek/core/planner/day-plan';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { computeStreak } from '@ironweek/core/streak/compute-streak';
import type { Streak } from '@ironweek/core/streak/schemas';
import { useEngineSelector } from '../store/account-selector';
import { getAppOpenDates, getPlan, getSignUpDate } from '../store/plan';
import { getSessionSummaries } from '../store/sessions';
import { getToday, useToday } from '../store/today';

const deriveStreak = memoizeLast(
  (
    today: LocalDate,
    signUpDate: LocalDate,
    sessions: readonly SessionSummary[],
    appOpenDates: ReadonlySet<LocalDate>,
    plan: Plan,
  ) => computeStreak({ today, signUpDate, sessionDates: sessions.map(({ date }) => date), appOpenDates, plan }),
);

export function getStreak(today: LocalDate = getToday()): Streak {
  return deriveStreak(today, getSignUpDate(), getSessionSummaries(), getAppOpenDates(), getPlan());
}

export function useStreak(): Streak {
  const today = useToday();
  return useEngineSelector(() => getStreak(today));
}
