import { RoutineEditorScreen } from '../../screens/routines/RoutineEditorScreen';
import { SuggestRoutineScreen } from '../../screens/routines/SuggestRoutineScreen';
import type { Feature } from '../feature';

export type RoutinesParamList = {
  /** Without `routineId`, creates a routine, from `sourceSessionId` or starting with `exerciseId` when given. */
  RoutineEditor: { routineId?: string; sourceSessionId?: string; exerciseId?: string } | undefined;
  SuggestRoutine: undefined;
};

export const routinesFeature: Feature<RoutinesParamList> = {
  screens: {
    RoutineEditor: { getComponent: () => RoutineEditorScreen },
    SuggestRoutine: { getComponent: () => SuggestRoutineScreen },
  },
};
