import { chooseGalleryPhoto } from '../browser/support/community';
import { submitSignUpForm } from '../browser/support/onboarding';
import { takePlatePhoto } from '../browser/support/plate-photos';
import { chooseImportFile } from '../browser/support/transfer';
import { planDailyRoutine } from '../browser/support/workout-page';
import { STRONG_EXPORT } from '../fixtures/workout-exports';
import { enterNewCode } from '../server/coach';
import { TEST_PASSWORD } from '../server/test-user';
import { defineScreens } from './support/define-screens';
import { goOffline, goOnline, runSteps, scrollToText, type StepContext, waitForText } from './support/run-steps';
import { holdRequests, holdStorageCalls, respondWithServerError } from './support/simulated-faults';

const SERVER_ERROR_TEXT = "isn't responding";
const STORAGE_ERROR_TEXT = "Couldn't save: your phone's storage is full";

function failWrites({ page }: StepContext) {
  return page.route('**', (route) =>
    route.request().method() === 'GET' ? route.fallback() : respondWithServerError(route),
  );
}

const restoreWrites = ({ page }: StepContext) => page.unroute('**');
const captureServerError = (name: string) => ({ capture: name, awaitedText: SERVER_ERROR_TEXT });
const captureStorageError = (name: string) => ({ capture: name, awaitedText: STORAGE_ERROR_TEXT });

defineScreens('failure', [
  {
    name: 'sign-up',
    login: 'none',
    steps: [
      ['I already have an account', 'Sign in', { capture: 'sign-in-invalid' }],
      [{ fill: { Email: 'sam@example.com', Password: TEST_PASSWORD } }, 'Sign in'],
      [{ capture: 'sign-in', awaitedText: "don't match" }],
      ['Forgot password?', failWrites, 'Send code', captureServerError('forgot-password'), 'Back', 'Back'],
      ['Get started', 'I understand', 'Create account', { capture: 'sign-up-invalid' }],
      [restoreWrites, goOffline, ({ page }) => submitSignUpForm(page), waitForText("You're offline")],
    ],
  },
  {
    name: 'import',
    login: 'new',
    steps: [
      ['Profile', 'Settings', failWrites, 'Change password'],
      [{ fill: { 'Current password': TEST_PASSWORD, 'New password': 'chalk-and-plates' } }],
      ['Change password', captureServerError('change-password'), 'Back'],
      ['Delete account', { fill: { 'Type DELETE to confirm': 'DELETE' } }, 'Delete my account'],
      [captureServerError('deletion'), 'Back', restoreWrites, goOffline],
      ['Premium', { capture: 'premium-offline' }, 'Close'],
      [/^Export data/, { capture: 'export-offline' }, 'Back'],
      [/^Import workouts/, { capture: 'import-offline' }, goOnline],
      [({ page }) => chooseImportFile(page, STRONG_EXPORT), 'Kilograms', 'Continue', 'Continue'],
      [failWrites, 'Import 3 workouts', waitForText(SERVER_ERROR_TEXT)],
    ],
  },
  {
    name: 'connection-offline',
    steps: [
      [failWrites, ({ page }) => page.route('**/media/*', respondWithServerError), /^Community/],
      ['Options for the post by Priya Nair', 'Report post', /^Spam/, 'Send report', captureServerError('report')],
      ['Close', 'New post', { fill: { 'Your post': 'Everything moved fast today.' } }, 'Add photo'],
      [({ page }) => chooseGalleryPhoto(page), ({ page }) => page.getByLabel('Remove photo').waitFor(), 'Post'],
      [{ capture: 'post', awaitedText: "Couldn't post" }, 'Close'],
      ['4 comments', { fill: { 'Add a comment': 'Well earned!' } }, 'Send comment', captureServerError('comment')],
      ['Back', { capture: 'discard-changes' }, 'Discard'],
      [({ page }) => page.route('**/feed*', respondWithServerError), /^Community/],
      [{ capture: 'feed-refresh', awaitedText: "Couldn't refresh" }, goOffline, { capture: 'feed-offline' }],
      [scrollToText('Tomasz Zieliński'), { capture: 'feed-photo', awaitedText: "The photo didn't load" }],
      [goOnline, /^Profile/, /^Your coach/, waitForText('Disconnect'), goOffline],
    ],
  },
  {
    name: 'consent',
    login: 'none',
    async steps(context) {
      const [user, coach] = await Promise.all([context.createUser(), context.createUser()]);
      await enterNewCode(user, coach);
      await context.phone.signIn(user);
      await runSteps(context, [
        ['Nutrition', 'Scan plate', goOffline, { capture: 'scan-offline' }, goOnline],
        [({ page }) => holdRequests(page, /^\/scan$/), ({ page }) => takePlatePhoto(page)],
        [{ capture: 'scan-pending', awaitedText: 'Estimating' }, 'Back', failWrites],
        ['Profile', /^Connect to a coach/, goOffline, { capture: 'coach-code-offline' }, goOnline],
        [{ fill: { 'Invitation code': 'K7QM-4XPD' } }, 'Continue', captureServerError('coach-code'), 'Back'],
        [/^Invitation from/, 'Agree and connect', waitForText(SERVER_ERROR_TEXT)],
      ]);
    },
  },
  {
    name: 'assignment',
    login: 'coach',
    steps: [
      [failWrites, ({ page }) => page.route('**/injuries*', respondWithServerError)],
      [/^Profile/, /^Coach area/, /^Alex Rivera/, 'Assign a routine'],
      [{ capture: 'injury-check', awaitedText: "Couldn't check for injuries" }],
      [/^Bench peak/, 'Assign to Alex', waitForText(SERVER_ERROR_TEXT)],
    ],
  },
  {
    name: 'storage-finish',
    login: 'none',
    async steps(context) {
      const user = await context.createUser();
      await planDailyRoutine(user, [{ targetWeightKg: 60 }]);
      await context.phone.signIn(user);
      await runSteps(context, [
        [/^How are you today/, async ({ page }) => (await holdStorageCalls(page, 'setItem')).rejectCalls()],
        [/Good$/, 'Save metrics', captureStorageError('storage-metrics'), 'Back', 'Discard'],
        ['Nutrition', 'Custom water amount', '330 ml', 'Add water', captureStorageError('storage-water'), 'Close'],
        ['Today', 'Start workout', { capture: 'storage-workout', awaitedText: "isn't saved yet" }],
        ['Finish', /^I did/, waitForText(STORAGE_ERROR_TEXT)],
      ]);
    },
  },
]);
