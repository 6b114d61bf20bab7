import { addDays, getWeekday, getWeekStart, listDates } from '@ironweek/core/dates/local-date';
import { resolveWeeklyDayPlan } from '@ironweek/core/planner/day-plan';
import { assignWeekdays, createDayAssignment } from '@ironweek/core/planner/plan-edits';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { commitPlanChanges } from '../planner/commit-plan-changes';
import { describeAssignment } from '../planner/day-text';

/** Assigns `routine` to one weekday of the weekly plan. It is open while mounted. */
export function AddToPlanSheet({ routine, onClose }: { routine: RoutineFields; onClose: () => void }) {
  const { t } = useTranslation();
  const context = usePlannerContext();
  // The past days of the current week can follow an earlier plan.
  const nextWeekStart = getWeekStart(addDays(context.today, 7), context.firstWeekday);
  return (
    <Sheet isOpen title={t('routines.addToPlan')} subtitle={routine.name} onClose={onClose}>
      <View style={styles.list}>
        {listDates(nextWeekStart, addDays(nextWeekStart, 6)).map((date) => {
          const { kind, routineId } = resolveWeeklyDayPlan(context.plan, date);
          const plannedName = routineId && context.routinesById.get(routineId)?.name;
          return (
            <ListRow
              key={date}
              title={formatDate(date, 'weekday')}
              subtitle={plannedName ?? t(kind === 'unplanned' ? 'planner.state.unplanned' : 'planner.state.rest')}
              onPress={() => {
                onClose();
                void commitPlanChanges(
                  assignWeekdays(context, [{ weekday: getWeekday(date), ...createDayAssignment(routine.id) }]),
                  describeAssignment(routine.name, date, 'every_week'),
                );
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
