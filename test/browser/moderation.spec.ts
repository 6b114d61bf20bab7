import { publishPost, sendReport } from '../server/community';
import { getPost, openModerationQueue } from './support/community';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('the third report hides a post, and a dismissal restores it', async ({
  page,
  phone,
  user,
  createUser,
  createPhone,
}) => {
  const [author, moderator] = await Promise.all([
    createUser({ displayName: 'Rae Reported' }),
    createUser({ role: 'staff' }),
  ]);
  const post = await publishPost(author);
  await user.put(`/follows/${author.id}`);
  for (const reporter of await Promise.all([createUser(), createUser()])) await sendReport(reporter, 'post', post.id);
  const staffPhone = await createPhone();
  await Promise.all([phone.open(user), staffPhone.open(moderator)]);

  await phone.getTab('Community').click();
  await getButton(page, 'Options for the post by Rae Reported').click();
  await getButton(page, 'Report post').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();
  await expect(getButton(page, 'Find lifters to follow')).toBeVisible();

  await openModerationQueue(staffPhone);
  const reportedPost = getPost(staffPhone.page, 'Rae Reported');
  await expect(reportedPost).toContainText(/Leg day.*3 reports.*Auto-hidden/);
  await getButton(reportedPost, 'Dismiss').click();
  await getButton(staffPhone.page.getByRole('dialog'), 'Dismiss').click();
  await expect(staffPhone.page.getByText('Reports dismissed')).toBeVisible();

  await phone.getTab('Community').click();
  await expect(getPost(page, 'Rae Reported')).toBeVisible();
});

test('a suspended user is told why and cannot post until reinstated', async ({
  page,
  phone,
  user,
  createUser,
  createPhone,
}) => {
  const reportedUser = await createUser({ displayName: 'Sid Spammer' });
  await sendReport(user, 'post', (await publishPost(reportedUser)).id);
  await phone.open(await createUser({ role: 'staff' }));
  await phone.getTab('Profile').click();
  await getButton(page, /^Moderation queue \d+ to review$/).click();
  await getButton(getPost(page, 'Sid Spammer'), 'Suspend').click();
  await expect(page.getByRole('radio', { name: 'Spam' })).toBeChecked();
  await page.getByRole('textbox', { name: /^Message to them/ }).fill('No adverts, please.');
  await getButton(page.getByRole('dialog'), 'Suspend').click();
  await page.getByRole('tab', { name: 'Suspended' }).click();

  const reportedUserPhone = await createPhone();
  await reportedUserPhone.open(reportedUser);
  await reportedUserPhone.getTab('Community').click();
  await expect(reportedUserPhone.page.getByText('Reason: spam. “No adverts, please.”')).toBeVisible();
  await expect(getButton(reportedUserPhone.page, 'New post')).toBeDisabled();

  await getButton(page, 'Reinstate').click();
  await getButton(page.getByRole('dialog'), 'Reinstate').click();
  await expect(page.getByText('No one is suspended')).toBeVisible();
  await reportedUserPhone.setAppState('background');
  await reportedUserPhone.setAppState('active');
  await expect(getButton(reportedUserPhone.page, 'New post')).toBeEnabled();
});
