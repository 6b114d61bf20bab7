import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { RecyclingList } from '../../common/RecyclingList';
import { ResultList } from './ResultList';

function NameList({ exercises }: { exercises: Exercise[] }) {
  return (
    <ResultList
      exercises={exercises}
      columnCount={1}
      scrollResetKey=""
      renderExercise={({ name }) => <Text role="heading">{name}</Text>}
      footer={<Text>{exercises.length} results</Text>}
    />
  );
}

const listShownNames = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const getCellCount = () => screen.UNSAFE_getByType(RecyclingList).props.data.length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows only the new results before the list has shrunk', () => {
  render(<NameList exercises={CATALOG_EXERCISES.slice(0, 100)} />);
  act(() => jest.advanceTimersByTime(100));
  expect(getCellCount()).toBe(100);
  const results = CATALOG_EXERCISES.slice(150, 152);

  screen.rerender(<NameList exercises={results} />);

  expect(listShownNames()).toEqual(results.map(({ name }) => name));
  expect(screen.getByText('2 results')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(100));
  expect(getCellCount()).toBe(2);
});

test('fills the viewport before the list has grown', () => {
  render(<NameList exercises={[]} />);
  const results = CATALOG_EXERCISES.slice(0, 100);

  screen.rerender(<NameList exercises={results} />);

  expect(listShownNames().slice(0, 6)).toEqual(results.slice(0, 6).map(({ name }) => name));
  act(() => jest.advanceTimersByTime(100));
  expect(getCellCount()).toBe(100);
});
