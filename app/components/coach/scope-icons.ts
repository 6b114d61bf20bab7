import type { CoachScope } from '@ironweek/core/coach/links';
import type { LucideIconData } from '@lucide/icons';
import Activity from '@lucide/icons/icons/activity';
import Bandage from '@lucide/icons/icons/bandage';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Utensils from '@lucide/icons/icons/utensils';

export const SCOPE_ICONS: Record<CoachScope, LucideIconData> = {
  view_workouts: Dumbbell,
  view_metrics: Activity,
  view_injuries: Bandage,
  view_nutrition: Utensils,
  assign_routines: ClipboardList,
};
