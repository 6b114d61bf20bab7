import { listExerciseEntries } from '@ironweek/core/progress/exercise-history';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import CirclePlay from '@lucide/icons/icons/circle-play';
import Share from '@lucide/icons/icons/share';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ImageShareSheet } from '../../components/common/ImageShareSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { getExerciseName } from '../../components/exercises/exercise-name';
import { ExerciseProgress } from '../../components/progress/exercise/ExerciseProgress';
import { MeasureChart, type MeasureChartProps } from '../../components/progress/exercise/MeasureChart';
import { formatMeasureName } from '../../components/progress/progress-text';
import { useOpenExercise } from '../../hooks/use-open-exercise';
import { useTrainingLog } from '../../hooks/use-training-log';
import { formatNumber } from '../../locales/number-formats';
import type { ScreenProps } from '../../navigation/param-lists';

export function ExerciseProgressScreen({ navigation, route }: ScreenProps<'ExerciseProgress'>) {
  const { exerciseId } = route.params;
  const { t } = useTranslation();
  const { history, display, onSelectSession } = useTrainingLog();
  const openExercise = useOpenExercise();
  const [isSharing, setIsSharing] = useState(false);
  const entries = useMemo(() => listExerciseEntries(history.summaries, exerciseId), [history, exerciseId]);
  const records = useMemo(
    () => history.records.filter((record) => record.exerciseId === exerciseId),
    [history, exerciseId],
  );
  const name = getExerciseName(entries.at(-1)?.exercise ?? { exerciseId });
  const techniqueLink = { label: t('progress.exercise.technique'), onPress: () => openExercise(exerciseId) };

  if (entries.length === 0) {
    return (
      <Screen header={<BackHeader title={name} />}>
        <EmptyState
          icon={TrendingUp}
          title={t('progress.exercise.emptyTitle')}
          message={t('progress.exercise.emptyMessage')}
          action={techniqueLink}
        />
      </Screen>
    );
  }

  const renderFooter = (chart: MeasureChartProps) => (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('progress.exercise.workouts')}
          value={formatNumber(entries.length)}
          onPress={() => navigation.navigate('History', { exerciseId })}
        />
        <ListRow icon={CirclePlay} title={techniqueLink.label} onPress={techniqueLink.onPress} />
      </ListGroup>
      {isSharing && (
        <ImageShareSheet
          title={t('progress.exercise.shareTitle')}
          date={display.today}
          onClose={() => setIsSharing(false)}
        >
          <Text variant="value">{name}</Text>
          <MeasureChart {...chart} caption={<Text color="textSecondary">{formatMeasureName(chart.measure)}</Text>} />
        </ImageShareSheet>
      )}
    </>
  );
  const shareButton = <IconButton icon={Share} label={t('common.share')} onPress={() => setIsSharing(true)} />;
  return (
    <Screen header={<BackHeader title={name} actions={shareButton} />}>
      <ExerciseProgress
        key={exerciseId}
        entries={entries}
        records={records}
        display={display}
        onSelectSession={onSelectSession}
        renderFooter={renderFooter}
      />
    </Screen>
  );
}
