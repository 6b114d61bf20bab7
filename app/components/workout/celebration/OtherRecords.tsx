import type { RankedRecord } from '@ironweek/core/workout/record-significance';
import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatRecordWithKind, preventLineBreaks } from '../../../locales/record-formats';
import { Badge } from '../../common/Badge';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { getExerciseName } from '../../exercises/exercise-name';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { RecordValue } from '../../records/RecordValue';

/** One row for each improved record, then one quieter row for all first records of an exercise. */
export function OtherRecords({ records }: { records: readonly RankedRecord[] }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const navigation = useNavigation();
  if (records.length === 0) return null;

  const openProgress = (exerciseId: string) => navigation.navigate('ExerciseProgress', { exerciseId });
  const firstRecordsByExerciseId = groupBy(
    records.filter(({ significance }) => significance === 'first'),
    ({ exerciseId }) => exerciseId,
  );
  return (
    <ListGroup>
      {records
        .filter(({ significance }) => significance !== 'first')
        .map((record) => (
          <ListRow
            key={`${record.exerciseId}/${record.kind}`}
            leading={<ExerciseThumbnail exerciseId={record.exerciseId} />}
            title={getExerciseName(record)}
            subtitle={t(
              record.significance === 'major'
                ? `workout.records.kind.${record.kind}`
                : 'workout.celebration.lighterLoad',
            )}
            trailing={<RecordValue record={record} unit={unit} isMinor={record.significance !== 'major'} />}
            onPress={() => openProgress(record.exerciseId)}
          />
        ))}
      {Object.entries(firstRecordsByExerciseId).map(([exerciseId, firstRecords]) => (
        <ListRow
          key={exerciseId}
          leading={<ExerciseThumbnail exerciseId={exerciseId} />}
          title={getExerciseName({ exerciseId })}
          subtitle={firstRecords.map((record) => preventLineBreaks(formatRecordWithKind(record, unit))).join(' · ')}
          trailing={<Badge label={t('workout.celebration.firstRecords')} />}
          onPress={() => openProgress(exerciseId)}
        />
      ))}
    </ListGroup>
  );
}
