import { beginTouchDrag } from '../browser/support/planner';
import { buildEntity } from '../fixtures/entities';
import { defineScreens } from './support/define-screens';

defineScreens('planner', [
  {
    name: 'advice',
    async steps({ page, phone, capture }) {
      await phone.getTab('Train').click();
      await page.getByRole('heading', { name: 'Sets per muscle' }).waitFor();
      await capture('week');
      await page.getByRole('button', { name: /Today, Upper body/ }).click();
      await capture('day');
      await page.getByRole('button', { name: 'Move', exact: true }).click();
      await capture('move');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Previous week' }).click();
      await capture('last-week');
      await page.getByRole('button', { name: 'Next week' }).dblclick();
      const releaseTouch = await beginTouchDrag(
        page.getByRole('button', { name: /Pull, Planned/ }),
        page.getByRole('button', { name: /, Rest$/ }).last(),
      );
      await capture('dragging');
      // Keeps the move from reaching the shared demo account.
      await phone.blockApi();
      await releaseTouch();
      await page.getByRole('button', { name: 'Repeat every week' }).waitFor();
      await page.getByRole('button', { name: 'Adapt routine' }).click();
      await page.getByRole('button', { name: /Legs \(adapted\), Planned/ }).waitFor();
      await capture('adjusted');
      await page.getByRole('button', { name: 'Previous week' }).click();
      await page.getByRole('button', { name: /^Injuries/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'plan-my-week-fewer-days',
    login: 'none',
    async steps({ page, phone, createUser }) {
      const user = await createUser({ trainingDaysPerWeek: 5 });
      const injury = buildEntity('injury', { bodyArea: 'shoulder', status: 'active' });
      await user.put(`/injuries/${injury.id}`, injury);
      await phone.open(user);
      await page.getByRole('button', { name: 'Plan my week' }).click();
      await page.getByText('3 days instead of 5').waitFor();
    },
  },
  {
    name: 'plan-my-week-exercises',
    login: 'new',
    async steps({ page, phone, capture }) {
      await phone.getTab('Train').click();
      await page.getByRole('button', { name: /^Injuries/ }).waitFor();
      await capture('empty');
      await page.getByRole('button', { name: 'Plan settings' }).click();
      await page.getByRole('switch', { name: 'Training day reminder' }).click();
      await capture('settings');
      await page.getByRole('button', { name: /^Take time off/ }).click();
      await capture('time-off');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: /^Plan my week/ }).click();
      await capture('plan-my-week');
      await page.getByRole('button', { name: /Full body A/ }).click();
    },
  },
]);
