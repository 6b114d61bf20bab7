import type { InviteCode } from '@ironweek/core/coach/invite-codes';
import { COACH_SCOPES, type CoachScope } from '@ironweek/core/coach/links';
import type { Page } from '@ironweek/core/common/pagination';
import { addDays, getWeekday } from '@ironweek/core/dates/local-date';
import type { Routine } from '@ironweek/core/routines/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import { coachLinks } from '@ironweek/server/modules/coach/tables';
import { saveEntities } from '@ironweek/server/modules/sync/service';
import { eq, sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit/array';
import { range, round } from 'es-toolkit/math';
import type { DemoContext, DemoDataLoader, DemoUser } from './demo-context';
import { defineRoutine } from './routines';

const coachRoutines = {
  hinge: defineRoutine(6, 'Knee-friendly lower', [
    ['barbell-romanian-deadlift', 4, 8, 150, { targetWeightKg: 90, notes: 'Soft knees, three seconds down.' }],
    ['glute-bridge', 3, 15, 60],
    ['dead-bug', 3, 10, 45],
  ]),
  fullBody: defineRoutine(7, 'Full-body strength', [
    ['barbell-back-squat', 5, 5, 180],
    ['barbell-bench-press', 5, 5, 180],
    ['barbell-row', 4, 8, 120],
  ]),
  bench: defineRoutine(8, 'Bench peak', [
    ['barbell-bench-press', 5, 3, 240],
    ['dumbbell-incline-bench-press', 3, 8, 120],
    ['face-pull', 3, 15, 60],
  ]),
};

async function assignRoutine({ coach }: DemoContext, client: DemoUser, routineId: string): Promise<Routine> {
  return (await coach.post<Routine>(`/coach/clients/${client.id}/routines`, { routineId })).body;
}

/** Plans an assigned routine on the weekdays that `client` trains, and on `missedDayCount` others. */
async function planAssignedRoutine(context: DemoContext, client: DemoUser, missedDayCount: number): Promise<void> {
  const { id: routineId } = await assignRoutine(context, client, coachRoutines.fullBody.id);
  const sessions = (await client.get<Page<Session>>('/sessions')).body.items;
  const trainedWeekdays = uniq(sessions.map(({ date }) => getWeekday(date)));
  const weekdays = [...trainedWeekdays, ...difference(range(7), trainedWeekdays).slice(0, missedDayCount)];
  const days = weekdays.map((weekday) => ({ weekday, routineId, isRest: false }));
  await client.put('/plan', { effectiveDate: addDays(context.today, -35), days, updatedAt: client.createdAt });
}

async function saveWeightLoss({ database, today, random }: DemoContext, client: DemoUser): Promise<void> {
  const metrics = range(40).map((daysAgo) => ({
    date: addDays(today, -daysAgo),
    weightKg: round(71 + daysAgo * 0.06 + random.drawNumber(-0.4, 0.4), 1),
  }));
  await database.transaction((transaction) => saveEntities(transaction, client.id, 'metric', metrics));
}

export const loadCoachDemoData: DemoDataLoader = async (context) => {
  const { coach, trainee, database } = context;
  const [priya, , sofia, jonas] = context.lifters;
  if (!priya || !jonas || !sofia) throw new Error('the coach demo data needs three lifters');
  for (const { id, ...fields } of Object.values(coachRoutines)) {
    await coach.put(`/routines/${id}`, { ...fields, updatedAt: coach.createdAt });
  }

  const { code } = (await coach.post<InviteCode>('/coach/invite-codes', {})).body;
  const links: [client: DemoUser, daysAgo: number, scopes: CoachScope[]][] = [
    [trainee, 63, COACH_SCOPES],
    [priya, 41, ['view_workouts', 'view_injuries', 'assign_routines']],
    [jonas, 36, ['view_workouts', 'assign_routines']],
    [sofia, 12, ['view_metrics']],
  ];
  for (const [client, daysAgo, scopes] of links) {
    await client.post('/coach/link', { code });
    await client.put('/coach/link/scopes', { coachId: coach.id, scopes });
    const consentedAt = sql`now() - make_interval(days => ${daysAgo})`;
    await database.update(coachLinks).set({ consentedAt }).where(eq(coachLinks.traineeId, client.id));
  }

  await assignRoutine(context, trainee, coachRoutines.hinge.id);
  await planAssignedRoutine(context, priya, 0);
  await planAssignedRoutine(context, jonas, 2);
  await saveWeightLoss(context, sofia);
  for (const list of ['sessions', 'injuries']) await coach.get(`/coach/clients/${trainee.id}/${list}`);
};
