import { openModerationQueue } from '../browser/support/community';
import { getButton } from '../browser/support/controls';
import { defineScreens } from './support/define-screens';

defineScreens('moderation', [
  {
    name: 'history',
    login: 'moderator',
    async steps({ page, phone, capture }) {
      await openModerationQueue(phone);
      await page.getByText('Auto-hidden').waitFor();
      await capture('queue');
      await getButton(page, 'Suspend').first().click();
      await capture('suspend');
      await getButton(page, 'Close').click();
      await page.getByRole('tab', { name: 'History' }).click();
      await page.getByText('Reports dismissed').waitFor();
    },
  },
]);
