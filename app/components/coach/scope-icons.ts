import type { CoachScope } from '@ironweek/core/coach/links';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Utensils from 'lucide-react-native/icons/utensils';

export const SCOPE_ICONS: Record<CoachScope, LucideIcon> = {
  view_workouts: Dumbbell,
  view_metrics: Activity,
  view_injuries: Bandage,
  view_nutrition: Utensils,
  assign_routines: ClipboardList,
};
