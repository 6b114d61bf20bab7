import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import { createChange } from '@ironweek/core/sync/changes';

import { buildEntity } from '../fixtures/entities';
import { listAllItems } from '../server/list-all-items';
import { seedHistory } from '../server/seed-history';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { relaunchWithQueue } from './support/sync-queue';

test('keeps a workout across an offline launch, and sends it on reconnection', async ({ page, phone, user }) => {
  const session = buildEntity('session', { name: 'Upper body' });
  await phone.open(user);
  await phone.goOffline();
  await expect(page.getByRole('button', { name: 'Offline · you can keep logging' })).toBeVisible();

  await relaunchWithQueue(phone, user.id, [createChange('session', session)]);
  await page.getByRole('button', { name: /1 change/ }).click();
  await expect(page.getByText('Upper body')).toBeVisible();

  await phone.goOnline();
  await expect(page.getByText('All synced')).toBeVisible();
  expect(await listAllItems(user, '/sessions')).toMatchObject([session]);
});

test('shows why a change failed, and sends its dependent once it is discarded', async ({
  page,
  phone,
  user,
  createUser,
}) => {
  const routine = buildEntity('routine');
  await (await createUser()).put(`/routines/${routine.id}`, routine);
  await phone.open(user);
  await relaunchWithQueue(phone, user.id, [
    createChange('routine', routine),
    createChange('session', buildEntity('session', { routineId: routine.id })),
  ]);

  await page.getByRole('button', { name: "1 change didn't sync" }).click();
  await expect(page.getByText('This clashes with something already saved')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Retry: Push' }).click();
  await expect(page.getByText("That still didn't sync.")).toBeVisible();
  await page.getByRole('button', { name: 'Discard: Push' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('All synced')).toBeVisible();
  expect(await listAllItems(user, '/sessions')).toHaveLength(1);
});

test('downloads the history on a new phone, and lets the user continue when it pauses', async ({
  page,
  phone,
  user,
  database,
}) => {
  await seedHistory(database, user.id, 120);
  await phone.launch();
  await page.route(/\/sync\/changes\?cursor=/, (route) => route.abort());
  await phone.signIn(user);
  await expect(page.getByRole('heading', { name: 'Download paused' })).toBeVisible();
  await expect(page.getByText(/^100 of 1\d\d entries$/)).toBeVisible();

  await page.getByRole('button', { name: 'Continue without waiting' }).click();
  await expect(phone.getTab('Today')).toBeVisible();
});

test("records the app-open date at launch and at midnight, and sends the phone's time zone", async ({
  page,
  phone,
  createUser,
}) => {
  const user = await createUser({ timeZone: 'Asia/Kolkata' });
  const listOpenDates = async () => (await listAllItems<{ date: string }>(user, '/app-opens')).map(({ date }) => date);
  const today = getDeviceDate(new Date());
  await phone.setClock(`${today}T23:50`);
  await phone.open(user);
  await expect.poll(listOpenDates).toEqual([today]);
  await expect.poll(async () => (await user.get('/me')).body).toMatchObject({ timeZone: process.env.TZ });

  await page.clock.fastForward('11:00');
  await expect.poll(listOpenDates).toEqual([addDays(today, 1), today]);
});

test('shows an error for as long as a workout in progress cannot be stored', async ({ page, phone, user }) => {
  await phone.open(user);
  const restoreStorage = await page.evaluateHandle(() => {
    const { storage } = window.previewDevice;
    const { setItem } = storage;
    storage.setItem = (key, text) =>
      key.includes('/stores/') ? Promise.reject(new Error('disk is full')) : setItem(key, text);
    return () => void Object.assign(storage, { setItem });
  });
  await page.getByRole('button', { name: 'Start a workout' }).click();
  await page.getByRole('button', { name: 'Start empty workout' }).click();
  const banner = page.getByRole('alert').filter({ hasText: "this workout isn't saved yet" });
  await expect(banner).toBeVisible();

  await restoreStorage.evaluate((restore) => restore());
  await page.getByRole('button', { name: 'Add exercises' }).click();
  await page.getByRole('checkbox', { name: /^Bench press/ }).click();
  await page.getByRole('button', { name: 'Add 1 exercise' }).click();
  await expect(banner).toBeHidden();
});
