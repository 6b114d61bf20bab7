import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { computeAchievementTotals, findNewAchievements } from '@ironweek/core/achievements/achievements';
import { addDays, countDaysBetween, listDates } from '@ironweek/core/dates/local-date';
import { resolveDayPlan } from '@ironweek/core/planner/day-plan';
import { derivePersonalRecords } from '@ironweek/core/records/personal-records';
import type { Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession } from '@ironweek/core/sessions/session-summary';
import { computeStreak, type StreakInput } from '@ironweek/core/streak/compute-streak';
import type { EntityInput } from '@ironweek/core/sync/registry';
import { getUnlockTime } from '@ironweek/server/modules/progress/achievements';
import { saveEntities } from '@ironweek/server/modules/sync/service';
import { range } from 'es-toolkit/math';
import type { DemoContext, DemoDataLoader, DemoUser } from './demo-context';
import { buildDemoPlan } from './planner';
import { demoRoutines } from './routines';
import { simulateSession } from './simulate-session';

/** By week since sign-up: early gains, a plateau, a deload, a dip after the holiday, and a second plateau. */
const STRENGTH_PERCENTAGES = [
  79, 81, 82, 84, 85, 87, 87, 86, 87, 76, 88, 90, 91, 92, 93, 93, 89, 91, 93, 95, 96, 96, 95, 97, 98, 100,
];
/** The main lifts' top set cycles through these repetitions by week; undefined keeps the routine's target. */
const TOP_SET_REPS = [undefined, undefined, 10, 8, 1, 3];
const MISSED_DAYS_AGO = [135, 93, 23];
const HOTEL_DAYS_AGO = [75, 73, 70];
const NOTES_BY_DAYS_AGO: Record<number, string> = {
  2: 'Slept well and the bar moved fast. Narrower grip on the press felt better.',
  4: 'Left knee ached on the last set of squats.',
  67: 'First one back after the holiday.',
  119: 'Deload week. Everything light and crisp.',
};

const LIFTER_WEEK_COUNT = 6;
const STRENGTH_BY_LEVEL = { beginner: 0.7, intermediate: 0.95, advanced: 1.15 };

interface TrainingHistory extends Pick<StreakInput, 'plan' | 'appOpenDates'> {
  /** Oldest first. */
  sessions: Session[];
}

function buildTraineeHistory(context: DemoContext): TrainingHistory {
  const { trainee, signUpDate, today, random } = context;
  const plan = buildDemoPlan(context);
  const dates = listDates(signUpDate, addDays(today, -1));
  const sessions = dates.flatMap((date, dayIndex) => {
    const daysAgo = countDaysBetween(date, today);
    const dayPlan = resolveDayPlan(plan, date);
    const routine = HOTEL_DAYS_AGO.includes(daysAgo)
      ? demoRoutines.travel
      : Object.values(demoRoutines).find(({ id }) => dayPlan.kind === 'training' && id === dayPlan.routineId);
    if (!routine || MISSED_DAYS_AGO.includes(daysAgo)) return [];

    const weekIndex = Math.floor(dayIndex / 7);
    const strength = (STRENGTH_PERCENTAGES[weekIndex] ?? 100) / 100;
    const topSetReps = TOP_SET_REPS[weekIndex % TOP_SET_REPS.length];
    const session = simulateSession({ date, routine, unit: trainee.units, strength, topSetReps }, random);
    return { ...session, routineId: routine.id, notes: NOTES_BY_DAYS_AGO[daysAgo] };
  });
  return { sessions, plan, appOpenDates: dates };
}

/** Six weeks without a plan, which end one to three days ago. */
function buildLifterHistory({ today, random }: DemoContext, lifter: DemoUser): TrainingHistory {
  const { upper, legs, push, pull, travel } = demoRoutines;
  const routines = lifter.equipment.includes('barbell') ? [upper, legs, push, pull] : [{ ...travel, name: 'At home' }];
  const sessionCount = LIFTER_WEEK_COUNT * lifter.trainingDaysPerWeek;
  const lastDate = addDays(today, -random.drawInteger(1, 3));
  const finalStrength = STRENGTH_BY_LEVEL[lifter.level] * random.drawNumber(0.92, 1.08);
  const routineOffset = random.drawInteger(0, routines.length - 1);
  const sessions = range(sessionCount).map((index) => {
    const dayCount = Math.round(((sessionCount - 1 - index) * 7) / lifter.trainingDaysPerWeek);
    const routine = routines[(index + routineOffset) % routines.length] ?? travel;
    const strength = finalStrength * (1 - 0.003 * dayCount);
    return simulateSession({ date: addDays(lastDate, -dayCount), routine, unit: lifter.units, strength }, random);
  });
  return { sessions, plan: { versions: [], overrides: [], timeOff: [] }, appOpenDates: [] };
}

/** Dates each achievement by the session that earned it. A bulk write would give them all the date of the last one. */
function replayAchievements({ signUpDate }: DemoContext, { sessions, ...streakInput }: TrainingHistory) {
  const summaries = sessions.map((session) => summarizeSession(session, getCatalogExercise));
  const records = derivePersonalRecords(summaries);
  const sessionDates = sessions.map(({ date }) => date);
  const achievements: EntityInput<'achievement'>[] = [];
  for (const [index, session] of sessions.entries()) {
    const totals = computeAchievementTotals(
      summaries.slice(0, index + 1),
      records.filter(({ date }) => date <= session.date).length,
      computeStreak({ ...streakInput, today: session.date, signUpDate, sessionDates }).longest,
    );
    const unlockedCodes = achievements.map(({ code }) => code);
    for (const { code } of findNewAchievements(totals, unlockedCodes)) {
      achievements.push({ code, unlockedAt: getUnlockTime(session) });
    }
  }
  return achievements;
}

/** Writes in bulk, because a request for each session and date would add seconds to every load. */
function saveHistory(context: DemoContext, user: DemoUser, history: TrainingHistory): Promise<void> {
  const appOpens = Array.from(history.appOpenDates, (date) => ({ date }));
  return context.database.transaction(async (transaction) => {
    await saveEntities(transaction, user.id, 'achievement', replayAchievements(context, history));
    await saveEntities(transaction, user.id, 'session', history.sessions);
    await saveEntities(transaction, user.id, 'appOpen', appOpens);
  });
}

export const loadTrainingDemoData: DemoDataLoader = async (context) => {
  await saveHistory(context, context.trainee, buildTraineeHistory(context));
  for (const lifter of [...context.lifters, context.coach]) {
    await saveHistory(context, lifter, buildLifterHistory(context, lifter));
  }
};
