import type { ExerciseEntry } from '@ironweek/core/progress/exercise-history';
import type { ExerciseRecords } from '@ironweek/core/records/personal-records';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { IMPROVED_KIND_ORDER } from '@ironweek/core/workout/record-significance';
import { compact } from 'es-toolkit/array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../../locales/date-formats';
import { formatRecordParts } from '../../../locales/record-formats';
import { formatBestSet } from '../../../locales/set-formats';
import { ListRow } from '../../common/ListRow';
import { Stat } from '../../common/Stat';
import { getExerciseName } from '../../exercises/exercise-name';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { formatRecordSet } from '../progress-text';
import type { TrainingLog } from '../training-log';

interface ExerciseRecordsRowProps extends Pick<TrainingLog, 'display' | 'onSelectExercise'> {
  /** The exercise's latest entry, which stands in for the records of a distance exercise. */
  entry: ExerciseEntry;
  records: ExerciseRecords | undefined;
}

/** The current records of one exercise. */
export const ExerciseRecordsRow = memo(function ExerciseRecordsRow({
  entry: { date, exercise },
  records,
  display,
  onSelectExercise,
}: ExerciseRecordsRowProps) {
  const { t } = useTranslation();
  const { today, unit, lookupExercise } = display;
  const [mainRecord, ...otherRecords] = IMPROVED_KIND_ORDER.flatMap((kind) => records?.[kind] ?? []);
  const [bestSet] = exercise.bestSets;
  const describeRecord = (record: PersonalRecord) =>
    `${t(`workout.records.shortKind.${record.kind}`)}: ${formatRecordSet(record, exercise.loadType, unit)}`;
  const caption =
    otherRecords.map(describeRecord).join('\n') ||
    compact([
      !mainRecord && bestSet && formatBestSet(bestSet, exercise, unit),
      formatRelativeDate(mainRecord?.date ?? date, today),
    ]).join(' · ');
  return (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} />}
      title={getExerciseName(exercise, lookupExercise)}
      subtitle={caption}
      trailing={
        mainRecord && (
          <Stat
            {...formatRecordParts(mainRecord.kind, mainRecord.value, unit)}
            label={t(`workout.records.shortKind.${mainRecord.kind}`)}
            align="right"
          />
        )
      }
      onPress={() => onSelectExercise(exercise.exerciseId)}
    />
  );
});
