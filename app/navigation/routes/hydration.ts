import { HydrationReminders } from '../../components/hydration/HydrationReminders';
import { HydrationSettingsScreen } from '../../screens/hydration/HydrationSettingsScreen';
import type { Feature } from '../feature';

export type HydrationParamList = { HydrationSettings: undefined };

export const hydrationFeature: Feature<HydrationParamList> = {
  screens: { HydrationSettings: { getComponent: () => HydrationSettingsScreen } },
  Effects: HydrationReminders,
};
