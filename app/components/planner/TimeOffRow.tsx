import { countDaysBetween } from '@ironweek/core/dates/local-date';
import type { TimeOffFields } from '@ironweek/core/planner/day-plan';
import { endTimeOff } from '@ironweek/core/planner/time-off';
import TreePalm from '@lucide/icons/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { getPlannerContext } from '../../hooks/use-planner-context';
import { formatDateRange } from '../../locales/date-formats';
import { useToday } from '../../store/today';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { commitPlanChanges } from './commit-plan-changes';

/** A current or upcoming range of time off, with the button that ends it. */
export function TimeOffRow({ timeOff }: { timeOff: TimeOffFields }) {
  const { t } = useTranslation();
  const today = useToday();
  const title = formatDateRange(timeOff.startDate, timeOff.endDate);
  const actionLabel = t(timeOff.startDate <= today ? 'planner.timeOff.end' : 'common.remove');
  return (
    <ListRow
      icon={TreePalm}
      title={title}
      subtitle={t('planner.timeOff.dayCount', { count: countDaysBetween(timeOff.startDate, timeOff.endDate) + 1 })}
      action={
        <Button
          variant="ghost"
          tone="accent"
          size="medium"
          label={actionLabel}
          aria-label={`${actionLabel}, ${title}`}
          onPress={() => commitPlanChanges(endTimeOff(getPlannerContext(), timeOff), t('planner.toast.timeOffEnded'))}
        />
      }
    />
  );
}
