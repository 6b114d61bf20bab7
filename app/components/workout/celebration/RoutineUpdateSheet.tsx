import type { RoutineChange, RoutineUpdate } from '@ironweek/core/workout/routine-update';
import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import Layers from '@lucide/icons/icons/layers';
import Link from '@lucide/icons/icons/link';
import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import Timer from '@lucide/icons/icons/timer';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../locales/i18n';
import { Button } from '../../common/Button';
import { IconTile } from '../../common/IconTile';
import { Sheet } from '../../common/Sheet';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { getExerciseName } from '../../exercises/exercise-name';
import { saveRoutine } from '../../routines/routine-actions';
import { formatRestTime } from '../RestTimePicker';

const CHANGE_APPEARANCES = {
  added: { icon: Plus, tone: 'success' },
  removed: { icon: Minus, tone: 'error' },
  targetSets: { icon: Layers },
  restSec: { icon: Timer },
  order: { icon: ArrowUpDown },
  supersets: { icon: Link },
} as const;

function describeChange(change: RoutineChange): string {
  if (!('value' in change)) return i18n.t(`workout.routineUpdate.${change.kind}`);
  const { value, previousValue } = change;
  return change.kind === 'targetSets'
    ? i18n.t('workout.routineUpdate.targetSets', { count: value, previousValue })
    : i18n.t('workout.routineUpdate.restSec', {
        value: formatRestTime(value),
        previousValue: formatRestTime(previousValue),
      });
}

interface RoutineUpdateSheetProps {
  update: RoutineUpdate;
  /** Called when the sheet is dismissed without an answer. */
  onClose: () => void;
  onAnswered: () => void;
}

/** Offers to carry a workout's changes over to its routine. It is open while mounted. */
export function RoutineUpdateSheet({ update: { routine, changes }, onClose, onAnswered }: RoutineUpdateSheetProps) {
  const { t } = useTranslation();
  const { name } = routine;

  async function updateRoutine() {
    if (await saveRoutine(routine, t('workout.routineUpdate.done', { name }))) onAnswered();
  }

  const footer = (
    <>
      <Button label={t('workout.routineUpdate.accept')} onPress={updateRoutine} />
      <Button variant="secondary" label={t('workout.routineUpdate.decline')} onPress={onAnswered} />
    </>
  );
  return (
    <Sheet isOpen title={t('workout.routineUpdate.title')} subtitle={name} footer={footer} onClose={onClose}>
      {changes.map((change, changeIndex) => (
        <Row key={changeIndex} gap="md">
          <IconTile {...CHANGE_APPEARANCES[change.kind]} size={36} />
          <Column flex={1}>
            <Text variant="label">{'exerciseId' in change ? getExerciseName(change) : describeChange(change)}</Text>
            {'exerciseId' in change && <Text color="textSecondary">{describeChange(change)}</Text>}
          </Column>
        </Row>
      ))}
    </Sheet>
  );
}
