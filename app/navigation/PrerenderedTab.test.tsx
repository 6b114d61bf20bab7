import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { type ReactNode, useEffect } from 'react';
import { Text } from 'react-native';
import { getToday, startDateTracking, useToday } from '../store/today';
import { PrerenderedTab } from './PrerenderedTab';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function buildTab(isFocused: boolean, content: ReactNode) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return <PrerenderedTab>{content}</PrerenderedTab>;
}

test('renders an unopened tab without its effects, and keeps them running once it was opened', async () => {
  jest.useFakeTimers();
  const [onRender, onCleanUp] = [jest.fn(), jest.fn()];
  const onEffect = jest.fn(() => onCleanUp);
  function TabContent() {
    onRender();
    useEffect(() => onEffect(), []);
    return null;
  }
  const content = <TabContent />;

  const { rerender } = render(buildTab(false, content));
  expect(onRender).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(onRender).toHaveBeenCalled();
  expect(onEffect).not.toHaveBeenCalled();

  rerender(buildTab(true, content));
  rerender(buildTab(false, content));
  expect(onEffect).toHaveBeenCalledTimes(1);
  expect(onCleanUp).not.toHaveBeenCalled();
});

test('shows the current date in a tab that was prerendered on an earlier day', async () => {
  jest.useFakeTimers();
  const stopDateTracking = startDateTracking();
  const DateText = () => <Text>{useToday()}</Text>;
  const { rerender } = render(buildTab(false, <DateText />));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  // The content renders a second time while hidden, and not when it is opened.
  const content = <DateText />;
  await act(async () => rerender(buildTab(false, content)));
  await act(() => jest.advanceTimersByTimeAsync(24 * 3_600_000));

  rerender(buildTab(true, content));

  expect(screen.getByText(getToday())).toBeOnTheScreen();
  stopDateTracking();
});
