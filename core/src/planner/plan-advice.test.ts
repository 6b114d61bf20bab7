import { buildContext, buildRoutineSession, formatWeek } from '@ironweek/test/fixtures/plans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getDeviceInstant } from '../dates/local-date';
import type { InjuryState } from '../injuries/injury-warning';
import { sumSetsByRegion } from './muscle-sets';
import { applyPlanChanges } from './plan-changes';
import { assignDays } from './plan-edits';
import { findPlanWarnings } from './plan-warnings';
import { findRestoreOffer } from './restore-offer';
import { reassignRoutineDays } from './routine-schedule';
import { listTrainingReminders } from './training-reminders';
import { findWarningFix, type FixContext } from './warning-fixes';
import { buildWeekView, countWorkouts, findNextWorkout } from './week-view';

const TODAY = '2027-01-07';
const NEXT_WEEK = '2027-01-14';
const context = buildContext('legs pull - upper push - ?', {
  sessions: [buildRoutineSession('2027-01-05', 'pull')],
  appOpenDates: new Set(['2027-01-06']),
});

function fixFirstWarning(source: FixContext, date: string, injuries: InjuryState[] = []): FixContext {
  return applyPlanChanges(source, findWarningFix(source, findPlanWarnings(source, date, injuries)[0]!)!.changes);
}

describe('the week view', () => {
  test('gives each day a state', () => {
    const days = buildWeekView(context, TODAY);
    expect(days.map((day) => day.state)).toEqual(['missed', 'done', 'rest', 'planned', 'planned', 'rest', 'unplanned']);
    expect(days.filter((day) => day.countsForStreak).map((day) => day.date)).toEqual(['2027-01-05', '2027-01-06']);
    expect(countWorkouts(days)).toEqual({ doneCount: 1, totalCount: 4 });
    expect(findNextWorkout(context)?.date).toBe('2027-01-08');
  });

  test('starts on the chosen weekday, and never shows the sign-up day as missed', () => {
    const days = buildWeekView({ ...context, firstWeekday: 0, signUpDate: '2027-01-04' }, TODAY);
    expect(days.slice(0, 2)).toMatchObject([{ date: '2027-01-03' }, { state: 'skipped' }]);
  });

  test('counts a set once per region', () => {
    const totals = sumSetsByRegion(buildWeekView(context, TODAY), context.lookupExercise);
    expect(totals.map((total) => `${total.group} ${total.completedSetCount}/${total.plannedSetCount}`)).toEqual([
      'chest 0/12',
      'back 6/9',
      'legs 0/9',
      'arms 3/6',
    ]);
    expect(totals[2]?.muscles.map((total) => `${total.group} ${total.plannedSetCount}`)).toEqual([
      'glutes 9',
      'quadriceps 6',
      'hamstrings 3',
    ]);
  });

  test('reminders fall on workouts that are still ahead', () => {
    const reminders = listTrainingReminders(context, '08:00', getDeviceInstant(TODAY, '09:00'));
    expect(reminders.slice(0, 2)).toMatchObject([
      { triggerAt: getDeviceInstant('2027-01-08', '08:00'), routine: { id: 'push' } },
      { triggerAt: getDeviceInstant('2027-01-11', '08:00'), routine: { id: 'legs' } },
    ]);
    const finished = buildContext('- - - upper - - -', { sessions: [buildRoutineSession(TODAY, 'upper')] });
    expect(listTrainingReminders(finished, '18:00', getDeviceInstant(TODAY, '09:00'))).toMatchObject([
      { date: NEXT_WEEK },
    ]);
  });
});

