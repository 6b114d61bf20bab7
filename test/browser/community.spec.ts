import { getDeviceDate } from '@ironweek/core/dates/local-date';

import { buildEntity } from '../fixtures/entities';
import { listIds, publishPost, saveBenchSession } from '../server/community';
import { expectAccessible } from './support/accessibility';
import { chooseGalleryPhoto, getPost, openProfileBySearch } from './support/community';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { WorkoutPage } from './support/workout-page';

test('a profile shows records only once its owner shares them, and never health data', async ({
  page,
  phone,
  user,
  createUser,
  createPhone,
}) => {
  const owner = await createUser({ displayName: 'Petra Private' });
  const injury = buildEntity('injury', { description: 'Torn meniscus' });
  const metric = buildEntity('metric', { date: getDeviceDate(new Date()), weightKg: 73.7 });
  await owner.put(`/injuries/${injury.id}`, injury);
  await owner.put(`/metrics/${metric.date}`, metric);
  await publishPost(owner, { sessionId: await saveBenchSession(owner, 62.5) });
  const ownerPhone = await createPhone();
  await Promise.all([phone.open(user), ownerPhone.open(owner)]);

  await openProfileBySearch(phone, 'Petra Private');
  await expect(getPost(page, 'Petra Private')).toBeVisible();
  await expect(page.getByText(/Personal records|62\.5|73\.7|meniscus/)).toHaveCount(0);

  await ownerPhone.getTab('Community').click();
  await getButton(ownerPhone.page, /^Petra Private/).click();
  await getButton(ownerPhone.page, 'Choose what others see').click();
  await expect(ownerPhone.page.getByRole('switch', { checked: false })).toHaveCount(4);
  await ownerPhone.page.getByRole('switch', { name: 'Personal records' }).click();
  await expect(ownerPhone.page.getByRole('region', { name: 'What others see' })).toContainText('62.5 kg');

  await getButton(page, 'Follow Petra Private').click();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  await expect(page.getByText('62.5 kg')).toBeVisible();
  await expect(page.getByText(/73\.7|meniscus/)).toHaveCount(0);
});

test('blocking removes posts and follows for both users', async ({ page, phone, createUser, createPhone }) => {
  const [blocker, blocked] = await Promise.all([
    createUser({ displayName: 'Ada Blocker' }),
    createUser({ displayName: 'Ben Blocked' }),
  ]);
  await Promise.all([blocker.put(`/follows/${blocked.id}`), blocked.put(`/follows/${blocker.id}`)]);
  await Promise.all([publishPost(blocker), publishPost(blocked)]);
  const blockedPhone = await createPhone();
  await Promise.all([phone.open(blocker), blockedPhone.open(blocked)]);
  await blockedPhone.getTab('Community').click();
  await expect(getPost(blockedPhone.page, 'Ada Blocker')).toBeVisible();

  await phone.getTab('Community').click();
  await getButton(page, 'Options for the post by Ben Blocked').click();
  await getButton(page, 'Block Ben Blocked').click();
  await getButton(page, 'Block').click();
  await expect(page.getByRole('article')).toHaveText([/Ada Blocker/]);

  await getButton(blockedPhone.page, /^Ada Blocker/).click();
  await expect(blockedPhone.page.getByText("This profile isn't available")).toBeVisible();
  await getButton(blockedPhone.page, 'Go back').click();
  await blockedPhone.getTab('Community').click();
  await expect(blockedPhone.page.getByRole('article')).toHaveText([/Ben Blocked/]);

  await getButton(page, /^Ada Blocker/).click();
  await expect(getButton(page, /^0 Follow(ers|ing)$/)).toHaveCount(2);
  await getButton(page, 'Choose what others see').click();
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Ben Blocked').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test('a draft survives a failed upload and a relaunch, and posts once when edited after a lost response', async ({
  page,
  phone,
  user,
}) => {
  await saveBenchSession(user, 80, { name: 'Push' });
  await phone.open(user);
  await phone.getTab('Community').click();
  await getButton(page, 'New post').click();
  await page.getByRole('textbox', { name: 'Your post' }).fill('New platform');
  await getButton(page, 'Add workout').click();
  await getButton(page, /^Push · /).click();
  await getButton(page, 'Show workouts').click();
  await getButton(page, 'Add photo').click();
  await chooseGalleryPhoto(page);
  await expect(getButton(page, 'Remove photo')).toBeVisible();

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Post').click();
  await expect(page.getByText("Couldn't post. Your draft is saved.")).toBeVisible();
  expect(await listIds(user, '/feed')).toEqual([]);

  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), getButton(page, 'Try again').click()]);
  await phone.relaunch();
  await phone.getTab('Community').click();
  await getButton(page, 'New post').click();
  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue('New platform');
  await page.getByRole('textbox', { name: 'Your post' }).fill('New rack ');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article')).toHaveText([/New rack.*Push · 1 h · 2 sets · 800 kg/]);
  await expect(page.getByRole('img', { name: /^Photo by/ })).toHaveJSProperty('naturalWidth', 40);
  expect(await listIds(user, '/feed')).toHaveLength(1);
});

