import type { RankedRecord } from '@ironweek/core/workout/record-significance';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import {
  formatRecordGain,
  formatRecordParts,
  formatRecordWithKind,
  joinValueParts,
  preventLineBreaks,
} from '../../../locales/record-formats';
import { Badge } from '../../common/Badge';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Column } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { getExerciseName } from '../exercise-name';

function RecordValue({ record }: { record: RankedRecord }) {
  const { unit } = useWeightFormat();
  const gain = formatRecordGain(record, unit);
  return (
    <Column align="flex-end">
      <Stat {...formatRecordParts(record.kind, record.value, unit)} />
      {gain && (
        <Text variant="caption" weight="semibold" color={record.significance === 'major' ? 'record' : 'textSecondary'}>
          {joinValueParts(gain)}
        </Text>
      )}
    </Column>
  );
}

/** One row for each improved record, then one quieter row for all first records of an exercise. */
export function OtherRecords({ records }: { records: readonly RankedRecord[] }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  if (records.length === 0) return null;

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
            trailing={<RecordValue record={record} />}
          />
        ))}
      {Object.entries(firstRecordsByExerciseId).map(([exerciseId, firstRecords]) => (
        <ListRow
          key={exerciseId}
          leading={<ExerciseThumbnail exerciseId={exerciseId} />}
          title={getExerciseName({ exerciseId })}
          subtitle={firstRecords.map((record) => preventLineBreaks(formatRecordWithKind(record, unit))).join(' · ')}
          trailing={<Badge label={t('workout.celebration.firstRecords')} />}
        />
      ))}
    </ListGroup>
  );
}
