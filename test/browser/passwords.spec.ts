import { openSettings } from './support/account';
import { getButton, getField, pressButtons } from './support/controls';
import { type BrowserTestUser, expect, test } from './support/fixtures';

const NEW_PASSWORD = 'chalk-and-iron-2';

async function waitForMailedCode(user: BrowserTestUser): Promise<string> {
  const listMessages = async () => (await user.get<{ text: string }[]>(`/development/mail/${user.email}`)).body;
  await expect.poll(listMessages, { intervals: [200] }).toHaveLength(1);
  return /\d{8}/.exec((await listMessages())[0]!.text)![0];
}

async function expectPasswordReplaced(user: BrowserTestUser): Promise<void> {
  await expect(user.get('/me')).rejects.toThrow('401');
  expect((await user.post('/auth/login', { email: user.email, password: NEW_PASSWORD })).status).toBe(200);
}

test('a mailed code resets the password and signs in', async ({ page, phone, user }) => {
  await phone.launch();
  await pressButtons(page, 'I already have an account');
  await getField(page, 'Email').fill(user.email);
  await pressButtons(page, 'Forgot password?', 'Send code');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  const code = await waitForMailedCode(user);

  await getField(page, 'Reset code').fill((code.startsWith('0') ? '1' : '0') + code.slice(1));
  await pressButtons(page, 'Reset password');
  await expect(page.getByText('That code is wrong, used or expired.')).toBeVisible();
  await getField(page, 'Reset code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await pressButtons(page, 'Reset password');

  await expect(phone.getTab('Today')).toBeVisible();
  await expectPasswordReplaced(user);
});

test('without mail, no reset is offered and an issued code still works', async ({ page, phone, user }) => {
  await user.post('/auth/password-reset/codes', { email: user.email });
  await page.route('**/auth/password-reset', (route) =>
    route.request().method() === 'GET' ? route.fulfill({ json: { available: false } }) : route.fallback(),
  );
  await phone.launch();
  await pressButtons(page, 'I already have an account');
  await expect(getButton(page, 'I have a reset code')).toBeVisible();
  await expect(getButton(page, 'Forgot password?')).toBeHidden();

  await pressButtons(page, 'I have a reset code');
  await getField(page, 'Reset code').fill(await waitForMailedCode(user));
  await getField(page, 'Email').fill(user.email);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButtons(page, 'Reset password');

  await expect(phone.getTab('Today')).toBeVisible();
});

test('signing out other devices and changing the password keep this phone signed in', async ({ page, phone, user }) => {
  await phone.open(user);
  await openSettings(phone);
  await pressButtons(page, 'Sign out other devices', 'Sign them out');
  await expect(page.getByText('Other devices signed out')).toBeVisible();
  await expect(user.get('/me')).rejects.toThrow('401');

  await pressButtons(page, 'Change password');
  await getField(page, 'Current password').fill('incorrect');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButtons(page, 'Change password');
  await expect(page.getByText("That password isn't right.")).toBeVisible();
  await getField(page, 'Current password').fill(user.password);
  await pressButtons(page, 'Change password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expectPasswordReplaced(user);
});
