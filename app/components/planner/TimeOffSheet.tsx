import { addTimeOff, proposeTimeOff, validateTimeOff } from '@ironweek/core/planner/time-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlannerContext } from '../../hooks/use-planner-context';
import { formatDateRange } from '../../locales/date-formats';
import { generateId } from '../../store/entities';
import { useToday } from '../../store/today';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { commitPlanChanges } from './commit-plan-changes';

/** Adds a range of time off. It is open while mounted. */
export function TimeOffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [timeOff, setTimeOff] = useState(() => ({ id: generateId(), ...proposeTimeOff(getPlannerContext()) }));
  const error = validateTimeOff(timeOff, today);
  const errorMessage = error ? t(`planner.timeOff.errors.${error}`) : undefined;

  async function saveTimeOff() {
    const message = t('planner.toast.timeOffAdded', { range: formatDateRange(timeOff.startDate, timeOff.endDate) });
    onClose();
    await commitPlanChanges(addTimeOff(getPlannerContext(), timeOff), message);
  }

  return (
    <Sheet
      isOpen
      title={t('planner.timeOff.title')}
      onClose={onClose}
      footer={<Button label={t('planner.timeOff.save')} disabled={error !== null} onPress={saveTimeOff} />}
    >
      <Text color="textSecondary">{t('planner.timeOff.explanation')}</Text>
      <DateField
        label={t('planner.timeOff.startDate')}
        value={timeOff.startDate}
        minDate={today}
        error={error === 'starts_in_past' ? errorMessage : undefined}
        onChange={(startDate) =>
          setTimeOff({ ...timeOff, startDate, endDate: startDate > timeOff.endDate ? startDate : timeOff.endDate })
        }
      />
      <DateField
        label={t('planner.timeOff.endDate')}
        value={timeOff.endDate}
        minDate={timeOff.startDate}
        error={error === 'starts_in_past' ? undefined : errorMessage}
        onChange={(endDate) => setTimeOff({ ...timeOff, endDate })}
      />
    </Sheet>
  );
}
