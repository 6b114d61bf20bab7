import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { RecordList } from '../../components/progress/records/RecordList';
import { useStartPlannedWorkout } from '../../hooks/use-start-workout';
import { useTrainingLog } from '../../hooks/use-training-log';

export function PersonalRecordsScreen() {
  const { t } = useTranslation();
  const log = useTrainingLog();
  const startWorkout = useStartPlannedWorkout();
  return (
    <Screen layout="fixed" header={<BackHeader title={t('progress.records.title')} />}>
      {log.history.summaries.some(({ setCount }) => setCount > 0) ? (
        <RecordList {...log} />
      ) : (
        <EmptyState
          icon={Trophy}
          tone="record"
          title={t('progress.records.emptyTitle')}
          message={t('progress.records.emptyMessage')}
          action={{ label: t('progress.startWorkout'), onPress: startWorkout }}
        />
      )}
    </Screen>
  );
}
