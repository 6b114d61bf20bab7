import { buildContext, buildRoutineSession } from '@ironweek/test/fixtures/plans';
import { expect, it } from 'vitest';
import { applyPlanChanges } from '../planner/plan-changes';
import { listRoutineEntries } from './routine-list';

const context = buildContext('push - - - - - -');

it.each([
  ['2027-01-04', ['upper', 'push']],
  ['2027-01-06', ['push', 'arms']],
])('lists an assignment of 5 January that was last done on %s in the order %j', (date, expectedIds) => {
  const routine = context.routinesById.get('upper')!;
  const items = routine.items.map((item) => ({ ...item, targetEditedAt: '2027-01-05T12:00:00.000Z' }));
  const value = { ...routine, items, assignedByCoachId: 'coach' };
  const entries = listRoutineEntries(applyPlanChanges(context, [{ type: 'routine', key: 'upper', value }]), [
    buildRoutineSession(date, 'upper'),
  ]);
  expect(entries.slice(0, 2).map((entry) => entry.routine.id)).toEqual(expectedIds);
});

it('dates a routine by the session that it was saved from', () => {
  const session = { ...buildRoutineSession('2027-01-04', 'push'), routineId: null, name: 'push' };
  expect(listRoutineEntries(context, [session])[0]?.lastSession).toBe(session);
});
