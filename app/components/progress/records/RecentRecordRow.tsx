import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../../locales/date-formats';
import { ListRow } from '../../common/ListRow';
import { getExerciseName } from '../../exercises/exercise-name';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { RecordValue } from '../../records/RecordValue';
import type { TrainingLog } from '../training-log';

interface RecentRecordRowProps extends Pick<TrainingLog, 'display' | 'onSelectExercise'> {
  record: PersonalRecord;
}

export function RecentRecordRow({ record, display, onSelectExercise }: RecentRecordRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={record.exerciseId} />}
      title={getExerciseName(record, display.lookupExercise)}
      subtitle={`${t(`workout.records.shortKind.${record.kind}`)} · ${formatRelativeDate(record.date, display.today)}`}
      trailing={<RecordValue record={record} unit={display.unit} />}
      onPress={() => onSelectExercise(record.exerciseId)}
    />
  );
}
