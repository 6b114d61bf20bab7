import { defineScreens } from './support/define-screens';
import { signInWithLongNames } from './support/long-name-accounts';
import { scrollToText, type Step, waitForText } from './support/run-steps';

const ROUTINE = /^Oberkörper/;
const EXERCISE = /^Half-kneeling/;
const FOOD = /^Grandmother/;
const COACH = /^Wolfeschlegel/;

const STEPS_BY_LAST_SCREEN: Record<string, Step[]> = {
  'routine-choice': [
    [{ capture: 'today', awaitedText: 'Start workout' }, "Today's options", { capture: 'today-menu' }],
    ['Start another routine', { capture: 'start-choice' }, 'Close'],
    ['Train', { capture: 'plan' }, scrollToText('works your recovering'), { capture: 'plan-warnings' }],
    [/Today, Oberkörper/, { capture: 'plan-day' }, 'Move', { capture: 'plan-move' }, 'Close'],
    ['Routines', { capture: 'routines' }, /^Options for/, { capture: 'routine-menu' }],
    ['Delete', { capture: 'routine-deletion' }, 'Cancel', ROUTINE, { capture: 'routine-editor' }],
    [EXERCISE, { capture: 'routine-targets' }, 'Done', /^Options for/, { capture: 'routine-item-menu' }],
    ['Replace exercise', { capture: 'replacement' }, 'Close', 'Back'],
    ['Library', { fill: { 'Search exercises': 'kneeling landmine' } }, { capture: 'library' }],
    [EXERCISE, { capture: 'exercise' }, 'More options', { capture: 'exercise-menu' }, 'Close', 'Add to routine'],
  ],
  'workout-share': [
    ['Start workout', { capture: 'workout' }, /^Half-kneeling.* options$/, { capture: 'workout-menu' }],
    ['Rest time', { capture: 'workout-rest-time' }, 'Close'],
    [/^Half-kneeling.* options$/, 'Add a note', { capture: 'workout-note' }, 'Close'],
    [/^Set 1 weight/, '+2.5', 'Hide number pad'],
    [({ page }) => page.getByRole('checkbox', { name: 'Set 1 done' }).first().click(), { capture: 'workout-record' }],
    [({ page }) => page.getByRole('checkbox', { name: 'Set 2 done' }).first().click()],
    ['Name and notes', { capture: 'workout-details' }, 'Done', 'Discard workout', { capture: 'workout-discard' }],
    ['Close', 'Minimise workout', { capture: 'workout-minimised' }],
    ['Train', 'Routines', 'Empty workout', { capture: 'workout-conflict' }, 'Go back to it'],
    ['Finish', 'Save ticked sets only', { capture: 'celebration', awaitedText: 'Summary' }, 'Share'],
  ],
  'progress-share': [
    ['Train', 'Progress', scrollToText('Recent records'), { capture: 'progress' }],
    [/^History/, { capture: 'history' }, ROUTINE, { capture: 'session', awaitedText: 'Repeat' }],
    ['Edit workout', { capture: 'session-editor', awaitedText: 'Start time' }, 'Close', 'Back'],
    ['Add past workout', { capture: 'session-new' }, 'Close', 'Back'],
    [/^Records/, { capture: 'records' }, EXERCISE, { capture: 'exercise-progress' }],
    [scrollToText('Rep maxes'), { capture: 'rep-maxes' }, 'Share'],
  ],
  'food-editor': [
    ['Nutrition', { capture: 'nutrition' }, /^Lunch/, { capture: 'meal' }, FOOD, { capture: 'meal-entry' }, 'Close'],
    ['Add food', { capture: 'foods' }, 'My foods', FOOD, { capture: 'food-amount' }, 'Edit custom food'],
  ],
  suspension: [
    [/^Community/, { capture: 'feed', awaitedText: 'Form check' }],
    [/^Options for the post by Wolf/, { capture: 'post-menu' }, 'Report post', { capture: 'report' }, 'Close'],
    ['1 comment', { capture: 'post', awaitedText: 'Nice lift' }, COACH],
    [{ capture: 'public-profile', awaitedText: 'Personal records' }, /Follower$/],
    [{ capture: 'followers', awaitedText: 'Maximiliana' }, 'Back', 'Back', 'Back'],
    [/^Notifications/, { capture: 'inbox', awaitedText: 'started following' }, 'Back'],
    [/^Moderation queue/, 'Dismiss', { capture: 'dismissal' }, 'Close', scrollToText(COACH), { capture: 'reports' }],
    [({ page }) => page.getByRole('article', { name: /Wolf/ }).first().getByText('Suspend').click()],
  ],
  assignment: [
    [/^Profile/, { capture: 'profile' }, 'Change profile photo', { capture: 'photo-source' }, 'Close'],
    ['Settings', { capture: 'settings' }, 'Sign out', { capture: 'sign-out' }, 'Close', 'Back'],
    [/^Your coach/, { capture: 'connection', awaitedText: 'Disconnect' }, 'Disconnect', { capture: 'disconnection' }],
    ['Cancel', 'Back', /^Coach area/, { capture: 'clients', awaitedText: 'Last workout' }],
    [COACH, { capture: 'client', awaitedText: 'Records and charts' }, 'More options', { capture: 'client-menu' }],
    ['Close', 'Metrics', { capture: 'client-metrics', awaitedText: 'Nothing logged' }, 'Assign a routine'],
    [{ capture: 'client-routines', awaitedText: 'Assigned to' }, ROUTINE, waitForText('Update their copy')],
  ],
};

defineScreens(
  'long',
  Object.entries(STEPS_BY_LAST_SCREEN).map(([name, steps]) => ({
    name,
    login: 'none',
    steps: [signInWithLongNames, steps],
  })),
);
