import { TrainingReminders } from '../../components/planner/TrainingReminders';
import { PlannerSettingsScreen } from '../../screens/planner/PlannerSettingsScreen';
import { PlanWeekScreen } from '../../screens/planner/PlanWeekScreen';
import type { Feature } from '../feature';

export type PlannerParamList = { PlanWeek: undefined; PlannerSettings: undefined };

export const plannerFeature: Feature<PlannerParamList> = {
  screens: {
    PlanWeek: { getComponent: () => PlanWeekScreen },
    PlannerSettings: { getComponent: () => PlannerSettingsScreen },
  },
  Effects: TrainingReminders,
};
