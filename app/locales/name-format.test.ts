import { i18n } from './i18n';
import { shortenName } from './name-format';

it.each([
  ['Push', 'Push'],
  ['Push A', 'Push A'],
  ['Push day', 'Push…'],
  ['Legs💪💪💪', 'Legs💪…'],
])('shortens %s to %s', (name, expectedName) => {
  expect(shortenName(name, 6)).toBe(expectedName);
});

it('keeps the end of a sentence that starts with a long name', () => {
  const name = 'Heavy push day with extra shoulders and a triceps finisher';
  expect(i18n.t('workout.start.openTitle', { name })).toBe('Heavy push day with extra shoul… is still in progress');
});
