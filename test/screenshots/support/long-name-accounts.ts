import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';

import type { BrowserTestUser } from '../../browser/support/fixtures';
import { getDate } from '../../browser/support/planner';
import { savePastSession } from '../../browser/support/workout-page';
import { buildSet } from '../../fixtures/training-history';
import { buildRoutineItems } from '../../fixtures/workout-drafts';
import { connectCoach, sendAssignment } from '../../server/coach';
import { publishComment, publishPost, sendReport } from '../../server/community';
import { putTestEntity } from '../../server/put-entity';
import type { StepContext } from './run-steps';

const USER_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmonde';
const COACH_NAME = 'WolfeschlegelsteinhausenbergerdorffBarbellCoaching';
const ROUTINE_NAME = 'Oberkörperhypertrophietraining with extra shoulders, paused presses and a long triceps finisher';
const EXERCISE_NAME =
  'Half-kneeling single-arm landmine press with accommodating band resistance and a three-second pause';
const FOOD_NAME =
  'Grandmother’s slow-cooked Mediterranean chickpea and butternut squash casserole with preserved lemons';
const PORTION = { label: 'generously heaped ladle from the large cast-iron casserole dish', grams: 350 };

/** Saves a planned routine, two sessions, a meal, an injury and a post, with long names and large numbers. */
async function saveLongNameData(user: BrowserTestUser) {
  const { id: exerciseId } = await putTestEntity(user, 'customExercise', {
    name: EXERCISE_NAME,
    stressedBodyAreas: ['lower_back'],
  });
  const items = buildRoutineItems([{ exerciseId, targetSets: 2, targetReps: 12 }, {}]);
  const { id: routineId } = await putTestEntity(user, 'routine', { name: ROUTINE_NAME, items });
  const days = range(7).map((weekday) => ({ weekday, routineId, isRest: false }));
  await putTestEntity(user, 'planVersion', { effectiveDate: getDate(-2), days });
  const saveSession = (daysAgo: number, weightKg: number) =>
    savePastSession(
      user,
      daysAgo,
      range(2).map(() => buildSet(weightKg, 12, { exerciseId })),
      { routineId, name: ROUTINE_NAME },
    );
  await saveSession(9, 402.25);
  const session = await saveSession(2, 412.75);

  const food = await putTestEntity(user, 'customFood', { name: FOOD_NAME, portions: [PORTION] });
  const amounts = { grams: 4500, kcal: 11_700, proteinG: 225, carbsG: 2520, fatG: 45 };
  await putTestEntity(user, 'meal', { date: getDate(0), label: FOOD_NAME, foodId: food.id, ...amounts });
  await putTestEntity(user, 'injury', { bodyArea: 'lower_back', status: 'recovering' });
  await user.put('/me/privacy', { showPRs: true, showStreak: true, showAchievements: true, showWorkouts: true });
  const text = `Form check: https://example.com/videos/${randomUUID().replaceAll('-', '').repeat(2)}`;
  return { routineId, postId: (await publishPost(user, { text, sessionId: session.id })).id };
}

/** Signs in a moderator who coaches, and is coached by, another user. */
export async function signInWithLongNames({ phone, createUser }: StepContext): Promise<void> {
  const createdAt = `${getDate(-30)}T00:00:00.000Z`;
  const user = await createUser({ displayName: USER_NAME, role: 'staff', createdAt });
  const coach = await createUser({ displayName: COACH_NAME, createdAt });
  const userData = await saveLongNameData(user);
  const coachData = await saveLongNameData(coach);
  await connectCoach(user, coach);
  await connectCoach(coach, user);
  await sendAssignment(user, coach, userData.routineId);
  await user.put(`/follows/${coach.id}`);
  await coach.put(`/follows/${user.id}`);
  await publishComment(coach, userData.postId);
  await publishComment(user, coachData.postId);
  await sendReport(user, 'post', coachData.postId);
  await phone.signIn(user);
}
