import Dumbbell from '@lucide/icons/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatRelativeDate } from '../../locales/date-formats';
import { shortenName } from '../../locales/name-format';
import { formatSessionTotals } from '../../locales/set-formats';
import { useSessionSummaries } from '../../store/sessions';
import { useToday } from '../../store/today';
import { ActionSheet } from '../common/ActionSheet';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { getWorkoutName } from './workout-text';

const LISTED_WORKOUT_COUNT = 15;

interface WorkoutChoiceSheetProps {
  onClose: () => void;
  onSelect: (sessionId: string) => void;
}

/** Lists the user's latest workouts. It is open while mounted. */
export function WorkoutChoiceSheet({ onClose, onSelect }: WorkoutChoiceSheetProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const today = useToday();
  const sessions = useSessionSummaries().slice(-LISTED_WORKOUT_COUNT).reverse();
  const sheetProps = { isOpen: true, title: t('community.composer.addWorkout'), onClose };

  if (sessions.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon={Dumbbell}
          title={t('community.composer.noWorkoutsTitle')}
          message={t('community.composer.noWorkoutsMessage')}
        />
      </Sheet>
    );
  }
  return (
    <ActionSheet
      {...sheetProps}
      actions={sessions.map((session) => ({
        icon: Dumbbell,
        label: `${shortenName(getWorkoutName(session))} · ${formatRelativeDate(session.date, today)}`,
        description: formatSessionTotals(session, unit),
        onPress: () => onSelect(session.id),
      }))}
    />
  );
}
