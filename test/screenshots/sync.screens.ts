import { type ChangePage, createChange } from '@ironweek/core/sync/changes';

import { relaunchWithQueue } from '../browser/support/sync-queue';
import { buildEntity } from '../fixtures/entities';
import { defineScreens } from './support/define-screens';

defineScreens('sync', [
  {
    name: 'failed',
    login: 'none',
    async steps({ page, phone, createUser, capture }) {
      const [user, otherUser] = await Promise.all([createUser(), createUser()]);
      const routine = buildEntity('routine', { name: 'Heavy push day with extra shoulders and a triceps finisher' });
      await otherUser.put(`/routines/${routine.id}`, routine);
      await phone.open(user);
      await phone.goOffline();
      await relaunchWithQueue(phone, user.id, [
        createChange('routine', routine),
        createChange('session', buildEntity('session', { name: 'Upper body', routineId: routine.id })),
        createChange('meal', buildEntity('meal')),
        createChange('water', buildEntity('water')),
        createChange('hydrationSettings', buildEntity('hydrationSettings')),
      ]);
      const strip = page.getByRole('button', { name: /5 changes/ });
      await strip.waitFor();
      await capture('offline-strip');
      await strip.click();
      await capture('pending');
      await phone.goOnline();
      await page.getByText('Hydration settings').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'corrupt',
    login: 'none',
    async steps({ page, phone, createUser, capture }) {
      const user = await createUser();
      await phone.open(user);
      const changes = [
        createChange('session', buildEntity('session', { name: 'Upper body' })),
        createChange('meal', buildEntity('meal')),
      ];
      for (const mutation of changes) {
        const key = `ironweek/v1/accounts/${user.id}/queue/${mutation.type}/${mutation.key}`;
        const text = JSON.stringify({ sequence: 0, mutation }).slice(0, -90);
        await page.evaluate((item) => window.previewDevice.storage.setItem(item.key, item.text), { key, text });
      }
      await phone.relaunch();
      const strip = page.getByRole('button', { name: /was damaged/ });
      await strip.waitFor();
      await capture('corrupt-strip');
      await strip.click();
    },
  },
  {
    name: 'first-sync-paused',
    login: 'none',
    async steps({ page, phone, createUser, capture }) {
      const user = await createUser();
      await user.put('/metrics/2025-01-01', buildEntity('metric'));
      // The first page stands for 840 of 1,320 entries, and the second is held until the picture is taken.
      await page.route(/\/sync\/changes\?limit=/, async (route) => {
        const response = await route.fetch();
        const body = (await response.json()) as ChangePage;
        const items = Array.from({ length: 840 }, () => body.items[0]);
        await route.fulfill({ response, json: { ...body, items, nextCursor: body.syncCursor, remainingCount: 480 } });
      });
      const firstCapture = page
        .getByText('840 of 1,320')
        .waitFor()
        .then(() => capture('first-sync'));
      await page.route(/\/sync\/changes\?cursor=/, (route) => firstCapture.then(() => route.abort()));
      await phone.signIn(user);
      await page.getByText('Download paused').waitFor();
    },
  },
]);
