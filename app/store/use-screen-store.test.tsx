import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { createStore } from 'zustand';
import { COVERED_UPDATE_DELAY_MS, useScreenStore } from './use-screen-store';

type ParamList = { Counter: undefined; Cover: undefined };

const Stack = createNativeStackNavigator<ParamList>();
const navigationRef = createNavigationContainerRef<ParamList>();
const counterStore = createStore(() => 0);

function CounterScreen() {
  return <Text testID="count">{useScreenStore(counterStore, (count) => count)}</Text>;
}

function expectCount(count: number) {
  expect(screen.getByTestId('count', { includeHiddenElements: true })).toHaveTextContent(String(count));
}

beforeEach(() => {
  jest.useFakeTimers();
  counterStore.setState(0);
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Counter" component={CounterScreen} />
        <Stack.Screen name="Cover">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
});
afterEach(() => jest.useRealTimers());

test('updates the focused screen at once', () => {
  act(() => counterStore.setState(1));
  expectCount(1);
});

test('updates a covered screen after the delay', () => {
  act(() => navigationRef.navigate('Cover'));
  act(() => counterStore.setState(1));
  expectCount(0);
  act(() => jest.advanceTimersByTime(COVERED_UPDATE_DELAY_MS));
  expectCount(1);
});

test('updates a covered screen as soon as it gains focus', () => {
  act(() => navigationRef.navigate('Cover'));
  act(() => counterStore.setState(1));
  act(() => navigationRef.goBack());
  expectCount(1);
});
