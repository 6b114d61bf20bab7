import { drawBarbellPhoto } from '@ironweek/dev/demo-data/barbell-photo';

import { chooseGalleryPhoto, getPost } from '../browser/support/community';
import { getButton } from '../browser/support/controls';
import { defineScreens } from './support/define-screens';

defineScreens('community', [
  {
    name: 'reactions',
    async steps({ page, phone, capture }) {
      await phone.getTab('Community').click();
      await getPost(page, 'Priya Nair').waitFor();
      await capture('feed');
      await getButton(page, 'Options for the post by Priya Nair').click();
      await capture('post-menu');
      await getButton(page, 'Report post').click();
      await page.getByRole('radio', { name: 'Spam' }).click();
      await capture('report');
      await getButton(page, 'Close').click();
      await getPost(page, 'Tomasz Zieliński').scrollIntoViewIfNeeded();
      await capture('feed-photo');
      await getButton(page, '4 comments').click();
      await page.getByText('Told you it was there!').waitFor();
      await capture('post');
      await page.getByText('Huge.').scrollIntoViewIfNeeded();
      await capture('comments');
      await getButton(page, 'See who reacted').click();
      await getButton(page, /^Following /)
        .first()
        .waitFor();
    },
  },
  {
    name: 'followers',
    async steps({ page, phone, capture }) {
      await phone.getTab('Community').click();
      await getButton(page, 'Find people').click();
      await getButton(page, /^Amara Okafor/).waitFor();
      await capture('find-people');
      await getButton(page, /^Amara Okafor/).click();
      await page.getByRole('heading', { name: 'Personal records' }).waitFor();
      await capture('profile');
      await getButton(page, 'Options for Amara Okafor').click();
      await getButton(page, 'Block Amara Okafor').click();
      await capture('block');
      await getButton(page, 'Cancel').click();
      await getButton(page, /Followers$/).click();
      await getButton(page, /^Following /)
        .first()
        .waitFor();
    },
  },
  {
    name: 'composer-photo',
    async steps({ page, phone, capture }) {
      await phone.getTab('Community').click();
      await getButton(page, 'New post').click();
      await page.getByRole('textbox', { name: 'Your post' }).fill('Everything moved fast today.');
      await getButton(page, 'Add workout').click();
      await capture('workout-choice');
      await getButton(page.getByRole('dialog'), / · /).first().click();
      await capture('composer');
      await getButton(page, 'Add photo').click();
      await chooseGalleryPhoto(page, await drawBarbellPhoto());
      await getButton(page, 'Remove photo').waitFor();
    },
  },
  {
    name: 'blocked-people',
    async steps({ page, phone, capture }) {
      await phone.getTab('Community').click();
      await getButton(page, /^Notifications/).click();
      await page.getByText('started following you').waitFor();
      await capture('inbox');
      await getButton(page, 'Notification settings').click();
      await page.getByRole('switch', { name: 'Reactions' }).waitFor();
      await capture('notification-settings');
      await getButton(page, 'Close').click();
      await getButton(page, /^Priya Nair commented/).click();
      await getButton(page, /^Alex Rivera/).click();
      await getButton(page, 'Choose what others see').click();
      await page.getByRole('region').getByRole('heading', { name: 'Alex Rivera' }).waitFor();
      await capture('privacy');
      await getButton(page, 'Blocked people').click();
      await page.getByText("You haven't blocked anyone").waitFor();
    },
  },
  {
    name: 'empty-feed',
    login: 'new',
    async steps({ page, phone, capture }) {
      await phone.goOffline();
      await phone.getTab('Community').click();
      await page.getByRole('heading', { name: "You're offline" }).waitFor();
      await capture('offline');
      await phone.goOnline();
      await getButton(page, 'Find lifters to follow').waitFor();
    },
  },
]);
