import { getAutoScrollSpeed } from './row-order';

it.each([
  [0, -0.6],
  [140, -0.3],
  [300, 0],
  [460, 0.3],
  [900, 0.6],
])('scrolls at pointerY %d with speed %d', (pointerY, expectedSpeed) => {
  expect(getAutoScrollSpeed(pointerY, { top: 100, bottom: 500 })).toBeCloseTo(expectedSpeed);
});

it('does not scroll without a scroll view', () => {
  expect(getAutoScrollSpeed(300, { top: -Infinity, bottom: Infinity })).toBe(0);
});
