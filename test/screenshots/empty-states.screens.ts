import { defineScreens } from './support/define-screens';
import { waitForText } from './support/run-steps';

defineScreens('empty', [
  {
    name: 'comments',
    login: 'new',
    steps: [
      [/^How are you today/, 'Trends', { capture: 'metrics' }, 'Back'],
      ['Start a workout', { capture: 'routine-choice' }, 'Close'],
      ['Train', /^Injuries/, { capture: 'injuries' }, 'Back'],
      ['Nutrition', /^Water: /, { capture: 'water' }, 'Close', 'Add food', { capture: 'recent-foods' }],
      ['My foods', { capture: 'custom-foods' }, 'Copy from another day', { capture: 'copy-meal' }, 'Close', 'Back'],
      ['Community', 'New post', { capture: 'composer' }, 'Add workout', { capture: 'workout-choice' }, 'Close'],
      [{ fill: { 'Your post': 'Day one.' } }, 'Post', 'Comment', waitForText('No comments yet')],
    ],
  },
]);
