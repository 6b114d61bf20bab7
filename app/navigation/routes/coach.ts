import { AssignRoutineScreen } from '../../screens/coach/AssignRoutineScreen';
import { ClientExerciseScreen } from '../../screens/coach/ClientExerciseScreen';
import { ClientHistoryScreen } from '../../screens/coach/ClientHistoryScreen';
import { ClientRecordsScreen } from '../../screens/coach/ClientRecordsScreen';
import { ClientScreen } from '../../screens/coach/ClientScreen';
import { ClientSessionScreen } from '../../screens/coach/ClientSessionScreen';
import { CoachAreaScreen } from '../../screens/coach/CoachAreaScreen';
import { CoachCodeScreen } from '../../screens/coach/CoachCodeScreen';
import { CoachLinkScreen } from '../../screens/coach/CoachLinkScreen';
import type { Feature } from '../feature';

export type CoachParamList = {
  CoachCode: undefined;
  /** The consent screen while the link awaits consent, and its settings once it is active. */
  CoachLink: undefined;
  CoachArea: undefined;
  Client: { clientId: string };
  ClientHistory: { clientId: string };
  ClientRecords: { clientId: string };
  ClientSession: { clientId: string; sessionId: string };
  ClientExercise: { clientId: string; exerciseId: string };
  AssignRoutine: { clientId: string };
};

export const coachFeature: Feature<CoachParamList> = {
  screens: {
    CoachCode: { getComponent: () => CoachCodeScreen },
    CoachLink: { getComponent: () => CoachLinkScreen },
    CoachArea: { getComponent: () => CoachAreaScreen },
    Client: { getComponent: () => ClientScreen },
    ClientHistory: { getComponent: () => ClientHistoryScreen },
    ClientRecords: { getComponent: () => ClientRecordsScreen },
    ClientSession: { getComponent: () => ClientSessionScreen },
    ClientExercise: { getComponent: () => ClientExerciseScreen },
    AssignRoutine: { getComponent: () => AssignRoutineScreen },
  },
};
