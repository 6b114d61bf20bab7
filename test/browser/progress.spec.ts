import { buildSet } from '../fixtures/training-history';
import { seedHistory } from '../server/seed-history';
import { expectAccessible } from './support/accessibility';
import { getExerciseItem } from './support/exercise-library';
import { expect, test } from './support/fixtures';
import {
  getBackButton,
  getProgressLink,
  getSessionCards,
  openProgress,
  selectLoggedExercise,
} from './support/progress';
import { savePastSession, WorkoutPage } from './support/workout-page';

test('follows a record from the list through its charts to its session, and deleting that removes it', async ({
  page,
  phone,
  user,
}) => {
  const workout = new WorkoutPage(page);
  await savePastSession(user, 200, [buildSet(60, 10)]);
  await savePastSession(user, 20, [buildSet(90, 1), buildSet(80, 6)]);
  await savePastSession(user, 2, [buildSet(40, 12, { type: 'warmup' }), buildSet(85, 6), buildSet(85, 6)], {
    notes: 'Felt <b>strong</b>',
  });
  await phone.open(user);
  await phone.goOffline();
  await openProgress(phone, 'Records');
  await expect(getExerciseItem(page, 'Bench press')).toContainText(/Heaviest: 90 kg × 1\sMost reps: 60 kg × 10102 kg/);
  await selectLoggedExercise(page, 'Bench press');

  await expect(page.getByRole('img', { name: /^Estimated 1RM: from 96 kg .* to 102 kg/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Volume per workout: from 570 kg .* to 1,020 kg/ })).toBeVisible();
  await expect(workout.getButton(/^Best for 2–6 reps: 85 kg/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'All time' }).click();
  await workout.pressButtons('Estimated 1RM');
  await page.getByRole('radio', { name: 'Heaviest weight' }).click();
  await expect(page.getByRole('img', { name: /^Heaviest weight: from 60 kg .* highest 90 kg/ })).toBeVisible();

  await workout.pressButtons(/^102 kg 85 kg × 6 .* \+6 kg/);
  await expect(page.getByText('Felt <b>strong</b>')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /is a record/ })).toHaveAccessibleName(
    'Set 1 is a record, 85 kg × 6, Est. 1RM 102 kg',
  );
  await workout.pressButtons('More options', 'Delete workout');
  await expect(workout.getButton(/^Best for 2–6 reps: 80 kg/)).toBeVisible();
  await workout.pressButtons('Undo');
  await expect(workout.getButton(/^Best for 2–6 reps: 85 kg/)).toBeVisible();
});

test('charts each load type by its own measure, in lb, and shares an image', async ({ page, phone, createUser }) => {
  const user = await createUser({ units: 'lb' });
  await savePastSession(
    user,
    1,
    [
      buildSet(0, 15, { exerciseId: 'push-up' }),
      buildSet(0, 0, { exerciseId: 'plank', durationSec: 75 }),
      buildSet(22.68, 0, { exerciseId: 'farmers-carry', distanceM: 36.576 }),
      buildSet(20.412, 8, { exerciseId: 'assisted-pull-up' }),
    ].flatMap((set) => [set, set]),
  );
  await phone.open(user);
  await openProgress(phone, 'Records');

  for (const [name, expectedBest, expectedTotal] of [
    ['Push-up', 'Most reps: 15 reps', 'Reps per workout: 30 reps'],
    ['Plank', 'Longest time: 1:15', 'Time per workout: 2:30'],
    ['Farmer’s carry', 'Longest distance: 40 yd', 'Distance per workout: 80 yd'],
  ] as const) {
    await selectLoggedExercise(page, name);
    await expect(page.getByRole('img', { name: expectedBest })).toBeVisible();
    await expect(page.getByRole('img', { name: expectedTotal })).toBeVisible();
    await getBackButton(page).click();
  }
  await selectLoggedExercise(page, 'Assisted pull-up');
  await expect(page.getByRole('img', { name: 'Least assistance: 45 lb' })).toBeVisible();

  const download = page.waitForEvent('download');
  await new WorkoutPage(page).pressButtons('Share', 'Share image');
  expect((await download).suggestedFilename()).toMatch(/^ironweek-.*\.png$/);
});

test('adds a workout on a calendar day offline and deletes it, then saves another as a routine and repeats it', async ({
  page,
  phone,
  user,
}) => {
  const workout = new WorkoutPage(page);
  const { date } = await savePastSession(user, 40, [buildSet(60, 5)], { name: 'Morning' });
  await phone.open(user);
  await phone.goOffline();
  await openProgress(phone, 'History');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('No workouts this month')).toBeVisible();
  await page.getByLabel('Go to date').fill(date);
  const selectedDay = page.getByRole('checkbox', { checked: true });
  await expect(selectedDay).toHaveAccessibleName(/1 workout, 3 records$/);

  await workout.pressButtons(/^Add a workout on/);
  await workout.addExercise('Bench press');
  await workout.tickSets(1);
  await workout.pressButtons('Save');
  await expect(selectedDay).toHaveAccessibleName(/2 workouts, 3 records$/);
  const pendingCards = getSessionCards(page).filter({ hasText: 'Waiting to sync' });
  await expect(pendingCards).toHaveCount(1);
  await phone.goOnline();
  await expect(pendingCards).toHaveCount(0);

  await workout.pressButtons(/^Workout .* × /, 'More options', 'Delete workout');
  await expect(selectedDay).toHaveAccessibleName(/1 workout, 3 records$/);

  await workout.pressButtons(/^Morning/, 'More options', 'Save as a routine');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Morning');
  await workout.pressButtons(/^Save/, 'Repeat workout');
  await expect(workout.getCell('Set 1 weight')).toHaveText('60');

  await workout.getCell('Set 1 weight').click();
  await workout.typeOnPad('65');
  await workout.tickSets(1);
  await workout.pressButtons('Finish', /^Bench press Heaviest weight/);
  await expect(workout.getButton(/^Best for 1–5 reps: 65 kg/)).toBeVisible();
});

test('scrolls through a long history with few rows mounted, and shows its achievements', async ({
  page,
  phone,
  user,
  database,
}) => {
  await seedHistory(database, user.id, 240);
  await savePastSession(user, 500, [buildSet(20, 5)], { name: 'Earliest' });
  await phone.open(user);
  await openProgress(phone);
  await expect(page.getByRole('img', { name: /^Weekly volume: from/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /Chest/ })).toBeVisible();

  await getProgressLink(page, 'Achievements').click();
  await expect(page.getByRole('button', { name: /^100 sessions, Unlocked/ })).toBeVisible();
  await expect(page.getByRole('button', { name: '250 sessions, 241 of 250' })).toBeVisible();
  await getBackButton(page).click();

  await getProgressLink(page, 'History').click();
  await getSessionCards(page).first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 100_000);
      return page.getByText('Earliest').isVisible();
    })
    .toBe(true);
  expect(await getSessionCards(page).count()).toBeLessThan(30);
});
