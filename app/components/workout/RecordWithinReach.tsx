import { findInjuryWarning } from '@ironweek/core/injuries/injury-warning';
import type { Routine } from '@ironweek/core/routines/schemas';
import { planRoutine } from '@ironweek/core/workout/create-draft';
import type { PlannedExercise } from '@ironweek/core/workout/prefill';
import { findRecordWithinReach } from '@ironweek/core/workout/record-within-reach';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { getPersonalRecords } from '../../hooks/use-personal-records';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatRecordWithinReach } from '../../locales/record-formats';
import { useEntities } from '../../store/entities';
import { loadPrefillSource } from '../../store/prefill-source';
import { useSessionSummaries } from '../../store/sessions';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import type { RankedRecord } from '@ironweek/core/workout/record-significance';

function listRecordsWithinReach(exercises: readonly PlannedExercise[]): RankedRecord[] {
  const { currentRecords } = getPersonalRecords();
  return exercises.flatMap((exercise) =>
    exercise.sets.flatMap((set) => findRecordWithinReach(exercise, set, currentRecords) ?? []),
  );
}

/** One line on the first record that the prefilled sets of `routine` come close to, outside injured areas. */
export function RecordWithinReach({ routine: { items } }: { routine: Pick<Routine, 'items'> }) {
  const { unit } = useWeightFormat();
  const summaries = useSessionSummaries();
  const injuries = useEntities('injury');
  const lookupExercise = useExerciseLookup();
  const [records, setRecords] = useState<RankedRecord[]>([]);

  // Loading in an effect keeps the derivation of records out of the first paint of Today.
  useEffect(() => {
    let isCurrent = true;
    void loadPrefillSource(items).then(
      (source) => isCurrent && setRecords(listRecordsWithinReach(planRoutine({ items }, source))),
    );
    return () => {
      isCurrent = false;
    };
  }, [items, summaries]);

  const record = records.find(({ exerciseId }) => !findInjuryWarning(lookupExercise(exerciseId), injuries));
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
