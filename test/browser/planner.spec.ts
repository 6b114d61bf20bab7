import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { expectAccessible } from './support/accessibility';
import { pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { beginDrag, beginTouchDrag, getDate, getDay, getWeekdayName, seedPlan } from './support/planner';

test('dragging moves and swaps days offline, the menu does the same, and a move can be undone', async ({
  page,
  phone,
  user,
}) => {
  await seedPlan(user, phone, [null, null, null, 'upper', 'legs', null, 'pull']);
  await phone.open(user);
  await phone.goOffline();
  await phone.getTab('Train').click();

  await beginDrag(getDay(page, 1), getDay(page, 2));
  await page.mouse.up();
  await expect(getDay(page, 2)).toHaveAccessibleName(/legs, Planned/);
  await expect(getDay(page, 1)).toHaveAccessibleName(/Rest/);
  await pressButtons(page, 'Undo');
  await expect(getDay(page, 1)).toHaveAccessibleName(/legs, Planned/);
  await expect(getDay(page, 2)).toHaveAccessibleName(/Rest/);

  await beginDrag(getDay(page, 1), getDay(page, -3));
  await page.mouse.up();
  const releaseTouch = await beginTouchDrag(getDay(page, 3), getDay(page, 0));
  await releaseTouch();
  await expect(getDay(page, 0)).toHaveAccessibleName(/Today, pull/);
  await expect(getDay(page, -3)).toHaveAccessibleName(/Rest/);

  await getDay(page, 3).click();
  await pressButtons(page, 'Move');
  await getDay(page.getByRole('dialog', { name: 'Move upper to…' }), 1).click();
  await expect(getDay(page, 3)).toHaveAccessibleName(/legs, Planned/);
  await pressButtons(page, 'Repeat every week', 'Next week');
  await expect(getDay(page, 8)).toHaveAccessibleName(/upper, Planned/);
  await expectAccessible(page);

  await phone.goOnline();
  await expect.poll(async () => (await user.get('/plan')).body).toMatchObject({ effectiveDate: getDate(0) });
});

test('a plan edit leaves last week and the streak unchanged', async ({ page, phone, user }) => {
  await seedPlan(user, phone, ['push', null, null, 'pull', null, 'legs', null], [-10, -7, -5, -3]);
  await phone.open(user);
  await expect(page.getByRole('button', { name: '4-day streak' })).toBeVisible();

  await phone.getTab('Train').click();
  await getDay(page, 1).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByRole('radio', { name: 'arms' }).click();
  await getDay(page, 2).click();
  await page.getByRole('radio', { name: 'Rest' }).click();
  await expect(getDay(page, 2)).toHaveAccessibleName(/Rest/);

  await pressButtons(page, 'Next week');
  await expect(getDay(page, 8)).toHaveAccessibleName(/arms, Planned/);
  await expect(getDay(page, 9)).toHaveAccessibleName(/legs, Planned/);
  await pressButtons(page, 'Previous week', 'Previous week');
  await expect(getDay(page, -6)).toHaveAccessibleName(/Rest/);
  await getDay(page, -5).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^legs .*1 set/ })).toBeVisible();
  await pressButtons(page, 'Close');

  await phone.getTab('Today').click();
  await expect(page.getByRole('button', { name: '4-day streak' })).toBeVisible();
  await expect.poll(async () => (await user.get('/plan')).body).toMatchObject({ effectiveDate: getDate(0) });
  expect((await user.get('/streak')).body).toMatchObject({ longest: 4 });
});

test('a warning and a missed workout each take one tap, and time off cancels the reminder', async ({
  page,
  phone,
  user,
}) => {
  const listReminderDates = async () =>
    (await phone.listNotifications('training_day')).map(({ triggerAtMs }) => getDeviceDate(new Date(triggerAtMs)));
  await seedPlan(user, phone, ['legs', null, null, 'upper', 'push', null, null], [-6]);
  await phone.open(user);
  await phone.getTab('Train').click();

  await expect(page.getByText('Chest two days in a row')).toBeVisible();
  await pressButtons(page, /^Move push to/);
  await expect(getDay(page, 2)).toHaveAccessibleName(/push, Planned/);
  await expect(page.getByText('two days in a row')).toBeHidden();

  await expect(page.getByText("Moving it won't bring your streak back.")).toBeVisible();
  await pressButtons(page, `Move to ${getWeekdayName(1)}`);
  await expect(getDay(page, 1)).toHaveAccessibleName(/legs, Planned/);
  await expect(getDay(page, -3)).toHaveAccessibleName(/legs, Missed/);

  await pressButtons(page, 'Plan settings');
  await page.getByRole('switch', { name: 'Training day reminder' }).click();
  await expect.poll(listReminderDates).toEqual([0, 1, 2, 4, 7, 9, 11].map(getDate));
  await pressButtons(page, /^Take time off/, 'Save time off');
  await expect.poll(listReminderDates).toEqual([7, 9, 11].map(getDate));
  await pressButtons(page, 'Back');
  await expect(getDay(page, 0)).toHaveAccessibleName(/Time off/);
});

test("the first set of today's routine takes two taps from launch, and Today follows the day", async ({
  page,
  phone,
  user,
}) => {
  await seedPlan(user, phone, [null, null, null, 'push', null, null, null], [-7]);
  await phone.open(user);
  await phone.relaunch();

  const firstSet = page.getByRole('checkbox', { name: 'Set 1 done' }).first();
  await pressButtons(page, 'Start workout');
  await firstSet.click();
  await expect(firstSet).toBeChecked();

  await pressButtons(page, 'Minimise workout');
  await expect(page.getByText('1 of 9 sets done')).toBeVisible();
  await pressButtons(page, 'Continue workout', 'Finish', 'Save ticked sets only', 'Done');
  await expect(page.getByRole('heading', { name: 'Done for today' })).toBeVisible();

  await page.clock.fastForward('15:00:00');
  await expect(getDay(page, 1)).toHaveAccessibleName(/Today, Rest/);
  await expect(page.getByRole('button', { name: '3-day streak' })).toBeVisible();
});
