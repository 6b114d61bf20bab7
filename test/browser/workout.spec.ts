import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { listEntities } from '@ironweek/server/modules/sync/queries';
import { buildSet } from '../fixtures/training-history';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getSessionCards, openProgress } from './support/progress';
import { planDailyRoutine, savePastSession, WorkoutPage } from './support/workout-page';

test('a first session sets a record, starts the streak and reaches PostgreSQL', async ({
  page,
  phone,
  user,
  database,
}) => {
  const workout = new WorkoutPage(page);
  await phone.open(user);
  await workout.startWithExercise('Bench press');

  await workout.tickSets(1);
  await expect(workout.pad).toContainText('Enter the weight');
  await workout.typeOnPad('60');
  await expect(workout.getButton('Plates per side: 20')).toBeVisible();
  await workout.pressButtons('Next');
  await workout.typeOnPad('5');
  await workout.tickSets(1, 2, 3);
  await workout.pressButtons('Finish');

  await expect(page.getByRole('heading', { name: '3 new records' })).toBeVisible();
  await expect(page.getByRole('img', { name: '60 kg' })).toBeVisible();
  await expect(page.getByText('Heaviest weight, from 60 kg × 5')).toBeVisible();
  await expect(page.getByText('1-day streak').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('First workout')).toBeVisible();

  const download = page.waitForEvent('download');
  await workout.pressButtons('Share', 'Share image');
  expect((await download).suggestedFilename()).toMatch(/^ironweek-.*\.png$/);

  await workout.pressButtons('Close', 'Done');
  await openProgress(phone);
  await expect(getSessionCards(page)).toContainText('60 kg × 5');

  const expectedSet = { exerciseId: 'barbell-bench-press', weightKg: 60, reps: 5, done: true };
  await expect
    .poll(() => listEntities(database, user.id, 'session'))
    .toMatchObject([{ state: 'completed', sets: [expectedSet, expectedSet, expectedSet] }]);
  expect((await user.get('/streak')).body).toMatchObject({ current: 1 });
  expect((await user.get('/personal-records')).body).toMatchObject({
    items: expect.arrayContaining([expect.objectContaining({ kind: 'max_weight', value: 60 })]),
  });
});

test('a workout in lb, finished offline with three taps, syncs once and clears the pending badge', async ({
  page,
  phone,
  createUser,
  database,
}) => {
  const workout = new WorkoutPage(page);
  const user = await createUser({ units: 'lb' });
  await savePastSession(user, 3, [buildSet(99.79, 5), buildSet(99.79, 5)]);
  await planDailyRoutine(user, [{ targetSets: 2 }]);
  await phone.open(user);
  await phone.goOffline();

  await workout.pressButtons('Start workout', /^Try 225 lb/);
  await workout.getCell('Set 2 weight').click();
  await expect(workout.getButton('Plates per side: 45 + 45')).toBeVisible();
  await workout.pressButtons('+5');
  await workout.tickSets(1, 2);
  await workout.getButton('Finish').click({ clickCount: 3 });
  await expect(page.getByText('Estimated 1RM, from 230 lb × 5')).toBeVisible();
  await expect(page.getByText(/^Upper body .* 2 sets · 2,275 lb$/)).toBeVisible();

  await workout.pressButtons('Done');
  const pendingBadge = page.getByText('Waiting to sync').or(page.getByLabel('Waiting to sync')).first();
  await expect(pendingBadge).toBeVisible();
  expect(await listEntities(database, user.id, 'session')).toHaveLength(1);

  await phone.goOnline();
  await expect(pendingBadge).toBeHidden();
  expect((await user.get('/sessions')).body).toMatchObject({
    items: [{ sets: [{ weightKg: 102.058 }, { weightKg: 104.326 }] }, {}],
  });
});

test('a tick repeats the previous set, marks a record at once and queries a typo', async ({ page, phone, user }) => {
  const workout = new WorkoutPage(page);
  const recordMarks = page.getByRole('img', { name: /is a record$/ });
  await savePastSession(user, 3, [buildSet(35, 4)]);
  await planDailyRoutine(user, [{}]);
  await phone.open(user);
  await expect(page.getByText('Bench press · 5 reps at 35 kg beats your best')).toBeVisible();
  await workout.pressButtons('Start workout');
  await expect(page.getByText('5 reps at 35 kg beats your best', { exact: true })).toBeVisible();
  const initialBox = await workout.getTick(3).boundingBox();

  await workout.tickSets(1);
  await expect(workout.getTick(1)).toBeChecked();
  await expect(workout.getCell('Set 1 weight')).toHaveText('35');
  await expect(workout.getCell('Set 1 reps')).toHaveText('4');
  await expect(recordMarks).toHaveCount(0);

  await workout.getCell('Set 2 weight').click();
  await workout.typeOnPad('3750');
  await expect(workout.pad).toContainText('Enter a number between 0 and 1,000 kg');
  await workout.tickSets(2);
  await expect(page.getByRole('dialog', { name: '375 kg: is that right?' })).toContainText('35 kg');
  await workout.pressButtons('Change it');
  await workout.typeOnPad('37.5');
  await workout.tickSets(2);
  await expect(recordMarks).toHaveAccessibleName('Set 2 is a record');
  await expect(page.getByText('New record Est. 1RM 42.5 kg, up 2.8 kg')).toBeVisible();
  await expect(workout.getCell('Set 3 weight')).toHaveText('37.5');
  expect(await workout.getTick(3).boundingBox()).toEqual(initialBox);
  await expectAccessible(page);

  await workout.tickSets(2);
  await expect(recordMarks).toHaveCount(0);
});

