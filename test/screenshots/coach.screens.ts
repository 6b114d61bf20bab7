import { openClient, openProfileRow, submitCode } from '../browser/support/coach';
import { getButton } from '../browser/support/controls';
import { connectCoach, issueInviteCode } from '../server/coach';
import { defineScreens } from './support/define-screens';

defineScreens('coach', [
  {
    name: 'consent',
    login: 'new',
    async steps({ page, phone, createUser, capture }) {
      await openProfileRow(phone, 'Connect to a coach');
      await submitCode(phone, 'K7QM-4XPD');
      await page.getByText('Code not valid').waitFor();
      await capture('code');
      await submitCode(phone, await issueInviteCode(await createUser({ displayName: 'Elena Marsh' })));
      await getButton(page, 'Agree and connect').waitFor();
    },
  },
  {
    name: 'connection',
    async steps({ page, phone }) {
      await openProfileRow(phone, 'Your coach');
      await getButton(page, 'Disconnect').waitFor();
    },
  },
  {
    name: 'codes',
    login: 'new',
    async steps({ page, phone, capture }) {
      await openProfileRow(phone, 'Coach area');
      await capture('enrollment');
      await getButton(page, 'Start coaching').click();
      await page.getByText('No clients yet').waitFor();
      await capture('no-clients');
      await getButton(page, 'New invitation code').click();
      await getButton(page, /^Share code/).waitFor();
    },
  },
  {
    name: 'client-exercise',
    login: 'coach',
    async steps({ page, phone, capture }) {
      await openProfileRow(phone, 'Coach area');
      await getButton(page, /Alex Rivera/).waitFor();
      await capture('clients');
      await getButton(page, /Alex Rivera/).click();
      await getButton(page, /^History/).waitFor();
      await capture('client-training');
      await getButton(page, /^History/).click();
      await capture('client-history');
      await getButton(page, /^Upper body/)
        .first()
        .click();
      await getButton(page, /^Bench press/).waitFor();
      await capture('client-session');
      await getButton(page, 'Back').click();
      await getButton(page, 'Back').click();
      await getButton(page, 'Records and charts').click();
      await capture('client-records');
      await page.getByRole('searchbox').fill('bench');
      await getButton(page, /^Bench press/).click();
    },
  },
  {
    name: 'assignment',
    login: 'coach',
    async steps({ page, phone, capture }) {
      await openClient(phone, 'Alex Rivera');
      const textByTab = { Metrics: 'Sleep', Injuries: 'Ache below', Nutrition: 'Breakfast' };
      for (const [name, text] of Object.entries(textByTab)) {
        await page.getByRole('tab', { name }).click();
        await page.getByText(text).filter({ visible: true }).first().waitFor();
        await capture(`client-${name.toLowerCase()}`);
      }
      await getButton(page, /^Breakfast/).click();
      await capture('client-meal');
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
      await getButton(page, 'Assign a routine').click();
      await page.getByText('Loads injured knee').first().waitFor();
      await capture('routines');
      await getButton(page, /^Full-body strength/).click();
      await getButton(page, 'Assign to Alex').waitFor();
    },
  },
  {
    name: 'access-ended',
    login: 'none',
    async steps({ page, phone, createUser, capture }) {
      const [coach, client] = await Promise.all([createUser(), createUser({ displayName: 'Noor Haddad' })]);
      await connectCoach(client, coach, []);
      await phone.signIn(coach);
      await openClient(phone, client.displayName);
      await page.getByText("Noor doesn't share workouts").waitFor();
      await capture('not-shared');
      await client.delete('/coach/link');
      await page.getByText('You no longer have access').waitFor();
    },
  },
]);
