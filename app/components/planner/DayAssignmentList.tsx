import { addDays } from '@ironweek/core/dates/local-date';
import { resolveWeeklyDayPlan } from '@ironweek/core/planner/day-plan';
import { assignDays, type EditScope } from '@ironweek/core/planner/plan-edits';
import type { DayView } from '@ironweek/core/planner/week-view';
import { sortRoutines } from '@ironweek/core/routines/routine-name';
import { useNavigation } from '@react-navigation/native';
import Check from '@lucide/icons/icons/check';
import Moon from '@lucide/icons/icons/moon';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { describeRoutineChoice } from '../routines/routine-text';
import { RoutineThumbnail } from '../routines/RoutineThumbnail';
import { commitPlanChanges } from './commit-plan-changes';
import { describeAssignment } from './day-text';

const SCOPES: EditScope[] = ['this_week', 'every_week'];

/** Assigns a routine or rest. For a day that can no longer change, it edits that weekday of the coming weeks. */
export function DayAssignmentList({ day, onClose }: { day: DayView; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = usePlannerContext();
  const { date, isEditable } = day;
  const weeklyDayPlan = resolveWeeklyDayPlan(context.plan, date < context.today ? addDays(date, 7) : date);
  const [scope, setScope] = useState<EditScope>(
    isEditable && weeklyDayPlan.kind !== 'unplanned' ? 'this_week' : 'every_week',
  );
  const selectedPlan = scope === 'this_week' ? day.dayPlan : weeklyDayPlan;

  const options = [
    {
      routineId: null,
      title: t('planner.state.rest'),
      leading: <IconTile icon={Moon} />,
      isSelected: selectedPlan.kind === 'rest',
    },
    ...sortRoutines(context.routinesById.values()).map((routine) => ({
      routineId: routine.id,
      title: routine.name,
      subtitle: describeRoutineChoice(routine),
      leading: <RoutineThumbnail items={routine.items} />,
      isSelected: selectedPlan.routineId === routine.id,
    })),
  ];

  return (
    <>
      <SectionHeader
        title={
          isEditable ? t('planner.day.assign') : t('planner.day.assignWeekday', { day: formatDate(date, 'weekday') })
        }
      />
      {isEditable && (
        <SegmentedControl
          label={t('planner.day.scopeLabel')}
          options={SCOPES.map((value) => ({ value, label: t(`planner.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <View style={styles.list}>
        <View role="radiogroup" aria-label={t('planner.day.assign')}>
          {options.map(({ routineId, isSelected, ...row }) => (
            <ListRow
              key={routineId}
              {...row}
              role="radio"
              aria-label={row.title}
              aria-checked={isSelected}
              trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
              onPress={() => {
                onClose();
                void commitPlanChanges(
                  assignDays(context, [{ date, routineId }], scope),
                  describeAssignment(row.title, date, scope),
                );
              }}
            />
          ))}
        </View>
        <ListRow
          leading={<IconTile icon={Plus} tone="accent" />}
          tone="accent"
          title={t('routines.create')}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
