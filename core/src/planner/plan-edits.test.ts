import {
  buildContext,
  buildItems,
  buildPlan,
  buildRoutineSession,
  buildVersion,
  formatWeek,
  TEST_ROUTINE_ITEMS,
} from '@ironweek/test/fixtures/plans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../dates/local-date';
import { computeStreak } from '../streak/compute-streak';
import { applyWeek } from './apply-week';
import { findRescheduleOffer, omitRescheduledDays } from './missed-workouts';
import { applyPlanChanges, invertPlanChanges, type PlanChange } from './plan-changes';
import { assignDays, listAdjustedDates, moveWorkout, repeatWeek } from './plan-edits';
import { deleteRoutine, getRoutineSchedule } from './routine-schedule';
import { findSwapOffer } from './swap-offer';
import { addTimeOff, endTimeOff, proposeTimeOff, validateTimeOff } from './time-off';
import type { FixContext } from './warning-fixes';
import { buildWeekView, countWorkouts } from './week-view';

const [MONDAY, TUESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [
  '2027-01-04',
  '2027-01-05',
  '2027-01-07',
  '2027-01-08',
  '2027-01-09',
  '2027-01-10',
];
const LAYOUT = 'legs pull - upper push - arms';
const context = buildContext(LAYOUT, { sessions: [buildRoutineSession(TUESDAY, 'pull')] });

/** Prints last week, this week and next week. */
function formatWeeks(source: FixContext, changes: PlanChange[] = []): string[] {
  return [-7, 0, 7].map((offset) => formatWeek(applyPlanChanges(source, changes), addDays(MONDAY, offset)));
}

describe('assigning and moving', () => {
  test('an assignment for this week changes one date', () => {
    const changes = assignDays(context, [{ date: SATURDAY, routineId: 'legs' }], 'this_week');
    expect(formatWeeks(context, changes)).toEqual([LAYOUT, 'legs pull - upper push legs arms', LAYOUT]);
  });

  test('an assignment for every week starts today', () => {
    const changes = assignDays(
      context,
      [
        { date: MONDAY, routineId: null },
        { date: FRIDAY, routineId: 'legs' },
      ],
      'every_week',
    );
    expect(formatWeeks(context, changes)).toEqual([
      LAYOUT,
      'legs pull - upper legs - arms',
      '- pull - upper legs - arms',
    ]);
  });

  test('an assignment for every week also reaches a version that starts later', () => {
    const plan = buildPlan({ versions: [buildVersion('2027-01-11', 'push - - - - - -')] });
    const source = buildContext('', { plan });
    const changes = assignDays(source, [{ date: FRIDAY, routineId: 'legs' }], 'every_week');
    expect(formatWeeks(source, changes).slice(1)).toEqual(['? ? ? ? legs ? ?', 'push - - - legs - -']);
  });

  test.each([
    ['to a rest day', FRIDAY, SATURDAY, 'legs pull - upper - push arms'],
    ['onto another workout', FRIDAY, SUNDAY, 'legs pull - upper arms - push'],
    ['that was missed to a free day', MONDAY, SATURDAY, 'legs pull - upper push legs arms'],
    ['that was missed onto another workout', MONDAY, FRIDAY, LAYOUT],
    ['into the past', FRIDAY, '2027-01-06', LAYOUT],
    ['that is done', TUESDAY, SATURDAY, LAYOUT],
  ])('moving a workout %s', (_description, sourceDate, targetDate, expectedWeek) => {
    expect(formatWeeks(context, moveWorkout(context, sourceDate, targetDate))).toEqual([LAYOUT, expectedWeek, LAYOUT]);
  });

  test('moving a workout back removes the overrides', () => {
    const moved = applyPlanChanges(context, moveWorkout(context, FRIDAY, SATURDAY));
    expect(listAdjustedDates(moved, THURSDAY)).toEqual([FRIDAY, SATURDAY]);
    expect(applyPlanChanges(moved, moveWorkout(moved, SATURDAY, FRIDAY)).plan.overrides).toEqual([]);
  });

  test('an adjusted week can become the weekly plan', () => {
    const moved = applyPlanChanges(context, moveWorkout(context, FRIDAY, SATURDAY));
    const repeated = applyPlanChanges(moved, repeatWeek(moved, THURSDAY));
    expect(formatWeeks(repeated)).toEqual([LAYOUT, 'legs pull - upper - push arms', 'legs pull - upper - push arms']);
    expect(listAdjustedDates(repeated, THURSDAY)).toEqual([]);
  });
});

describe('a missed workout', () => {
  const source = buildContext('legs - - upper push - -', { sessions: [buildRoutineSession('2027-01-01', 'push')] });

  test('is offered for the next free day until it is rescheduled', () => {
    expect(findRescheduleOffer(source)).toMatchObject({ missedDay: { date: MONDAY }, freeDay: { date: SATURDAY } });
    expect(findRescheduleOffer(applyPlanChanges(source, moveWorkout(source, MONDAY, SUNDAY)))).toBeUndefined();
  });

  test('is not offered once it was done on another day', () => {
    const sessions = [buildRoutineSession('2027-01-01', 'push'), buildRoutineSession(TUESDAY, 'legs')];
    expect(findRescheduleOffer(buildContext('legs - - upper push - -', { sessions }))).toBeUndefined();
  });

  test('counts once in its week, before and after it is moved', () => {
    const totalCounts = [source, applyPlanChanges(source, moveWorkout(source, MONDAY, SUNDAY))].map(
      (context) => countWorkouts(omitRescheduledDays(context, buildWeekView(context, MONDAY))).totalCount,
    );
    expect(totalCounts).toEqual([3, 3]);
  });

  test('is not offered without a free day', () => {
    expect(findRescheduleOffer(buildContext('legs pull push legs pull push arms'))).toBeUndefined();
  });
});

describe('time off', () => {
  test.each([
    ['- - - upper - - -', THURSDAY],
    ['- - - - push - -', FRIDAY],
  ])('is proposed for the week "%s" from %s', (layout, expectedDate) => {
    expect(proposeTimeOff(buildContext(layout, { appOpenDates: new Set([THURSDAY]) })).startDate).toBe(expectedDate);
  });

  test.each([
    [THURSDAY, THURSDAY, null],
    [TUESDAY, FRIDAY, 'starts_in_past'],
    [SATURDAY, FRIDAY, 'ends_before_start'],
    [THURSDAY, '2028-01-08', 'too_long'],
  ])('from %s to %s has the error %s', (startDate, endDate, expectedError) => {
    expect(validateTimeOff({ startDate, endDate }, THURSDAY)).toBe(expectedError);
  });

  test('adjoining ranges merge', () => {
    const first = applyPlanChanges(context, addTimeOff(context, { id: 'a', startDate: THURSDAY, endDate: FRIDAY }));
    const second = applyPlanChanges(first, addTimeOff(first, { id: 'b', startDate: SATURDAY, endDate: SUNDAY }));
    expect(second.plan.timeOff).toEqual([{ id: 'b', startDate: THURSDAY, endDate: SUNDAY }]);
  });

  test('ending a range keeps its past days', () => {
    const range = { id: 'a', startDate: MONDAY, endDate: SUNDAY };
    const source = { ...context, plan: { ...context.plan, timeOff: [range] } };
    expect(formatWeeks(source, endTimeOff(source, range))[1]).toBe('off off off upper push - arms');
  });
});

test('deleting a routine names its days and makes them rest from today', () => {
  const source = applyPlanChanges(context, assignDays(context, [{ date: SATURDAY, routineId: 'legs' }], 'this_week'));
  expect(getRoutineSchedule(source, 'legs')).toEqual({ weekdays: [1], dates: [SATURDAY] });
  const weeksLater = { ...applyPlanChanges(source, deleteRoutine(source, 'legs')), today: '2027-02-01' };
  expect(formatWeeks(weeksLater)).toEqual([LAYOUT, LAYOUT, '- pull - upper push - arms']);
});

describe('the swap offer', () => {
  test.each([
    ['a routine planned for later', ['push'], 'legs pull - push upper - arms'],
    ["today's routine and a later one", ['upper', 'push'], 'legs pull - push - - arms'],
    ["today's routine", ['upper'], undefined],
    ['a routine planned for earlier', ['legs'], undefined],
  ] as const)('after finishing %s', (_description, routineIds, expectedWeek) => {
    const sessions = routineIds.map((routineId) => buildRoutineSession(THURSDAY, routineId));
    const source = buildContext(LAYOUT, { sessions });
    const offer = findSwapOffer(source, sessions.at(-1)!);
    expect(offer && formatWeeks(source, offer.changes)[1]).toBe(expectedWeek);
  });
});

test('applying a week reuses equal routines, renames clashing ones and clears upcoming overrides', () => {
  const source = applyPlanChanges(context, moveWorkout(context, FRIDAY, SATURDAY));
  const changes = applyWeek(source, [
    { routine: { id: 'copy', name: 'Copy', items: TEST_ROUTINE_ITEMS.pull }, weekdays: [1, 4] },
    { routine: { id: 'new', name: 'push', items: buildItems('push-up') }, weekdays: [6] },
  ]);
  expect(formatWeeks(source, changes)).toEqual([LAYOUT, 'legs pull - pull - new -', 'pull - - pull - new -']);
  expect(changes.filter(({ type }) => type === 'routine')).toMatchObject([{ value: { name: 'push (2)' } }]);
});

test('no sequence of edits changes a past day or the streak, and each edit can be undone', () => {
  const date = fc.integer({ min: -7, max: 13 }).map((offset) => addDays(MONDAY, offset));
  const routineId = fc.constantFrom('push', 'pull', 'legs');
  const scope = fc.constantFrom('this_week', 'every_week');
  const edit = fc.record({ kind: fc.nat(5), date, otherDate: date, routineId, scope, id: fc.uuid() });
  const formatPastDays = (source: FixContext) => formatWeeks(source).join(' ').split(' ').slice(0, 10);
  const getStreak = (source: FixContext) => computeStreak({ ...source, sessionDates: source.sessionsByDate.keys() });

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 8 }), (edits) => {
      let source = context;
      for (const { kind, date, otherDate, routineId, scope, id } of edits) {
        const changes = [
          assignDays(source, [{ date, routineId }], scope),
          moveWorkout(source, date, otherDate, scope),
          repeatWeek(source, date),
          addTimeOff(source, { id, startDate: date, endDate: otherDate }),
          source.plan.timeOff.flatMap((range) => endTimeOff(source, range)),
          deleteRoutine(source, routineId),
        ][kind]!;
        const edited = applyPlanChanges(source, changes);
        expect(formatPastDays(edited)).toEqual(formatPastDays(context));
        expect(getStreak(edited)).toEqual(getStreak(context));
        expect(formatWeeks(edited, invertPlanChanges(source, changes))).toEqual(formatWeeks(source));
        source = edited;
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
