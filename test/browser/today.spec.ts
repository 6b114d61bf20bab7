import { randomUUID } from 'node:crypto';
import { getButton, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { getDate, getDay, seedPlan } from './support/planner';
import { WorkoutPage } from './support/workout-page';

test('resolving an injury offers the adapted routine back', async ({ page, phone, user }) => {
  await seedPlan(user, phone, [null, null, null, 'legs', null, null, null]);
  const injury = { bodyArea: 'knee', description: '', startDate: getDate(-1), status: 'active' };
  await user.put(`/injuries/${randomUUID()}`, { ...injury, updatedAt: user.createdAt });
  await phone.open(user);
  await pressButtons(page, 'Adapt routine');
  await expect(getDay(page, 0)).toHaveAccessibleName(/legs \(adapted\), Planned/);

  await phone.getTab('Profile').click();
  await pressButtons(page, /^Injuries/, 'Update, Knee');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await pressButtons(page, 'Save injury');
  await expect(page.getByText(/^Left out for your injury: Back squat/)).toBeVisible();
  await pressButtons(page, 'Switch back', 'Back');
  await phone.getTab('Today').click();
  await expect(getDay(page, 0)).toHaveAccessibleName(/legs, Planned/);
});

test('a workout that runs past midnight is not missed and adds one day', async ({ page, phone, createUser }) => {
  const user = await createUser({ createdAt: `${getDate(-10)}T12:00:00.000Z` });
  await seedPlan(user, phone, [null, 'push', 'push', 'push', null, null, null], [-2, -1]);
  await phone.open(user);
  await page.clock.fastForward('14:45:00');
  await pressButtons(page, 'Start workout');
  await new WorkoutPage(page).tickSets(1);
  await pressButtons(page, 'Skip rest', 'Minimise workout');

  await page.clock.fastForward('30:00');
  await expect(getDay(page, 1)).toHaveAccessibleName(/Today/);
  await expect(getButton(page, '2-day streak')).toBeVisible();
  await expect(page.getByText(/^You missed/)).toBeHidden();

  await pressButtons(page, 'Continue workout', 'Finish', 'Save ticked sets only');
  // The new day is a rest day, which also counts.
  await expect(getButton(page, /^\+1 4-day streak/)).toBeVisible();
});
