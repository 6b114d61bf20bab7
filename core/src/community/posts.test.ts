import { expect, it } from 'vitest';
import { collapseBlankLines } from './posts';

it.each([
  ['Squat\n  5 x 5', 'Squat\n  5 x 5'],
  ['Squat\n\nBench', 'Squat\n\nBench'],
  ['Squat\n \n\t\r\n\n\n  Bench', 'Squat\n\n  Bench'],
])('collapses the blank lines of %j to %j', (text, expectedText) => {
  expect(collapseBlankLines(text)).toBe(expectedText);
});
