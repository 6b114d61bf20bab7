import { createApiClient } from '@ironweek/dev/server/api-client';

import { expect, test } from './support/fixtures';
import { openSignUpForm, submitSignUpForm } from './support/onboarding';

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('an interrupted onboarding resumes and saves every answer', async ({ page, phone, addresses }) => {
    await phone.launch();
    await openSignUpForm(page);
    const login = await submitSignUpForm(page);
    await page.getByRole('radio', { name: 'Build muscle' }).dblclick();
    await page.getByRole('radio', { name: 'Advanced' }).click();
    await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();

    await phone.relaunch();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('radio', { name: 'Advanced', checked: true }).click();
    await page.getByRole('button', { name: 'Pick my equipment' }).click();
    await page.getByRole('radio', { name: 'Home gym' }).click();
    await page.getByRole('checkbox', { name: 'Band' }).click();
    await page.getByRole('checkbox', { name: 'Kettlebell' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('radio', { name: '4 days' }).click();
    await expect(phone.getTab('Today')).toBeVisible();

    await expect
      .poll(async () => (await createApiClient(addresses.apiUrl).post('/auth/login', login)).body)
      .toMatchObject({
        user: {
          goal: 'hypertrophy',
          level: 'advanced',
          units: 'lb',
          equipment: ['dumbbell', 'bench', 'pull_up_bar', 'kettlebell'],
          trainingDaysPerWeek: 4,
          onboardingCompleted: true,
        },
      });
  });
});

test('sign-up explains each refusal, and an existing user signs in without onboarding', async ({
  page,
  phone,
  user,
}) => {
  await phone.launch();
  await openSignUpForm(page);
  await submitSignUpForm(page, { email: 'sam', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, 'Use at least 8 characters']);
  await submitSignUpForm(page, { password: 'password123' });
  await expect(page.getByRole('alert')).toHaveText(/too easy to guess/);

  await phone.goOffline();
  await submitSignUpForm(page);
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await phone.goOnline();

  await submitSignUpForm(page, { email: user.email });
  await page.getByRole('button', { name: 'Sign in instead' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(/don't match/);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(phone.getTab('Today')).toBeVisible();
});
