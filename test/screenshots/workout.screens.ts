import type { AppFixtures } from '../browser/support/fixtures';
import { getSessionCards, openProgress } from '../browser/support/progress';
import { planDailyRoutine, savePastSession, WorkoutPage } from '../browser/support/workout-page';
import { buildSet } from '../fixtures/training-history';
import { defineScreens } from './support/define-screens';

/** These screens save a session, so they use an account of their own instead of a demo account. */
async function startUpperBody({ phone, createUser }: Pick<AppFixtures, 'phone' | 'createUser'>): Promise<WorkoutPage> {
  const user = await createUser();
  const routineId = await planDailyRoutine(user, [
    { targetSets: 4, targetReps: 6 },
    {
      exerciseId: 'seated-cable-row',
      targetSets: 4,
      targetReps: 8,
      targetWeightKg: 70,
      targetEditedAt: user.createdAt,
    },
    { exerciseId: 'pull-up', targetReps: 12, targetEditedAt: user.createdAt, supersetId: 'a' },
    {
      exerciseId: 'dumbbell-lateral-raise',
      targetReps: 12,
      targetWeightKg: 10,
      supersetId: 'a',
      notes: 'Lead with the elbows.',
    },
    { exerciseId: 'plank', targetSets: 2, targetReps: 0, targetDurationSec: 60 },
  ]);
  const sets = [
    buildSet(40, 10, { type: 'warmup' }),
    ...[82.5, 82.5, 80, 80].map((weightKg) => buildSet(weightKg, 6)),
    buildSet(67.5, 10, { exerciseId: 'seated-cable-row' }),
    buildSet(0, 11, { exerciseId: 'pull-up' }),
    buildSet(0, 0, { exerciseId: 'plank', durationSec: 75 }),
  ];
  await savePastSession(user, 7, sets, { routineId, name: 'Upper body' });
  await phone.signIn(user);
  const workout = new WorkoutPage(phone.page);
  await workout.pressButtons('Start workout');
  await phone.page.getByRole('checkbox', { name: 'Warm-up 1 done' }).waitFor();
  return workout;
}

defineScreens('workout', [
  {
    name: 'routine-update',
    login: 'none',
    async steps({ page, capture, ...fixtures }) {
      await fixtures.phone.setClock(new Date());
      const workout = await startUpperBody(fixtures);
      await capture('started');
      await page.clock.fastForward('09:48');
      await page.getByRole('checkbox', { name: 'Warm-up 1 done' }).click();
      await workout.tickSets(1);
      await workout.getCell('Set 2 weight').click();
      await workout.pressButtons('+2.5');
      await workout.tickSets(2);
      await capture('record');
      await workout.getCell('Set 3 weight').click();
      await workout.typeOnPad('85');
      await capture('number-pad');
      await workout.pressButtons('Hide number pad', /^Skip/, 'Add set');
      await page.clock.fastForward('42:00');
      await workout.pressButtons('Finish');
      await capture('unticked-sets');
      await workout.pressButtons(/^I did them/);
      await page.getByText('Summary').waitFor();
      await capture('celebration');
      await page.getByText(/best 1:15$/).scrollIntoViewIfNeeded();
      await capture('celebration-summary');
      await workout.pressButtons('Share');
      await capture('share');
      await workout.pressButtons('Close', 'Done');
    },
  },
  {
    name: 'complete',
    login: 'none',
    async steps({ page, capture, ...fixtures }) {
      const workout = await startUpperBody(fixtures);
      await workout.pressButtons('Bench press options');
      await capture('exercise-menu');
      await workout.pressButtons('Reorder exercises');
      await capture('reorder');
      await workout.pressButtons('Done', 'How to do Bench press');
      await capture('technique');
      await workout.pressButtons('Close', /^Superset A2/, /^Plank 2/, 'Settings');
      await page.getByRole('switch', { name: 'Log RPE' }).click();
      await capture('settings');
      await workout.pressButtons('Back');
      await workout.getButton(/^Superset A1/).evaluate((header) => header.scrollIntoView());
      await capture('superset');
      await workout.getCell('Set 1 time').click();
      await capture('timed-set');
      await workout.getCell('Set 1 reps').click();
      await page.getByRole('radio', { name: '8.5' }).click();
      await capture('rpe');
      await workout.pressButtons('Log set');
      await workout.getButton('Set 2 options').first().click();
      await capture('set-menu');
      await workout.pressButtons('Close', 'Minimise workout');
      await capture('minimised');
      await workout.pressButtons('Return to Upper body', 'Finish', 'Save ticked sets only');
      await page.getByText('Summary').waitFor();
    },
  },
  {
    name: 'editor',
    login: 'new',
    async steps({ page, phone, capture }) {
      const workout = new WorkoutPage(page);
      await workout.pressButtons('Start a workout', 'Start empty workout');
      await page.getByText('Add your first exercise').waitFor();
      await capture('empty');
      await workout.addExercise('Bench press');
      await workout.tickSets(1);
      await capture('missing-weight');
      await workout.typeOnPad('600');
      await workout.pressButtons('Next', '5', 'Log set');
      await capture('typo');
      await workout.pressButtons('Change it', '6', '0');
      await workout.tickSets(1, 2, 3);
      await workout.pressButtons('Finish');
      await page.getByText('Summary').waitFor();
      await capture('first-records');
      await workout.pressButtons('Done');
      await openProgress(phone);
      await getSessionCards(page).click();
      await workout.pressButtons('Edit workout');
      await workout.getTick(1).waitFor();
    },
  },
]);