test('a workout and its rest survive a relaunch, and a late finish asks for the end time', async ({
  page,
  phone,
  user,
  database,
}) => {
  const workout = new WorkoutPage(page);
  await planDailyRoutine(user, [{ targetWeightKg: 60, restSec: 1800 }]);
  await phone.setClock(new Date());
  await phone.open(user);
  await workout.pressButtons('Start workout');
  await workout.tickSets(1);
  await workout.getCell('Set 2 weight').click();
  await page.keyboard.type('62,5');
  await workout.waitUntilStored('62.5');

  await page.clock.fastForward('10:00');
  await phone.relaunch();
  await phone.getTab('Nutrition').click();
  await workout.pressButtons('Return to Upper body');
  await expect(workout.getTick(1)).toBeChecked();
  await expect(workout.getCell('Set 2 weight')).toHaveText('62.5');
  await expect(page.getByRole('timer')).toHaveText(/^(20:00|1[89]:\d\d)$/);
  await expect
    .poll(() => phone.listNotifications('rest_timer'))
    .toMatchObject([{ title: 'Rest is over', body: 'Bench press, Set 2' }]);
  await workout.pressButtons('Skip rest');
  await expect.poll(() => phone.listNotifications('rest_timer')).toEqual([]);

  await page.clock.fastForward('03:00:00');
  await workout.pressButtons('Finish', 'Save ticked sets only', /^After my last set/);
  await expect.poll(() => listEntities(database, user.id, 'session')).toMatchObject([{ sets: [{ weightKg: 60 }] }]);
  const [session] = await listEntities(database, user.id, 'session');
  expect(Date.parse(session!.endedAt!) - Date.parse(session!.startedAt)).toBeLessThan(600_000);
});

test('at 360 x 640, the pad never covers the edited row, a deleted set returns, and an added one joins the routine', async ({
  page,
  phone,
  user,
}) => {
  const workout = new WorkoutPage(page);
  await page.setViewportSize({ width: 360, height: 640 });
  const routineId = await planDailyRoutine(user, [{ targetSets: 10, targetWeightKg: 60 }]);
  await phone.open(user);
  await workout.pressButtons('Start workout', 'Settings');
  await page.getByRole('switch', { name: 'Log RPE' }).click();
  await workout.pressButtons('Back');

  for (const label of ['Set 6 weight', 'Set 10 reps', 'Set 1 weight']) {
    await workout.getCell(label).click();
    const field = page.getByRole('textbox', { name: label });
    await expect(async () => {
      const [fieldBox, padBox] = await Promise.all([field.boundingBox(), workout.pad.boundingBox()]);
      expect(fieldBox!.y + fieldBox!.height).toBeLessThan(padBox!.y);
    }).toPass();
    await expect(field).toBeInViewport({ ratio: 1 });
    for (const name of label.endsWith('reps') ? ['6', '7.5', '10'] : [])
      await expect(workout.pad.getByRole('radio', { name, exact: true })).toBeInViewport({ ratio: 1 });
    await workout.pressButtons('Hide number pad');
  }

  await workout.pressButtons('Set 2 options', 'Delete set');
  await expect(page.getByRole('checkbox')).toHaveCount(9);
  await workout.pressButtons('Undo');
  await expect(page.getByRole('checkbox')).toHaveCount(10);

  await workout.pressButtons('Add set', 'Finish', /^I did them/, 'Done');
  await expect(page.getByText('11 sets instead of 10')).toBeVisible();
  await workout.pressButtons('Update routine');
  await expect.poll(() => user.get(`/routines/${routineId}`)).toMatchObject({ body: { items: [{ targetSets: 11 }] } });
});

test('editing or deleting a past session removes its record, reports that and keeps an open draft', async ({
  page,
  phone,
  user,
}) => {
  const workout = new WorkoutPage(page);
  async function listWeightRecords() {
    const { items } = (await user.get('/personal-records')).body as { items: PersonalRecord[] };
    return items.filter(({ kind }) => kind === 'max_weight').map(({ value }) => value);
  }
  await savePastSession(user, 3, [buildSet(80, 5)]);
  await savePastSession(user, 0, [buildSet(90, 5)], { name: 'Heavy day' });
  await phone.open(user);

  await openProgress(phone);
  await getSessionCards(page).first().click();
  await workout.pressButtons('Repeat workout', 'Minimise workout', 'Edit workout');
  await expect(page.getByRole('img', { name: 'Set 1 is a record' })).toBeVisible();
  await workout.getCell('Set 1 weight').click();
  await workout.typeOnPad('70');
  await workout.pressButtons('Save');
  await expect(page.getByText('Workout saved. Bench press best is now 80 kg.')).toBeVisible();
  await expect.poll(listWeightRecords).toEqual([80]);

  await workout.pressButtons('Undo');
  await expect.poll(listWeightRecords).toEqual([90, 80]);

  await workout.pressButtons('More options', 'Delete workout');
  await expect(
    page.getByText('Workout deleted. Bench press best is now 80 kg. Your streak is now 1 day.'),
  ).toBeVisible();
  await expect.poll(listWeightRecords).toEqual([80]);

  await workout.pressButtons('Return to Heavy day');
  await expect(workout.getCell('Set 1 weight')).toHaveText('90');
  await expect(workout.getTick(1)).not.toBeChecked();
});
