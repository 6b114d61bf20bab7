import { listExerciseEntries } from '@ironweek/core/progress/exercise-history';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { getExerciseName } from '../../components/exercises/exercise-name';
import { ExerciseProgress } from '../../components/progress/exercise/ExerciseProgress';
import type { TrainingLog } from '../../components/progress/training-log';
import type { ScreenProps } from '../../navigation/param-lists';
import { ClientLogScreen } from './ClientLogScreen';

function ClientExercise({ log, exerciseId }: { log: TrainingLog; exerciseId: string }) {
  const { t } = useTranslation();
  const { history } = log;
  const progress = useMemo(
    () => ({
      entries: listExerciseEntries(history.summaries, exerciseId),
      records: history.records.filter((record) => record.exerciseId === exerciseId),
    }),
    [history, exerciseId],
  );
  if (progress.entries.length === 0) return <EmptyState icon={TrendingUp} title={t('progress.exercise.emptyTitle')} />;
  return <ExerciseProgress {...log} {...progress} />;
}

export function ClientExerciseScreen({ route }: ScreenProps<'ClientExercise'>) {
  const { clientId, exerciseId } = route.params;
  const getTitle = (summaries: readonly SessionSummary[]) =>
    getExerciseName(listExerciseEntries(summaries, exerciseId).at(-1)?.exercise ?? { exerciseId });
  return (
    <ClientLogScreen clientId={clientId} layout="scroll" getTitle={getTitle}>
      {(log) => <ClientExercise log={log} exerciseId={exerciseId} />}
    </ClientLogScreen>
  );
}
