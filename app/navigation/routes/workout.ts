import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { EditorState } from '../../components/workout/editor/editor-state';
import { WorkoutEffects } from '../../components/workout/WorkoutEffects';
import { ActiveWorkoutScreen } from '../../screens/workout/ActiveWorkoutScreen';
import { SessionEditorScreen } from '../../screens/workout/SessionEditorScreen';
import { WorkoutCelebrationScreen } from '../../screens/workout/WorkoutCelebrationScreen';
import { WorkoutSettingsScreen } from '../../screens/workout/WorkoutSettingsScreen';
import type { WorkoutResult } from '../../store/finish-workout';
import { SLIDE_UP_OPTIONS, type Feature } from '../feature';

export type WorkoutParamList = {
  /** Needs a draft: open it through `useStartWorkout` unless one exists. */
  ActiveWorkout: undefined;
  WorkoutCelebration: { result: WorkoutResult };
  /** Without `sessionId`, it adds a session on `date`, or today. `loadedState` skips the loading screen. */
  SessionEditor: { sessionId?: string; date?: LocalDate; loadedState?: EditorState | null } | undefined;
  WorkoutSettings: undefined;
};

export const workoutFeature: Feature<WorkoutParamList> = {
  screens: {
    ActiveWorkout: { getComponent: () => ActiveWorkoutScreen, options: SLIDE_UP_OPTIONS },
    WorkoutCelebration: {
      getComponent: () => WorkoutCelebrationScreen,
      options: { animation: 'fade', gestureEnabled: false },
    },
    SessionEditor: { getComponent: () => SessionEditorScreen, options: SLIDE_UP_OPTIONS },
    WorkoutSettings: { getComponent: () => WorkoutSettingsScreen },
  },
  Effects: WorkoutEffects,
};
