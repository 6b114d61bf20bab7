import type { BrowserTestUser } from '../browser/support/fixtures';
import { getDate } from '../browser/support/planner';
import { chooseImportFile } from '../browser/support/transfer';
import { savePastSession } from '../browser/support/workout-page';
import { buildSet } from '../fixtures/training-history';
import { STRONG_EXPORT } from '../fixtures/workout-exports';
import { connectCoach } from '../server/coach';
import { publishComment, publishPost, saveBenchSession } from '../server/community';
import { putTestEntity } from '../server/put-entity';
import { defineScreens } from './support/define-screens';
import { runSteps, type Step, type StepContext } from './support/run-steps';
import { captureErrorAndRetry, getSkeletons, holdRequests, holdStorageCalls } from './support/simulated-faults';

type CreateAccount = (context: StepContext) => Promise<BrowserTestUser>;

const createTrainee: CreateAccount = ({ createUser }) => createUser();
const createModerator: CreateAccount = ({ createUser }) => createUser({ role: 'staff' });
const createCoach: CreateAccount = ({ createUser }) => createUser({ role: 'coach' });

const createAuthor: CreateAccount = async ({ createUser }) => {
  const [author, follower] = await Promise.all([createUser(), createUser({ displayName: 'Noor Haddad' })]);
  const post = await publishPost(author);
  await publishComment(follower, post.id);
  await follower.put(`/posts/${post.id}/reactions/fire`);
  await follower.put(`/follows/${author.id}`);
  return author;
};

async function createCoachWithClient({ createUser }: StepContext, hasSession = false) {
  const [coach, client] = await Promise.all([createUser(), createUser({ displayName: 'Noor Haddad' })]);
  await connectCoach(client, coach);
  if (hasSession) await saveBenchSession(client, 80, { name: 'Push' });
  return coach;
}

const INBOX = [/^Profile/, /^Notifications/];
const POST = [...INBOX, /commented/];
const MODERATION = ['Profile', /^Moderation queue/];
const COACH_AREA = [/^Profile/, /^Coach area/];
const CLIENT = [...COACH_AREA, /^Noor/];
const IMPORT: Step[] = ['Profile', 'Settings', /^Import workouts/, ({ page }) => chooseImportFile(page, STRONG_EXPORT)];

const SERVER_LOADS: [name: string, pathPattern: RegExp, createAccount: CreateAccount, steps: Step[]][] = [
  ['feed', /^\/feed$/, createTrainee, ['Community']],
  ['people', /^\/users$/, createTrainee, ['Community', 'Find people', { fill: { 'Search by name': 'Zebulon' } }]],
  ['followers', /\/followers$/, createTrainee, ['Profile', /Followers$/]],
  ['blocked', /^\/blocks$/, createTrainee, ['Profile', 'Blocked people']],
  ['privacy', /\/privacy$/, createTrainee, ['Profile', 'Privacy']],
  ['privacy-preview', /^\/users\/[^/]+$/, createTrainee, ['Profile', 'Privacy']],
  ['inbox', /^\/notifications$/, createTrainee, INBOX],
  ['notification-settings', /\/notification-settings$/, createTrainee, [...INBOX, 'Notification settings']],
  ['post', /^\/posts\/[^/]+$/, createAuthor, POST],
  ['comments', /\/comments$/, createAuthor, POST],
  ['reactions', /\/reactions$/, createAuthor, [...POST, 'See who reacted']],
  ['profile', /^\/users\/[^/]+$/, createAuthor, [...INBOX, /started following/]],
  ['profile-posts', /\/posts$/, createTrainee, ['Profile', 'Public profile']],
  ['reports', /\/queue$/, createModerator, MODERATION],
  ['suspensions', /\/suspensions$/, createModerator, [...MODERATION, 'Suspended']],
  ['coach-link', /^\/coach\/link$/, createTrainee, ['Profile', /^Your coach/]],
  ['clients', /\/clients$/, createCoach, COACH_AREA],
  ['codes', /\/invite-codes$/, createCoach, [...COACH_AREA, 'Invitation codes']],
  ['client', /\/clients\/[^/]+$/, createCoachWithClient, CLIENT],
  ['client-training', /\/training$/, createCoachWithClient, CLIENT],
  ['client-metrics', /\/metrics$/, createCoachWithClient, [...CLIENT, 'Metrics']],
  ['client-injuries', /\/injuries$/, createCoachWithClient, [...CLIENT, 'Injuries']],
  ['client-nutrition', /\/nutrition$/, createCoachWithClient, [...CLIENT, 'Nutrition']],
  ['client-routines', /\/routines$/, createCoachWithClient, [...CLIENT, 'Assign a routine']],
  ['client-session', /\/sessions\//, (context) => createCoachWithClient(context, true), [...CLIENT, /^Push/]],
  ['foods', /^\/foods$/, createTrainee, ['Nutrition', 'Add food', { fill: { 'Search foods': 'xyzzy' } }]],
  ['import', /^\/imports$/, createTrainee, IMPORT],
];

// Most accounts have no data, so the last picture of a load is its empty state.
defineScreens(
  'server',
  SERVER_LOADS.map(([name, pathPattern, createAccount, steps]) => ({
    name: `${name}-loaded`,
    login: 'none',
    async steps(context) {
      const { page, phone, capture } = context;
      await phone.signIn(await createAccount(context));
      const fault = await holdRequests(page, pathPattern);
      await runSteps(context, steps);
      await getSkeletons(page).waitFor();
      await capture(`${name}-loading`);
      await phone.goOffline();
      await page.getByRole('heading', { name: "You're offline" }).waitFor();
      await capture(`${name}-offline`);
      await phone.goOnline();
      await captureErrorAndRetry(context, name, fault);
    },
  })),
);

/** Older than the months that the app reads at launch. */
const STORED_DAYS_AGO = 200;
const STORED_DATE = getDate(-STORED_DAYS_AGO);

const STORAGE_LOADS: [name: string, steps: Step[], loadingStep: Step][] = [
  ['session', ['Train', 'Progress', /^History/], /^Push/],
  ['metrics', [/^How are you today/, 'Trends'], '1 year'],
  ['nutrition', ['Nutrition'], ({ page }) => page.getByLabel('Choose a day').fill(STORED_DATE)],
];

defineScreens(
  'storage',
  STORAGE_LOADS.map(([name, steps, loadingStep]) => ({
    name: `${name}-loaded`,
    login: 'none',
    async steps(context) {
      const { page, phone, capture } = context;
      const user = await context.createUser();
      await savePastSession(user, STORED_DAYS_AGO, [buildSet(80, 5)], { name: 'Push' });
      for (const type of ['metric', 'meal'] as const) await putTestEntity(user, type, { date: STORED_DATE });
      await phone.signIn(user);
      await runSteps(context, steps);
      const fault = await holdStorageCalls(page, 'getItems');
      await runSteps(context, [loadingStep]);
      await getSkeletons(page).waitFor();
      await capture(`${name}-loading`);
      await captureErrorAndRetry(context, name, fault);
    },
  })),
);
