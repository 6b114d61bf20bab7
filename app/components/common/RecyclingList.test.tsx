import { act, render, screen } from '@testing-library/react-native';
import { Text, type ViewProps } from 'react-native';
import { RecyclingList } from './RecyclingList';

function NameList({ names }: { names: string[] }) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('ignores a late layout event of an item that the data no longer has', async () => {
  render(<NameList names={['Squat', 'Row', 'Curl']} />);
  let cell = (await screen.findByText('Curl')).parent;
  while (cell && !cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell?.props as Required<ViewProps>;

  screen.rerender(<NameList names={['Squat']} />);
  act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0 } } } as never));

  expect(screen.getByText('Squat')).toBeOnTheScreen();
  expect(screen.queryByText('Curl')).toBeNull();
});
