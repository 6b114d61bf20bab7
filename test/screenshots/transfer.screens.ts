import { openSettings } from '../browser/support/account';
import { getButton, pressButtons } from '../browser/support/controls';
import { chooseImportFile, chooseOption, openImport } from '../browser/support/transfer';
import { AMBIGUOUS_DATE_EXPORT, STRONG_EXPORT } from '../fixtures/workout-exports';
import { defineScreens } from './support/define-screens';

defineScreens('transfer', [
  {
    name: 'import',
    login: 'new',
    async steps({ page, phone, capture }) {
      await openImport(phone);
      await chooseImportFile(page, STRONG_EXPORT);
      await getButton(page, 'Continue').waitFor();
      await capture('preview');
      await pressButtons(page, /can't be imported/);
      await capture('skipped-rows');
      await getButton(page.getByRole('dialog'), 'Close').click();
      await chooseOption(page, 'Kilograms');
      await pressButtons(page, 'Continue');
      await capture('matches');
      await pressButtons(page, /^Garage Lateral Raise/);
      await capture('match-options');
      await chooseOption(page, 'Keep as my own exercise');
      await pressButtons(page, 'Continue');
      await capture('flagged-values');

      const heldRequest = new Promise<() => Promise<void>>((resolve) => {
        void page.route('**/imports?*', (route) => resolve(() => route.fallback()), { times: 1 });
      });
      await pressButtons(page, 'Import 3 workouts');
      const releaseRequest = await heldRequest;
      await capture('progress');
      await releaseRequest();
      await getButton(page, 'View history').waitFor();
      await capture('result');
      await pressButtons(page, 'Back');
      await getButton(page, /^Undo import of/).waitFor();
    },
  },
  {
    name: 'date-order',
    async steps({ page, phone, capture }) {
      await openImport(phone);
      await chooseImportFile(page, 'Food,Calories');
      await getButton(page, 'Choose another file').waitFor();
      await capture('file-error');
      await chooseImportFile(page, AMBIGUOUS_DATE_EXPORT);
      await page.getByRole('radio', { name: '3 April' }).waitFor();
    },
  },
  {
    name: 'export',
    async steps({ page, phone }) {
      await openSettings(phone);
      await pressButtons(page, /^Export data/);
    },
  },
]);
