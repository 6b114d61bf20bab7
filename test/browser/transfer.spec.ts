import { readFile } from 'node:fs/promises';
import { AMBIGUOUS_DATE_EXPORT, STRONG_EXPORT } from '../fixtures/workout-exports';
import { listSessions, postImport } from '../server/imports';
import { expectAccessible } from './support/accessibility';
import { openSettings } from './support/account';
import { getButton, pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseImportFile, chooseOption, openImport } from './support/transfer';

test('imports a file from the empty history, adds nothing twice, and undoes it', async ({ page, phone, user }) => {
  await phone.open(user);
  await phone.getTab('Train').click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButtons(page, 'Import from another app');
  await chooseImportFile(page, STRONG_EXPORT);

  await expect(page.getByText('Mar 18, 2024 – Apr 2, 2024')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await pressButtons(page, "1 row can't be imported");
  await expect(page.getByText('Line 9 · “lots”')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Close').click();
  await chooseOption(page, 'Kilograms');
  await pressButtons(page, 'Continue', /^Tyre Flip/, 'Search all exercises');
  await getButton(page.getByRole('dialog', { name: 'Choose exercise' }), /^Deadlift/).click();
  await expect(getButton(page, /^Tyre Flip/)).toContainText('Deadlift');
  await pressButtons(page, 'Continue');
  await expect(page.getByRole('switch', { name: /^825 kg/ })).not.toBeChecked();
  await expectAccessible(page);
  await pressButtons(page, 'Import 3 workouts');

  await expect(page.getByText('3 workouts imported')).toBeVisible();
  const sets = (await listSessions(user)).flatMap((session) => session.sets);
  expect(sets.filter(({ done }) => !done)).toMatchObject([{ weightKg: 825 }]);
  expect(sets.at(-1)).toMatchObject({ exerciseId: 'barbell-deadlift', weightKg: 90 });
  await pressButtons(page, 'View history');
  await expect(getButton(page, /Push/)).toHaveCount(2);

  await pressButtons(page, 'Back');
  await chooseImportFile(page, STRONG_EXPORT);
  await expect(page.getByText('3 workouts are already in Ironweek')).toBeVisible();
  await pressButtons(page, 'Back', 'Undo import of 3 workouts from Strong', 'Remove workouts');
  await expect(page.getByText('Import undone')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Import from another app')).toBeVisible();
});

test('explains an unusable file, and asks for the order of day and month', async ({ page, phone, user }) => {
  await phone.open(user);
  await openImport(phone);
  await chooseImportFile(page, 'Food,Calories\nRice,130');
  await expect(page.getByText(/needs the date, exercise, weight and reps columns/)).toBeVisible();
  await chooseImportFile(page, AMBIGUOUS_DATE_EXPORT);
  await chooseOption(page, '3 April');
  await expect(page.getByText('Apr 3, 2024')).toBeVisible();
  await pressButtons(page, 'Continue', 'Import 1 workout', 'Undo import', 'Remove workouts');
  await expect(getButton(page, 'Choose file')).toBeVisible();
  expect(await listSessions(user)).toEqual([]);
});

test('counts the saved workouts before the server has answered', async ({ page, phone, user }) => {
  await phone.open(user);
  await openImport(phone);
  await chooseImportFile(page, AMBIGUOUS_DATE_EXPORT);
  await chooseOption(page, '3 April');
  await pressButtons(page, 'Continue');
  // Unlike `page.route`, this holds the response and lets the upload report its progress.
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') void session.send('Fetch.continueRequest', { requestId });
  });
  await session.send('Fetch.enable', { patterns: [{ urlPattern: '*/imports*', requestStage: 'Response' }] });
  await pressButtons(page, 'Import 1 workout');
  await expect(page.getByText('1 of 1 workout')).toBeVisible();
});

test('exports workouts as CSV and everything as JSON', async ({ page, phone, user }) => {
  async function exportFile(buttonName: string): Promise<string> {
    const download = page.waitForEvent('download');
    await pressButtons(page, buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  await postImport(user, STRONG_EXPORT);
  await phone.open(user);
  await openSettings(phone);
  await pressButtons(page, /^Export data/);
  expect(await exportFile('Export CSV')).toMatch(/^\ufeffDate,.*2024-03-18,Push,1,Bench press,2,working,80,5,/s);
  expect(JSON.parse(await exportFile('Export JSON'))).toMatchObject({
    user: { email: user.email },
    entities: { session: [{ name: 'Legs' }, { name: 'Push' }, { name: 'Push' }] },
  });
  await phone.goOffline();
  await expect(getButton(page, 'Export CSV')).toBeDisabled();
});
