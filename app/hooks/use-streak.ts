import { memoizeLast } from '@ironweek/core/common/memoize-last';
import { addDays, type LocalDate } from '@ironweek/core/dates/local-date';
import type { Plan } from '@ironweek/core/planner/day-plan';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { computeStreak } from '@ironweek/core/streak/compute-streak';
import type { Streak } from '@ironweek/core/streak/schemas';
import { useEngineSelector } from '../store/account-selector';
import { getAppOpenDates, getPlan, getSignUpDate } from '../store/plan';
import { getSessionSummaries } from '../store/sessions';
import { getToday, useToday } from '../store/today';
import { useWorkoutDraft } from '../store/workout-draft';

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

/** A workout that runs past midnight counts for the day of its start, so that day is not over while it is open. */
export function useStreak(): Streak {
  const today = useToday();
  const draftDate = useWorkoutDraft((draft) => (draft && draft.date < today ? draft.date : null));
  return useEngineSelector(() => getStreak(draftDate && addDays(draftDate, 1) === today ? draftDate : today));
}
