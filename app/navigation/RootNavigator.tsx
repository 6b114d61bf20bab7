import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { BackHeader } from '../components/common/BackHeader';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { features } from './features';
import { TabNavigator } from './TabNavigator';

interface ScreenDefinition {
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

// Untyped here, because `Feature` checks each screen against its route's params.
const Stack = createNativeStackNavigator();

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <ErrorBoundary header={navigation.canGoBack() && <BackHeader />}>{children}</ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      {features
        .flatMap((feature) => Object.entries<ScreenDefinition>(feature.screens))
        .map(([name, screen]) => (
          <Stack.Screen key={name} name={name} {...screen} />
        ))}
    </Stack.Navigator>
  );
}
