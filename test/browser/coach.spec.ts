import { readFile } from 'node:fs/promises';
import { connectCoach, getCoachLink, issueInviteCode, sendConsent } from '../server/coach';
import { saveBenchSession } from '../server/community';
import { putTestEntity } from '../server/put-entity';
import { expectAccessible } from './support/accessibility';
import { openClient, openProfileRow, submitCode } from './support/coach';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a declined consent leaves the link pending and the coach sees nothing', async ({
  page,
  phone,
  createUser,
  createPhone,
}) => {
  const [trainee, coach] = await Promise.all([
    createUser({ displayName: 'Tara Trainee' }),
    createUser({ displayName: 'Elena Marsh' }),
  ]);
  const coachPhone = await createPhone();
  const coachPage = coachPhone.page;
  await Promise.all([phone.open(trainee), coachPhone.open(coach)]);

  await openProfileRow(coachPhone, 'Coach area');
  await getButton(coachPage, 'Start coaching').click();
  await getButton(coachPage, 'New invitation code').click();
  const code = await coachPage.getByText(/^\w{4}-\w{4}$/).innerText();
  const [download] = await Promise.all([
    coachPage.waitForEvent('download'),
    getButton(coachPage, /^Share code/).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(code);

  await openProfileRow(phone, 'Connect to a coach');
  await submitCode(phone, 'not a code');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await submitCode(phone, code.toLowerCase());
  await expect(page.getByText('Elena sees nothing until you connect.')).toBeVisible();
  await expect(page.getByRole('switch', { checked: false })).toHaveAccessibleName('Nutrition');
  await expectAccessible(page);
  await getButton(page, 'Not now').click();

  await coachPage.getByRole('tab', { name: 'Clients' }).click();
  await expect(coachPage.getByText('No clients yet')).toBeVisible();
  expect(await getCoachLink(trainee)).toMatchObject({ state: 'pending_consent', scopes: [] });

  await getButton(page, /^Invitation from Elena Marsh/).click();
  await page.getByRole('switch', { name: 'Injuries' }).click();
  await getButton(page, 'Agree and connect').click();
  await expect(getButton(page, 'Disconnect')).toBeVisible();
  expect((await getCoachLink(trainee)).scopes).toEqual(['view_workouts', 'view_metrics', 'assign_routines']);

  await coachPage.getByRole('tab', { name: 'Invitation codes' }).click();
  await getButton(coachPage, /^Revoke code/).click();
  await getButton(coachPage, 'Revoke').click();
  await expect(coachPage.getByText('No active codes')).toBeVisible();
  await coachPage.getByRole('tab', { name: 'Clients' }).click();
  await expect(getButton(coachPage, /Tara Trainee/)).toBeVisible();
});

test('a disconnect ends the open client view, and the assigned routine remains', async ({
  page,
  phone,
  user: coach,
  createUser,
  createPhone,
}) => {
  const trainee = await createUser({ displayName: 'Tara Trainee' });
  await connectCoach(trainee, coach);
  await putTestEntity(coach, 'routine', { name: 'Bench block' });
  await putTestEntity(trainee, 'injury', { description: 'Torn meniscus' });
  await saveBenchSession(trainee, 62.5, { name: 'Heavy day', notes: 'Felt dizzy' });
  const traineePhone = await createPhone();
  const traineePage = traineePhone.page;
  await Promise.all([phone.open(coach), traineePhone.open(trainee)]);

  await openClient(phone, 'Tara Trainee');
  await page.getByRole('tab', { name: 'Injuries' }).click();
  await expect(page.getByText('Torn meniscus')).toBeVisible();
  await page.getByRole('tab', { name: 'Training' }).click();
  await page.route('**/injuries?*', (route) => route.fulfill({ status: 400 }), { times: 1 });
  await getButton(page, 'Assign a routine').click();
  await expect(page.getByText("Couldn't check for injuries")).toBeVisible();
  await getButton(page, 'Try again').click();
  await getButton(page, /^Bench block/).click();
  await getButton(page, 'Assign to Tara').click();
  await expect(getButton(page, /^Bench block/)).toContainText('Assigned');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Training' }).click();
  await getButton(page, /^Heavy day/).click();
  await expect(page.getByText('Felt dizzy')).toBeVisible();
  const storedValues = await phone.readStoredText();
  expect(storedValues).toContain('Bench block');
  expect(storedValues).not.toMatch(/meniscus|dizzy|Heavy day/);

  await openProfileRow(traineePhone, 'Your coach');
  await expect(traineePage.getByRole('switch', { name: 'Injuries' })).toContainText('Last viewed');
  await expect(traineePage.getByRole('switch', { name: 'Nutrition' })).toContainText('Not viewed yet');
  await getButton(traineePage, 'Disconnect').click();
  await traineePage.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

  await expect(page.getByRole('heading', { name: 'You no longer have access' })).toBeVisible();
  await expect(page.getByText(/Felt dizzy|Heavy day|62\.5/)).toHaveCount(0);
  await getButton(page, 'Back to clients').click();
  await expect(page.getByText('No clients yet')).toBeVisible();

  await traineePhone.relaunch();
  await traineePhone.getTab('Train').click();
  await traineePage.getByRole('tab', { name: 'Routines' }).click();
  await expect(traineePage.getByRole('group', { name: 'Bench block' })).toContainText('From your coach');
});

test('a withdrawn scope leaves the open screen, and the coach can remove the client', async ({
  page,
  phone,
  user: coach,
  createUser,
}) => {
  const trainee = await createUser({ displayName: 'Tara Trainee' });
  await connectCoach(trainee, coach, ['view_injuries']);
  await putTestEntity(trainee, 'injury', { description: 'Torn meniscus' });
  await phone.open(coach);
  await openClient(phone, 'Tara Trainee');
  await expect(page.getByText('Torn meniscus')).toBeVisible();
  await expect(getButton(page, 'Assign a routine')).toHaveCount(0);

  await phone.setAppState('background');
  await sendConsent(trainee, coach, []);
  await phone.setAppState('active');
  await expect(page.getByText("Tara doesn't share injuries")).toBeVisible();
  await expect(page.getByText('Torn meniscus')).toHaveCount(0);

  await getButton(page, 'More options').click();
  await page.getByText('Remove client').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  expect((await getCoachLink(trainee)).state).toBe('revoked');
});

test('a code and a scope change need a connection', async ({ page, phone, user, createUser }) => {
  const code = await issueInviteCode(await createUser());
  await phone.open(user);
  await openProfileRow(phone, 'Connect to a coach');
  await phone.goOffline();
  await expect(page.getByText("You're offline", { exact: true }).filter({ visible: true })).toBeVisible();
  await phone.goOnline();
  await submitCode(phone, code);
  await getButton(page, 'Agree and connect').click();
  await expect(getButton(page, 'Disconnect')).toBeVisible();

  await phone.goOffline();
  await expect(page.getByText('Changing what you share needs a connection.')).toBeVisible();
  await page.getByRole('switch', { name: 'Injuries' }).click();
  await expect(page.getByRole('status')).toHaveText("You're offline");
  await expect(page.getByRole('switch', { name: 'Injuries' })).toBeChecked();

  await phone.goOnline();
  for (const name of ['Injuries', 'Workouts', 'Nutrition']) await page.getByRole('switch', { name }).click();
  await expect
    .poll(async () => (await getCoachLink(user)).scopes)
    .toEqual(['view_metrics', 'view_nutrition', 'assign_routines']);
});
