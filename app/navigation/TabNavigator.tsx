import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { NutritionScreen } from '../screens/nutrition/NutritionScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import type { TabParamList } from './param-lists';
import { TabBar } from './TabBar';
import { useModulePreload } from './use-module-preload';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useModulePreload();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Train" getComponent={() => TrainScreen} />
      <Tab.Screen name="Nutrition" getComponent={() => NutritionScreen} />
      <Tab.Screen name="Community" getComponent={() => CommunityScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
