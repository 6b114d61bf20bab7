import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import { listAllItems } from '../server/list-all-items';
import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { takePlatePhoto } from './support/plate-photos';

test('logs 200 g of a 130 kcal food as 260 kcal, then edits, moves, deletes and copies it', async ({
  page,
  phone,
  user,
}) => {
  await phone.open(user);
  await phone.getTab('Nutrition').click();
  await getButton(page, 'Add to lunch').click();
  await page.getByRole('searchbox').fill('rice');
  await getButton(page, /^White rice, long-grain, cooked, 1/).click();
  await getField(page, 'Amount').fill('5,001');
  await getButton(page, 'Add to lunch').click();
  await expect(page.getByText('Enter an amount between 1 and 5,000 g')).toBeVisible();
  await getField(page, 'Amount').fill('200');
  await expect(page.getByRole('dialog')).toContainText('260kcal');
  await getButton(page, 'Add to lunch').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^260 of [\d,]+ kcal$/).last()).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Lunch/).click();
  await getButton(page, 'White rice, long-grain, cooked, 200 g, 260 kcal').click();
  await page.getByRole('radio', { name: 'cup · 158 g' }).click();
  await getField(page, 'Amount (cup)').fill('1,5');
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Dinner/).click();
  const movedEntry = getButton(page, /1\.5 × cup \(237 g\), 308 kcal$/);
  await movedEntry.click();
  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('Deleted White rice')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(movedEntry).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Next day').click();
  await getButton(page, /^Dinner Nothing logged/).click();
  await getButton(page, 'Copy from another day').click();
  await getButton(page, /^Today White rice/).click();
  const expectedEntry = { meal: 'dinner', grams: 237, kcal: 308.1 };
  await expect.poll(() => listAllItems(user, '/meals')).toMatchObject([expectedEntry, expectedEntry]);
});

test('a failed scan opens Add food and saves nothing; a corrected estimate is saved on confirmation', async ({
  page,
  phone,
  user,
}) => {
  await phone.open(user);
  await phone.getTab('Nutrition').click();
  await getButton(page, 'Scan plate').click();
  await takePlatePhoto(page, 'failing');
  await expect(page.getByText("Couldn't estimate — add foods manually")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add food' })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /Nothing logged yet/)).toHaveCount(4);
  await getButton(page, 'Scan plate').click();
  await expect(page.getByText('3 free scans left today')).toBeVisible();
  await takePlatePhoto(page);
  await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of the plate' })).toHaveJSProperty('naturalWidth', 1280);
  await getButton(page, 'Rice, 150 g, 195 kcal').click();
  await getField(page, 'Calories').fill('210');
  await getField(page, 'Amount').clear();
  await getField(page, 'Amount').pressSequentially('300');
  await getButton(page, 'Done').click();
  await getButton(page, 'Remove Broccoli').click();
  await getButton(page, 'Add a missing food').click();
  await page.getByRole('searchbox').fill('olive oil');
  await getButton(page, 'Add Olive oil').click();
  expect(await listAllItems(user, '/meals')).toEqual([]);

  await getButton(page, 'Confirm meal').dblclick();
  const listCalories = async () =>
    Object.fromEntries((await listAllItems<MealEntry>(user, '/meals')).map(({ label, kcal }) => [label, kcal]));
  await expect.poll(listCalories).toEqual({ Rice: 420, 'Chicken breast': 231, 'Olive oil': 119.34 });
  expect(await listAllItems(user, '/meals')).toMatchObject(
    Array(3).fill({ photoUrl: expect.stringMatching(/^\/media\//) }),
  );
});

test('a scan that takes 20 s fails over to Add food', async ({ page, phone, user }) => {
  await phone.setClock(new Date());
  await phone.open(user);
  await page.route('**/scan', () => undefined);
  await phone.getTab('Nutrition').click();
  await getButton(page, 'Scan plate').click();
  await takePlatePhoto(page);
  await expect(page.getByText('Estimating your plate…')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(page.getByText("Couldn't estimate — add foods manually")).toBeVisible();
});

test('an offline day of meals, water and metrics syncs exactly once', async ({ page, phone, user }) => {
  await phone.open(user);
  await phone.goOffline();
  await getButton(page, '+250 ml').dblclick();
  await expect(page.getByText('500 / 2,500 ml')).toBeVisible();

  await getButton(page, /^How are you today/).click();
  await getField(page, 'Bodyweight').fill('82,4');
  await page.getByRole('radio', { name: '4, Good' }).click();
  await getButton(page, 'Save metrics').click();
  await expect(page.getByRole('img', { name: /^Bodyweight: 82\.4 kg/ })).toBeVisible();
  await getButton(page, 'Back').click();

  await phone.getTab('Nutrition').click();
  await getButton(page, 'Add to snack').click();
  await page.getByRole('searchbox').fill('whey');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await getButton(page, 'Create custom food').click();
  await getField(page, 'Serving size').fill('30');
  await getField(page, 'Calories').fill('120');
  await getField(page, 'Protein').fill('24');
  await getButton(page, 'Save food').click();
  await getButton(page, 'Add to snack').click();
  await expect(page.getByText('1 food · 120 kcal')).toBeVisible();

  await phone.relaunch();
  await phone.getTab('Nutrition').click();
  await getButton(page, 'Add to breakfast').click();
  await getButton(page, 'Add Whey').click();
  await getButton(page, 'Done').click();
  const pendingBadges = page.getByRole('img', { name: 'Waiting to sync' });
  await expect(pendingBadges).toHaveCount(3);

  await phone.goOnline();
  await expect
    .poll(() => listAllItems(user, '/meals'))
    .toMatchObject(Array(2).fill({ label: 'Whey', kcal: 120, proteinG: 24 }));
  await expect(pendingBadges).toHaveCount(0);
  expect(await listAllItems(user, '/water')).toMatchObject([{ ml: 250 }, { ml: 250 }]);
  expect(await listAllItems(user, '/metrics')).toMatchObject([{ weightKg: 82.4, energy: 4 }]);
});

test('suggests targets from a bodyweight logged for a past day, and saves edited ones', async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser({ units: 'lb', goal: 'general', trainingDaysPerWeek: 3 });
  await phone.open(user);
  await phone.getTab('Nutrition').click();
  await getButton(page, 'Nutrition settings').click();
  await getButton(page, 'Nutrition targets').click();
  await getButton(page, 'Log weight').click();
  await getButton(page, 'Previous day').click();
  await getField(page, 'Bodyweight').fill('220.5');
  await getButton(page, 'Save metrics').click();
  await expect(page.getByText('Metrics saved')).toBeVisible();
  await expect(getField(page, 'Bodyweight')).toHaveValue('220.5');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await getButton(page, 'Use suggestion').click();
  await getField(page, 'Fat').fill('90');
  await getButton(page, 'Save targets').click();
  await expect(page.getByText('0 / 160 g')).toBeVisible();
  await expect(page.getByText('0 / 90 g')).toBeVisible();
  await expect(page.getByText('0 of 3,050 kcal').last()).toBeVisible();
});
