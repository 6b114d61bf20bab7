import { randomUUID } from 'node:crypto';

import { addDays, getDeviceDate, getWeekday, type LocalDate } from '@ironweek/core/dates/local-date';
import { createDayAssignment } from '@ironweek/core/planner/plan-edits';
import type { Locator, Page } from '@playwright/test';
import { mapValues } from 'es-toolkit/object';

import { TEST_ROUTINE_ITEMS, type TestRoutineName } from '../../fixtures/plans';
import { buildSessionOn, buildSet } from '../../fixtures/training-history';
import type { BrowserTestUser } from './fixtures';
import type { Phone } from './phone';

const TODAY = getDeviceDate(new Date());

export function getDate(dayOffset: number): LocalDate {
  return addDays(TODAY, dayOffset);
}

export function getWeekdayName(dayOffset: number): string {
  return new Date(getDate(dayOffset)).toLocaleDateString('en-US', { weekday: 'long', timeZone: 'UTC' });
}

/** A planner tile, a day of Today's week strip, or a row of the move menu. */
export function getDay(scope: Page | Locator, dayOffset: number): Locator {
  const date = new Date(getDate(dayOffset)).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return scope.getByRole('button', { name: new RegExp(`^\\w+, ${date}\\b`) });
}

/**
 * Saves the test routines, a weekly plan in force since last week and a session on each of `sessionOffsets`, and sets the
 * phone's clock to 09:00 today. The week starts three days before today, so `layout[3]` is today on any weekday.
 */
export async function seedPlan(
  user: BrowserTestUser,
  phone: Phone,
  layout: (TestRoutineName | null)[],
  sessionOffsets: number[] = [],
): Promise<void> {
  const updatedAt = `${getDate(-10)}T00:00:00.000Z`;
  const routineIds = mapValues(TEST_ROUTINE_ITEMS, () => randomUUID());
  const days = layout.map((name, index) => ({
    weekday: getWeekday(getDate(index - 3)),
    ...createDayAssignment(name && routineIds[name]),
  }));
  for (const [name, items] of Object.entries(TEST_ROUTINE_ITEMS)) {
    await user.put(`/routines/${routineIds[name as TestRoutineName]}`, { name, items, updatedAt });
  }
  await user.put('/plan', { effectiveDate: getDate(-10), days, updatedAt });
  await user.put('/me/planner-preferences', { firstWeekday: getWeekday(getDate(-3)), reminderTime: null, updatedAt });
  for (const dayOffset of sessionOffsets) {
    const name = layout[(dayOffset + 17) % 7];
    const session = buildSessionOn(getDate(dayOffset), [buildSet(60, 10)], {
      id: randomUUID(),
      name,
      routineId: name && routineIds[name],
    });
    await user.put(`/sessions/${session.id}`, session);
  }
  await phone.setClock(`${TODAY}T09:00`);
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the mouse on `source` and moves it to `target` without releasing it. */
export async function beginDrag(source: Locator, target: Locator): Promise<void> {
  const { mouse } = source.page();
  await source.hover();
  const { x, y } = await getCenter(target);
  await mouse.down();
  await mouse.move(x, y, { steps: 10 });
}

/** Holds a finger on the tile `source` until it lifts, and moves it to `target`. Returns `release`. */
export async function beginTouchDrag(source: Locator, target: Locator): Promise<() => Promise<unknown>> {
  const session = await source.page().context().newCDPSession(source.page());
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await source.getByText('Rest').waitFor();
  for (const fraction of [0.5, 0.75, 0.9]) {
    const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
