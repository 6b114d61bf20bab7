import type { Page as ListPage } from '@ironweek/core/common/pagination';
import type { CustomExercise } from '@ironweek/core/exercises/schemas';

import { buildEntity } from '../fixtures/entities';
import { buildSet } from '../fixtures/training-history';
import { expectAccessible } from './support/accessibility';
import {
  getExerciseItem,
  getExerciseSearch,
  openLibrary,
  openPickerForNewRoutine,
  selectExercise,
} from './support/exercise-library';
import { expect, test } from './support/fixtures';

test('searches and filters offline, warns about an injury and keeps favourites', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser({ equipment: ['dumbbell', 'bench'] });
  const injury = buildEntity('injury', { bodyArea: 'knee', status: 'active' });
  await user.put(`/injuries/${injury.id}`, injury);
  await phone.open(user);
  await phone.goOffline();
  await openLibrary(phone);

  await page.getByRole('checkbox', { name: 'My gym' }).click();
  await page.getByRole('button', { name: 'Muscle', exact: true }).click();
  await page.locator('path#chest').first().click();
  await expect(page.getByRole('checkbox', { name: 'Chest' })).toBeChecked();
  await page.getByRole('button', { name: /^Show \d+ exercises/ }).click();
  await expect(getExerciseItem(page, 'Dumbbell bench press')).toBeInViewport();
  await expect(getExerciseItem(page, 'Bench press')).toBeHidden();

  await getExerciseSearch(page).fill('sqat');
  await page.getByRole('button', { name: /hidden by filters/ }).click();
  await expect(getExerciseItem(page, 'Back squat')).toContainText('Loads injured knee');
  await getExerciseItem(page, 'Back squat').click();
  await page
    .getByRole('group', { name: 'Alternatives that spare your injury' })
    .getByRole('button', { name: /^Glute bridge/ })
    .click();
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();

  await phone.relaunch();
  await openLibrary(phone);
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(getExerciseItem(page, 'Glute bridge')).toBeInViewport();
  await expect(getExerciseItem(page, 'Back squat')).toBeHidden();
});

test('loads an animation only when it is shown, and plays, scrubs and marks the mistake', async ({
  page,
  phone,
  user,
}) => {
  const animationUrls = new Set<string>();
  page.on('request', (request) => request.url().includes('.lottie') && animationUrls.add(request.url()));
  await phone.open(user);
  await phone.goOffline();
  await openLibrary(phone);
  await selectExercise(page, 'Back squat');
  const slider = page.getByRole('slider', { name: 'Point in the movement' });

  await expect(page.getByRole('img', { name: 'Back squat demonstration' })).toBeVisible();
  await expectAccessible(page);
  expect(animationUrls.size).toBe(0);

  await page.getByRole('button', { name: /^Lockout:/ }).click();
  await expect(slider).toHaveAttribute('aria-valuetext', 'Lockout');
  await slider.getByText('Lockout').dragTo(slider.getByText('Pause'), { steps: 5 });
  await expect(slider).toHaveAttribute('aria-valuetext', 'Pause');
  await expect.poll(() => animationUrls.size).toBe(1);

  await page.getByRole('switch', { name: 'Slow motion' }).click();
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(slider).not.toHaveAttribute('aria-valuetext', 'Pause');
  await slider.getByText('Lower').click();
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();

  await page.getByRole('switch', { name: 'Second camera angle' }).click();
  await expect.poll(() => animationUrls.size).toBe(2);
  await page.getByRole('radio', { name: 'Common mistake' }).click();
  await expect(page.getByText('WRONG: Knees cave inward')).toBeInViewport();
  await expect(page.getByText('Push your knees out').first()).toBeInViewport();
  await expect.poll(() => animationUrls.size).toBe(3);
});

test('creates a custom exercise offline from a catalog exercise, and syncs it', async ({ page, phone, user }) => {
  await phone.open(user);
  await phone.goOffline();
  await openLibrary(phone);

  await page.getByRole('button', { name: 'Create exercise' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('back squat');
  await page.getByRole('button', { name: 'Save exercise' }).click();
  await expect(page.getByText('There is already an exercise with this name')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pause squat');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: /^Based on/ }).click();
  await selectExercise(page, 'Back squat');
  await page.getByRole('button', { name: 'Save exercise' }).click();

  await expect(page.getByRole('heading', { name: 'Pause squat' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Back squat demonstration' })).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(async () => (await user.get<ListPage<CustomExercise>>('/custom-exercises')).body.items)
    .toMatchObject([
      { name: 'Pause squat', baseExerciseId: 'barbell-back-squat', primaryMuscles: ['quadriceps', 'glutes'] },
    ]);
});

test('edits, archives and restores a logged custom exercise, whose load type is fixed', async ({
  page,
  phone,
  user,
}) => {
  const exercise = buildEntity('customExercise', { name: 'Sled push' });
  const session = buildEntity('session', { sets: [buildSet(80, 10, { exerciseId: exercise.id })] });
  await user.put(`/custom-exercises/${exercise.id}`, exercise);
  await user.put(`/sessions/${session.id}`, session);
  await phone.open(user);
  await openLibrary(phone);
  await page.getByRole('checkbox', { name: 'Recent' }).click();
  await getExerciseItem(page, 'Sled push').click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit exercise' }).click();
  await expect(page.getByText('How it is logged can’t change')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Logged as/ })).toBeHidden();
  await page.getByRole('textbox', { name: 'Name' }).fill('Prowler');
  await page.getByRole('button', { name: 'Save exercise' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Nothing recent yet')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Custom' }).click();
  await expect(getExerciseItem(page, 'Prowler')).toContainText('Archived');
  await getExerciseItem(page, 'Prowler').click();
  await page.getByRole('button', { name: 'Restore to library' }).click();
  await expect(page.getByRole('button', { name: 'Add to routine' })).toBeVisible();
});

test('picks several exercises across searches, in the order selected', async ({ page, phone, user }) => {
  await phone.open(user);
  await openPickerForNewRoutine(phone, 'Plank');

  await selectExercise(page, 'Pull-up', 'checkbox');
  await page.getByRole('button', { name: 'How to do Pull-up' }).click();
  await page.getByRole('dialog', { name: 'Pull-up' }).getByRole('button', { name: 'Close' }).click();
  await getExerciseSearch(page).fill('Tyre flip');
  await page.getByRole('button', { name: 'Create “Tyre flip”' }).click();
  await page.getByRole('button', { name: 'Save exercise' }).click();
  await expect(getExerciseItem(page, 'Tyre flip', 'checkbox')).toBeChecked();
  await selectExercise(page, 'Deadlift', 'checkbox');
  await page.getByRole('button', { name: 'Add 3 exercises' }).click();

  const reorderHandles = page.getByLabel(/^Reorder /);
  await expect
    .poll(() => reorderHandles.evaluateAll((handles) => handles.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(['Reorder Plank', 'Reorder Pull-up', 'Reorder Tyre flip', 'Reorder Deadlift']);
});
