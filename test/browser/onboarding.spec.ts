import { randomUUID } from 'node:crypto';

import { createApiClient } from '@ironweek/dev/server/api-client';

import { TEST_PASSWORD } from '../server/test-user';
import { expect, test } from './support/fixtures';
import { openSignUpForm, submitSignUpForm } from './support/onboarding';

test.describe('in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('a new user logs a first set in kilograms within 13 taps, typing excluded', async ({ page, phone }) => {
    let tapCount = 0;
    async function tapControl(role: 'button' | 'radio' | 'checkbox' | 'textbox', name: string) {
      await page.getByRole(role, { name }).first().click();
      tapCount += 1;
    }

    await phone.launch();
    await tapControl('button', 'Get started');
    await expect(page.getByText("doesn't replace professional medical advice")).toBeVisible();
    await tapControl('button', 'I understand');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.insertText('Sam Carter');
    await tapControl('textbox', 'Email');
    await page.keyboard.insertText(`${randomUUID()}@example.com`);
    await tapControl('textbox', 'Password');
    await page.keyboard.insertText(TEST_PASSWORD);
    await tapControl('button', 'Create account');
    await tapControl('radio', 'Get stronger');
    await tapControl('radio', 'Intermediate');
    await expect(page.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
    await tapControl('radio', 'Full gym');
    await tapControl('radio', '3 days');
    await tapControl('button', 'Use this plan');
    await tapControl('button', 'Start workout');
    await tapControl('button', 'Set 1 weight');
    const numberPad = page.getByRole('group', { name: 'Number pad' });
    for (const digit of '60') await numberPad.getByRole('button', { name: digit, exact: true }).click();
    await tapControl('checkbox', 'Set 1 done');

    await expect(page.getByRole('checkbox', { name: 'Set 1 done' }).first()).toBeChecked();
    await expect(page.getByRole('button', { name: 'Set 1 weight' }).first()).toHaveAccessibleName(/60/);
    expect(tapCount).toBeLessThanOrEqual(13);
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('an interrupted onboarding resumes and saves every answer', async ({ page, phone, addresses }) => {
    await phone.launch();
    await openSignUpForm(page);
    const login = await submitSignUpForm(page);
    await page.getByRole('radio', { name: 'Build muscle' }).click();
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
    await page.getByRole('button', { name: "I'll plan it myself" }).click();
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

test('an expired login returns to the sign-in form with the email filled in', async ({
  page,
  phone,
  user,
  database,
}) => {
  await phone.open(user);
  await database.$client.query('DELETE FROM logins WHERE user_id = $1', [user.id]);
  await phone.relaunch();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(user.email);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
