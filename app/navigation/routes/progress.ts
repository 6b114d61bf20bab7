import { AchievementsScreen } from '../../screens/progress/AchievementsScreen';
import { ExerciseProgressScreen } from '../../screens/progress/ExerciseProgressScreen';
import { HistoryScreen } from '../../screens/progress/HistoryScreen';
import { PersonalRecordsScreen } from '../../screens/progress/PersonalRecordsScreen';
import { SessionDetailScreen } from '../../screens/progress/SessionDetailScreen';
import type { Feature } from '../feature';

export type ProgressParamList = {
  /** With `exerciseId`, it lists only the sessions that trained that exercise. */
  History: { exerciseId?: string } | undefined;
  SessionDetail: { sessionId: string };
  PersonalRecords: undefined;
  ExerciseProgress: { exerciseId: string };
  Achievements: undefined;
};

export const progressFeature: Feature<ProgressParamList> = {
  screens: {
    History: { getComponent: () => HistoryScreen },
    SessionDetail: { getComponent: () => SessionDetailScreen },
    PersonalRecords: { getComponent: () => PersonalRecordsScreen },
    ExerciseProgress: { getComponent: () => ExerciseProgressScreen },
    Achievements: { getComponent: () => AchievementsScreen },
  },
};
