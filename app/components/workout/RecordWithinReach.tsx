import type { Routine } from '@ironweek/core/routines/schemas';
import { findRoutineRecordWithinReach } from '@ironweek/core/workout/record-within-reach';
import Trophy from '@lucide/icons/icons/trophy';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { usePersonalRecords } from '../../hooks/use-personal-records';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatRecordWithinReach } from '../../locales/record-formats';
import { useEntities } from '../../store/entities';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** One line on a record that `routine` comes close to. Renders nothing when there is none. */
export function RecordWithinReach({ routine }: { routine: Pick<Routine, 'items'> }) {
  const { unit } = useWeightFormat();
  const history = usePersonalRecords();
  const injuries = useEntities('injury');
  const lookupExercise = useExerciseLookup();
  const record = findRoutineRecordWithinReach(routine.items, history, lookupExercise, injuries);
  if (!record) return null;
  return (
    <Row gap="sm">
      <Icon icon={Trophy} color="record" size={16} />
      <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
        <Text variant="caption" color="record" weight="semibold">
          {lookupExercise(record.exerciseId)?.name}
        </Text>
        {` · ${formatRecordWithinReach(record, unit)}`}
      </Text>
    </Row>
  );
}
