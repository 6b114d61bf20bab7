import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { createPageSchema } from '@ironweek/core/common/pagination';
import { routineSchema } from '@ironweek/core/routines/schemas';

import { pressButtons } from './support/controls';
import { type BrowserTestUser, expect, test } from './support/fixtures';
import { beginDrag, getDay, getWeekdayName, seedPlan } from './support/planner';

async function waitForOnlyRoutine(user: BrowserTestUser) {
  const listRoutines = async () => createPageSchema(routineSchema).parse((await user.get('/routines')).body).items;
  await expect.poll(listRoutines).toHaveLength(1);
  const [routine] = await listRoutines();
  return { ...routine!, exercises: routine!.items.map(({ exerciseId }) => getCatalogExercise(exerciseId)!) };
}

test('a routine suggested for a bodyweight profile needs no equipment', async ({ page, phone, createUser }) => {
  const user = await createUser({ equipment: [] });
  await phone.open(user);
  await phone.getTab('Train').click();
  await page.getByRole('tab', { name: 'Routines' }).click();
  await pressButtons(page, 'Suggest routine', 'Swap Push-up', /^Knee push-up/);
  await expect(page.getByRole('button', { name: 'Swap Knee push-up' })).toBeVisible();
  await pressButtons(page, 'Regenerate', 'Save routine');

  const { exercises } = await waitForOnlyRoutine(user);
  expect(exercises.map(({ equipment }) => equipment)).toEqual([[], [], [], [], []]);
});

test('an active knee injury is left out of suggestions and flagged on squats', async ({ page, phone, user }) => {
  await phone.open(user);
  await phone.getTab('Train').click();
  await pressButtons(page, /^Injuries/, 'Add injury');
  await page.getByRole('radio', { name: 'Knee' }).click();
  await pressButtons(page, 'Add treatment');
  await page.getByRole('textbox', { name: 'Treatment', exact: true }).fill('Ice twice a day');
  await pressButtons(page, 'Done', 'Save injury');
  await expect(page.getByRole('group', { name: 'Knee' })).toContainText(/Active.*Ice twice a day/);
  await pressButtons(page, 'Back');

  await page.getByRole('tab', { name: 'Routines' }).click();
  await pressButtons(page, 'Suggest routine', 'Save routine');
  const { exercises } = await waitForOnlyRoutine(user);
  expect(exercises).toHaveLength(5);
  expect(exercises.flatMap(({ stressedBodyAreas }) => stressedBodyAreas)).not.toContain('knee');

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByRole('button', { name: /^Back squat/ })).toContainText('Loads injured knee');
});

test('the editor saves targets, order and supersets, and refuses an incomplete routine', async ({
  page,
  phone,
  user,
}) => {
  await phone.open(user);
  await phone.getTab('Train').click();
  await page.getByRole('tab', { name: 'Routines' }).click();
  await pressButtons(page, 'New routine');
  await page.getByRole('textbox', { name: 'Routine name' }).fill('Monday');
  await pressButtons(page, 'Save routine');
  await expect(page.getByRole('alert')).toHaveText('Add at least one exercise');

  await pressButtons(page, 'Add exercises');
  for (const name of [/^Bench press/, /^Back squat/, /^Lateral raise/])
    await page.getByRole('checkbox', { name }).click();
  await pressButtons(page, 'Add 3 exercises');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButtons(page, /^Bench press/);
  await page.getByRole('textbox', { name: 'Up to' }).fill('8');
  await page.getByRole('textbox', { name: 'Weight' }).fill('62,5');
  await pressButtons(page, 'Increase Sets', 'Done');
  await expect(page.getByRole('alert')).toHaveText(/Enter more than Reps/);
  await page.getByRole('textbox', { name: 'Up to' }).fill('12');
  await pressButtons(page, 'Done');

  await beginDrag(
    page.getByRole('button', { name: 'Reorder Back squat' }),
    page.getByRole('textbox', { name: 'Routine name' }),
  );
  await page.mouse.up();
  await pressButtons(
    page,
    'Options for Bench press',
    'Superset with next exercise',
    'Back',
    'Keep editing',
    'Save routine',
  );

  expect((await waitForOnlyRoutine(user)).items).toMatchObject([
    { exerciseId: 'barbell-back-squat', order: 0, supersetId: null },
    {
      exerciseId: 'barbell-bench-press',
      targetSets: 4,
      targetRepsMax: 12,
      targetWeightKg: 62.5,
      supersetId: 'group-1',
    },
    { exerciseId: 'dumbbell-lateral-raise', order: 2, supersetId: 'group-1' },
  ]);
});

test('deleting a routine names its plan days, and undo restores them', async ({ page, phone, user }) => {
  await seedPlan(user, phone, [null, null, null, null, 'legs', null, null]);
  await phone.open(user);
  await phone.getTab('Train').click();
  await page.getByRole('tab', { name: 'Routines' }).click();
  await pressButtons(page, 'Options for legs', 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete legs?' })).toContainText(`every ${getWeekdayName(1)}`);
  await pressButtons(page, 'Delete routine');
  await expect(page.getByRole('group', { name: 'legs' })).toBeHidden();
  await pressButtons(page, 'Undo');
  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(getDay(page, 1)).toHaveAccessibleName(/legs, Planned/);
});
