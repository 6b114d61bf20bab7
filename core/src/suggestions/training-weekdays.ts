import { maxBy } from 'es-toolkit/array';
import { listWeekdays } from '../dates/local-date';

/** Day offsets from the first workout, indexed by the number of training days. */
const SPACED_OFFSETS = [
  [],
  [0],
  [0, 3],
  [0, 2, 4],
  [0, 1, 3, 4],
  [0, 1, 3, 4, 5],
  [0, 1, 2, 3, 4, 5],
  [0, 1, 2, 3, 4, 5, 6],
];

export function areAdjacentWeekdays(first: number, second: number): boolean {
  return (first + 1) % 7 === second || (second + 1) % 7 === first;
}

/** Spreads `dayCount` workouts over a week, the first on `startWeekday`. */
export function distributeWeekdays(dayCount: number, startWeekday: number): number[] {
  return (SPACED_OFFSETS[dayCount] ?? []).map((offset) => (startWeekday + offset) % 7);
}

/** Orders `weekdays` from the first one, counting from `startWeekday`, that follows a rest day. */
export function orderWeekdays(weekdays: readonly number[], startWeekday: number): number[] {
  const listWeekdaysFrom = (weekday: number) =>
    listWeekdays(weekday).filter((candidate) => weekdays.includes(candidate));
  return listWeekdaysFrom(
    listWeekdaysFrom(startWeekday).find((weekday) => !weekdays.includes((weekday + 6) % 7)) ?? startWeekday,
  );
}

/** Removes the weekday with the most adjacent training days; of several, the last. */
export function dropBusiestWeekday(weekdays: readonly number[]): number[] {
  const countNeighbors = (weekday: number) => weekdays.filter((other) => areAdjacentWeekdays(weekday, other)).length;
  const busiestWeekday = maxBy([...weekdays].reverse(), countNeighbors);
  return weekdays.filter((weekday) => weekday !== busiestWeekday);
}
