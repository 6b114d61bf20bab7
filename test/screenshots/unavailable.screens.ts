import { publishComment, publishPost, sendReport } from '../server/community';
import { defineScreens } from './support/define-screens';
import { runSteps, waitForText } from './support/run-steps';

defineScreens('unavailable', [
  {
    name: 'unblock',
    login: 'none',
    async steps(context) {
      const { createUser, phone } = context;
      const [user, author] = await Promise.all([createUser(), createUser({ displayName: 'Noor Haddad' })]);
      const post = await publishPost(author);
      await publishComment(author, (await publishPost(user)).id);
      await user.put(`/follows/${author.id}`);
      await phone.signIn(user);
      await runSteps(context, [
        [/^Community/, waitForText('Leg day'), () => author.delete(`/posts/${post.id}`), 'Comment'],
        [{ capture: 'post', awaitedText: "isn't available" }, 'Go back'],
        [() => user.put(`/blocks/${author.id}`), /^Noor Haddad (?!Nice)/],
        [{ capture: 'profile', awaitedText: "isn't available" }, 'Go back'],
        ['Profile', 'Blocked people', { capture: 'blocked-people', awaitedText: 'Unblock' }, /^Unblock/],
      ]);
    },
  },
  {
    name: 'suspended-people',
    login: 'none',
    async steps(context) {
      const { createUser, phone } = context;
      const [user, moderator] = await Promise.all([createUser(), createUser({ role: 'staff' })]);
      await sendReport(moderator, 'user', user.id);
      const justification = { reason: 'spam', note: 'No adverts, please.' };
      await moderator.post('/moderation/actions', {
        action: 'suspend',
        targetType: 'user',
        targetId: user.id,
        ...justification,
      });
      await phone.signIn(user);
      await runSteps(context, [
        ['Community', { capture: 'suspended-feed', awaitedText: justification.note }],
        ['Profile', { capture: 'suspended-profile' }, 'Settings', 'Sign out', 'Sign out', waitForText('Get started')],
        [() => phone.signIn(moderator), 'Profile', /^Moderation queue/, 'Suspended', waitForText('Reinstate')],
      ]);
    },
  },
  {
    name: 'animation',
    expectedError: /Failed to load animation data/,
    login: 'new',
    steps: [
      ['Train', 'Library', { fill: { 'Search exercises': 'Back squat' } }],
      ({ page }) => page.route(/\.(lottie|json)$/, (route) => route.abort()),
      [/^Back squat/, 'Play', waitForText('The animation didn’t load')],
    ],
  },
  {
    name: 'storage',
    expectedError: /the database is unreadable/,
    login: 'none',
    async steps({ page, phone }) {
      await page.addInitScript(() => {
        IDBDatabase.prototype.transaction = () => {
          throw new Error('the database is unreadable');
        };
      });
      await phone.relaunch();
      await page.getByText("Couldn't open your data").waitFor();
    },
  },
]);
