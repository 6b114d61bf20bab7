import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './routes/account';
import type { CoachParamList } from './routes/coach';
import type { CommunityParamList } from './routes/community';
import type { ExercisesParamList } from './routes/exercises';
import type { HydrationParamList } from './routes/hydration';
import type { InjuriesParamList } from './routes/injuries';
import type { MetricsParamList } from './routes/metrics';
import type { ModerationParamList } from './routes/moderation';
import type { NotificationsParamList } from './routes/notifications';
import type { NutritionParamList } from './routes/nutrition';
import type { OnboardingParamList } from './routes/onboarding';
import type { PlannerParamList } from './routes/planner';
import type { ProgressParamList } from './routes/progress';
import type { RoutinesParamList } from './routes/routines';
import type { SyncParamList } from './routes/sync';
import type { TransferParamList } from './routes/transfer';
import type { WorkoutParamList } from './routes/workout';

export type TrainSection = 'plan' | 'routines' | 'library' | 'progress';

export type TabParamList = {
  Today: undefined;
  Train: { section?: TrainSection } | undefined;
  /** Without `date`, the tab follows the current day. */
  Nutrition: { date?: string } | undefined;
  Community: undefined;
  Profile: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  CoachParamList &
  CommunityParamList &
  ExercisesParamList &
  HydrationParamList &
  InjuriesParamList &
  MetricsParamList &
  ModerationParamList &
  NotificationsParamList &
  NutritionParamList &
  OnboardingParamList &
  PlannerParamList &
  ProgressParamList &
  RoutinesParamList &
  SyncParamList &
  TransferParamList &
  WorkoutParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

/** The type argument of `useNavigation` where `push`, `replace` or `popTo` is needed. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this global. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