test("a reaction and a comment reach the author's inbox, and the push opens the post", async ({
  page,
  phone,
  createUser,
  createPhone,
}) => {
  const [author, follower] = await Promise.all([createUser(), createUser({ displayName: 'Finn Fan' })]);
  await author.put('/me/notification-settings', { follow: false });
  await Promise.all([publishPost(author), follower.put(`/follows/${author.id}`)]);
  const authorPhone = await createPhone();
  const authorPage = authorPhone.page;
  await Promise.all([
    phone.open(follower),
    authorPhone.open(author),
    authorPage.waitForResponse('**/me/device-token', { timeout: 0 }),
  ]);

  await phone.getTab('Community').click();
  await page.getByRole('checkbox', { name: 'Strong, 0' }).click();
  await expect(page.getByRole('checkbox', { name: 'Strong, 1' })).toBeChecked();
  await expect(authorPhone.getTab('Community')).toHaveAccessibleName('Community, 1 unread');

  await authorPhone.setAppState('background');
  await getButton(page, 'Comment').click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Great depth');
  await getButton(page, 'Send comment').click();
  await authorPage.getByText('Commented on your post').click();
  await authorPhone.setAppState('active');
  await expect(getButton(authorPage, 'Options for the comment by Finn Fan')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('');
  await expectAccessible(page);

  await getButton(authorPage, 'Back').click();
  await authorPhone.getTab('Community').click();
  await getButton(authorPage, 'Notifications, 1 unread').click();
  await expect(getButton(authorPage, /^Finn Fan reacted to your post.*New$/)).toBeVisible();
  await getButton(authorPage, 'Back').click();
  await expect(getButton(authorPage, 'Notifications')).toBeVisible();
});

test('a new avatar reaches the feed, which loads older posts on scrolling', async ({ page, phone, createUser }) => {
  const user = await createUser({ displayName: 'Pat Prolific' });
  for (let index = 0; index < 22; index++) await publishPost(user, { text: `Day ${index}.` });
  await phone.open(user);
  await phone.getTab('Community').click();
  await getButton(page, /^Pat Prolific/)
    .first()
    .click();
  await getButton(page, 'Change profile photo').click();
  await chooseGalleryPhoto(page);
  await expect(getButton(page, 'Change profile photo').locator('img')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('article').first().locator('img')).toHaveJSProperty('naturalWidth', 40);

  await page.getByRole('article').first().hover();
  await expect.poll(() => page.mouse.wheel(0, 3000).then(() => getButton(page, 'Day 0.').isVisible())).toBe(true);
});

test('the celebration posts a record once the user agrees to show it', async ({ page, phone, user }) => {
  const workout = new WorkoutPage(page);
  await saveBenchSession(user, 60);
  await phone.open(user);
  await workout.startWithExercise('Bench press');
  await workout.getCell('Set 1 weight').click();
  await workout.typeOnPad('65');
  await workout.tickSets(1, 2);
  await workout.pressButtons('Finish', 'Post to Community');

  await expect(getButton(page, 'Post')).toBeDisabled();
  await workout.pressButtons('Show workouts', 'Show records', 'Post', 'Done');
  await phone.getTab('Community').click();
  await expect(page.getByRole('article')).toHaveText([/Bench press record65 kgHeaviest weight · \+5\skg/]);
});
