import BottomSheet from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useAppForm } from '../components/common/form/use-app-form';
import { loadPickerModules } from '../components/exercises/picker-modules';
import { loadLoggerModules } from '../components/workout/logger/logger-modules';
import { useModulePreload } from '../hooks/use-module-preload';
import { preloadDateFormats } from '../locales/date-formats';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { NutritionScreen } from '../screens/nutrition/NutritionScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import type { TabParamList } from './param-lists';
import { PrerenderedTab } from './PrerenderedTab';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The logger, which Today's main action opens, the slowest libraries that Today does not use, the picker and dates. */
const MODULE_LOADERS = [
  loadLoggerModules,
  () => FlashList,
  () => BottomSheet,
  () => useAppForm,
  loadPickerModules,
  preloadDateFormats,
];

export function TabNavigator() {
  useModulePreload(MODULE_LOADERS);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children }) => (
        <PrerenderedTab>
          <ErrorBoundary>{children}</ErrorBoundary>
        </PrerenderedTab>
      )}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Train" getComponent={() => TrainScreen} />
      <Tab.Screen name="Nutrition" getComponent={() => NutritionScreen} />
      {/* Its content comes from the server, so there is nothing to prerender. */}
      <Tab.Screen name="Community" getComponent={() => CommunityScreen} options={{ lazy: true }} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
