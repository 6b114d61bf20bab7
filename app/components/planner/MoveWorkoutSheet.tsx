import { listMoveTargets } from '@ironweek/core/planner/plan-edits';
import { isFreeDay, type DayView } from '@ironweek/core/planner/week-view';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { ActionSheet } from '../common/ActionSheet';
import { commitMove } from './commit-plan-changes';
import { getDayTitle } from './day-text';

/** The menu equivalent of dragging a day. It also reaches into the following week. It is open while mounted. */
export function MoveWorkoutSheet({ day, onClose }: { day: DayView; onClose: () => void }) {
  const { t } = useTranslation();
  const context = usePlannerContext();
  const actions = listMoveTargets(context, day).map((target) => ({
    label: formatDate(target.date, 'long'),
    description: isFreeDay(target)
      ? t('planner.move.freeDay')
      : t('planner.move.swapWith', { name: getDayTitle(target) }),
    icon: isFreeDay(target) ? ArrowRight : ArrowLeftRight,
    onPress: () => void commitMove(day, target),
  }));
  return (
    <ActionSheet
      isOpen
      title={t('planner.move.title', { name: getDayTitle(day) })}
      subtitle={t(actions.length > 0 ? 'planner.move.subtitle' : 'planner.move.noTarget')}
      actions={actions}
      onClose={onClose}
    />
  );
}
