import {
  getExerciseItem,
  getExerciseSearch,
  openLibrary,
  openPickerForNewRoutine,
  selectExercise,
} from '../browser/support/exercise-library';
import { defineScreens } from './support/define-screens';

defineScreens('exercises', [
  {
    name: 'no-results',
    async steps({ page, phone, capture }) {
      await openLibrary(phone);
      await page.getByRole('checkbox', { name: 'My gym' }).click();
      await getExerciseItem(page, 'Bench press').waitFor();
      await capture('library');
      await page.getByRole('button', { name: 'Muscle', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Chest' }).click();
      await page.getByRole('checkbox', { name: 'Lats' }).click();
      await capture('muscle-filter');
      await page.getByRole('button', { name: /^Show \d+ exercises/ }).click();
      await page.getByRole('button', { name: 'Equipment' }).click();
      await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
      await capture('equipment-filter');
      await page.getByRole('button', { name: /^Show \d+ exercises/ }).click();
      await getExerciseSearch(page).fill('squat');
    },
  },
  {
    name: 'alternatives',
    async steps({ page, phone, capture }) {
      await openLibrary(phone);
      await selectExercise(page, 'Back squat');
      await page.getByRole('button', { name: 'Play' }).waitFor();
      await capture('reduced-motion');
      await page.getByRole('button', { name: /^Lower:/ }).click();
      await page.locator('canvas').waitFor();
      await page.waitForLoadState('networkidle');
      await capture('detail');
      await page.getByRole('radio', { name: 'Common mistake' }).click();
      await capture('mistake');
      await page.getByText('General guidance').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'picker-preview',
    async steps({ page, phone, capture }) {
      await openPickerForNewRoutine(phone, 'Plank');
      await getExerciseSearch(page).fill('bench');
      await getExerciseItem(page, 'Bench press', 'checkbox').click();
      await capture('picker');
      await page.getByRole('button', { name: 'How to do Bench press' }).click();
    },
  },
  {
    name: 'custom-exercise',
    async steps({ page, phone, capture }) {
      await openLibrary(phone);
      await page.getByRole('button', { name: 'Create exercise' }).click();
      await page.getByRole('textbox', { name: 'Name' }).fill('Pause squat');
      await page.getByRole('button', { name: /^Based on/ }).click();
      await getExerciseItem(page, 'Bench press').waitFor();
      await capture('base-picker');
      await selectExercise(page, 'Back squat');
    },
  },
]);
