import { render, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import { Glyph } from './Glyph';

const circle = ['circle', { key: 'c', cx: '12', cy: '12', r: '10' }];

test('joins paths, starts a relative one at the origin, and keeps other shapes', () => {
  const node = [['path', { d: 'M18 6 6 18' }], circle, ['path', { d: 'm6 6 12 12' }]];
  render(<Glyph icon={{ node }} color="#FFFFFF" size={24} />);

  expect(screen.UNSAFE_getByType(Path).props.d).toBe('M18 6 6 18M0 0m6 6 12 12');
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: '12', cy: '12', r: '10' });
});

test('mounts no path for an icon without one', () => {
  render(<Glyph icon={{ node: [circle] }} color="#FFFFFF" size={24} />);

  expect(screen.UNSAFE_queryByType(Path)).toBeNull();
});
