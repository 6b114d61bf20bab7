import { findSwapOffer } from '@ironweek/core/planner/swap-offer';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { Banner } from '../common/Banner';
import { commitPlanChanges } from './commit-plan-changes';
import { describeAssignment, getDayTitle } from './day-text';

/** Offers to swap two days after `session` completed a routine that is planned for later that week. */
export function DaySwapOffer({ session }: { session: Pick<SessionSummary, 'date' | 'routineId'> }) {
  const { t } = useTranslation();
  const offer = findSwapOffer(usePlannerContext(), session);
  if (!offer) return null;
  const { laterDay, displacedRoutine, changes } = offer;
  const day = formatDate(laterDay.date, 'weekday');
  const undoMessage = describeAssignment(displacedRoutine?.name ?? t('planner.state.rest'), laterDay.date, 'this_week');
  return (
    <Banner
      icon={ArrowLeftRight}
      title={t('planner.swapOffer.title', { name: getDayTitle(laterDay), day })}
      message={
        displacedRoutine
          ? t('planner.swapOffer.withRoutine', { name: displacedRoutine.name, day })
          : t('planner.swapOffer.withRest', { day })
      }
      action={{ label: t('planner.swapOffer.accept'), onPress: () => void commitPlanChanges(changes, undoMessage) }}
    />
  );
}