describe('warnings', () => {
  test('six sets of a muscle on consecutive days are fixed by a move in the weekly plan', () => {
    expect(findPlanWarnings(context, TODAY, [])).toMatchObject([{ kind: 'recovery', muscles: ['chest'] }]);
    expect(formatWeek(fixFirstWarning(context, TODAY), NEXT_WEEK)).toBe('legs pull - upper - push ?');
  });

  test('a conflict that an override causes is fixed for that week only', () => {
    const weekly = buildContext('- - - upper - - -');
    const source = applyPlanChanges(
      weekly,
      assignDays(weekly, [{ date: '2027-01-08', routineId: 'push' }], 'this_week'),
    );
    const fixed = fixFirstWarning(source, TODAY);
    expect([formatWeek(fixed, TODAY), formatWeek(fixed, NEXT_WEEK)]).toEqual([
      '- - - upper - push -',
      '- - - upper - - -',
    ]);
  });

  test.each([
    ['fewer than six sets on one of the days', '- - - arms push - -', TODAY, 0],
    ['a first day that was missed', '- - upper push - - -', TODAY, 0],
    ['a week that is over', '- - - upper push - -', '2026-12-31', 0],
    ["the week's boundary", 'push - - - - - upper', TODAY, 1],
    ['both boundaries', 'push - - - - - upper', NEXT_WEEK, 2],
  ])('counts recovery warnings for %s', (_description, layout, date, expectedCount) => {
    expect(findPlanWarnings(buildContext(layout), date, [])).toHaveLength(expectedCount);
  });

  test("a conflict on the week's last days is fixed by a move into the next week", () => {
    const source = buildContext('- - - - - upper push', { today: '2027-01-09' });
    expect(formatWeek(fixFirstWarning(source, source.today), NEXT_WEEK)).toBe('push - - - - upper -');
  });

  test('a finished day counts with the sets that were done', () => {
    const source = buildContext('- - - push - - -', { sessions: [buildRoutineSession('2027-01-06', 'upper')] });
    expect(findWarningFix(source, findPlanWarnings(source, TODAY, [])[0]!)).toMatchObject({
      kind: 'move',
      scope: 'this_week',
    });
  });

  test('a week without rest is fixed by resting on its lightest day', () => {
    const source = buildContext('push pull legs push arms pull legs');
    expect(findPlanWarnings(source, NEXT_WEEK, [])).toMatchObject([{ kind: 'no_rest' }]);
    expect(formatWeek(fixFirstWarning(source, NEXT_WEEK), NEXT_WEEK)).toBe('push pull legs push - pull legs');
  });

  test.each(['active', 'recovering'] as const)(
    'a routine that loads a knee with status %s gets other exercises',
    (status) => {
      const source = buildContext('- - - legs - - legs');
      const injuries: InjuryState[] = [
        { bodyArea: 'knee', status },
        { bodyArea: 'hip', status: 'resolved' },
      ];
      expect(findPlanWarnings(source, TODAY, injuries)).toMatchObject([
        { kind: 'injury', status, bodyAreas: ['knee'] },
      ]);
      const fixed = fixFirstWarning(source, TODAY, injuries);
      const { items } = fixed.routinesById.get('legs-copy')!;
      expect(formatWeek(fixed, NEXT_WEEK)).toBe('- - - legs-copy - - legs-copy');
      expect(fixed.routinesById.get('legs')).toBe(source.routinesById.get('legs'));
      expect(items.map((item) => item.exerciseId)).toEqual(['barbell-hip-thrust', 'barbell-romanian-deadlift']);
    },
  );

  test('a routine with no alternative is replaced by rest', () => {
    const injuries: InjuryState[] = [{ bodyArea: 'shoulder', status: 'active' }];
    expect(formatWeek(fixFirstWarning(buildContext('- - - upper - - -'), TODAY, injuries), TODAY)).toBe(
      '- - - - - - -',
    );
  });

  test('applying the fixes in turn clears any week', () => {
    const layout = fc.array(fc.constantFrom('push', 'pull', 'legs', 'upper', '-'), { minLength: 7, maxLength: 7 });
    const injuredAreas = fc.subarray(['knee', 'shoulder'] as const satisfies string[]);
    fc.assert(
      fc.property(layout, fc.constantFrom(TODAY, NEXT_WEEK), injuredAreas, (routineIds, date, bodyAreas) => {
        const injuries = bodyAreas.map((bodyArea): InjuryState => ({ bodyArea, status: 'active' }));
        let source = buildContext(routineIds.join(' '));
        for (let fixCount = 0; fixCount < 14 && findPlanWarnings(source, date, injuries).length > 0; fixCount++) {
          source = fixFirstWarning(source, date, injuries);
        }
        expect(findPlanWarnings(source, date, injuries)).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('the offer to restore adapted routines', () => {
  const knee: InjuryState = { bodyArea: 'knee', status: 'active' };
  const adapted = fixFirstWarning(buildContext('pull - - legs - - legs'), NEXT_WEEK, [knee]);

  function formatRestoredWeek(source: FixContext, injuries: InjuryState[]): string {
    return formatWeek(applyPlanChanges(source, findRestoreOffer(source, injuries)!.acceptChanges), NEXT_WEEK);
  }

  test.each(['active', 'recovering'] as const)('is absent while the injury is %s', (status) => {
    expect(findRestoreOffer(adapted, [{ ...knee, status }])).toBeUndefined();
  });

  test('names the exercises that were left out, and ends with either answer', () => {
    const injuries: InjuryState[] = [{ ...knee, status: 'resolved' }];
    const offer = findRestoreOffer(adapted, injuries)!;
    expect(offer.exerciseIds).toContain('barbell-back-squat');
    expect(offer.exerciseIds).not.toContain('barbell-romanian-deadlift');
    expect(formatRestoredWeek(adapted, injuries)).toBe('pull - - legs - - legs');
    for (const changes of [offer.acceptChanges, offer.declineChanges])
      expect(findRestoreOffer(applyPlanChanges(adapted, changes), injuries)).toBeUndefined();
  });

  test('restores several routines at once, also one that was adapted twice', () => {
    const copies = [
      { ...adapted.routinesById.get('pull')!, id: 'pull-copy', adaptedFromId: 'pull' },
      { id: 'legs-second-copy', name: 'Legs 3', items: [], adaptedFromId: 'legs-copy' },
    ];
    let source = adapted;
    for (const copy of copies) {
      const dayChanges = reassignRoutineDays(source, copy.adaptedFromId, copy.id);
      source = applyPlanChanges(source, [{ type: 'routine', key: copy.id, value: copy }, ...dayChanges]);
    }
    expect(formatRestoredWeek(source, [knee])).toBe('pull - - legs-copy - - legs-copy');
    expect(formatRestoredWeek(source, [])).toBe('pull - - legs - - legs');
  });
});
