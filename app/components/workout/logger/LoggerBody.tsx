import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { ExerciseCard } from './ExerciseCard';
import { openSheet } from './field-actions';
import { useDraftSelector, type Logger } from './logger';
import { LoggerScrollView } from './LoggerScrollView';
import { LoggerSheets } from './LoggerSheets';
import { NumberPad } from './NumberPad';

interface LoggerBodyProps {
  logger: Logger;
  header: ReactNode;
  /** Scrolls above the exercises. */
  intro?: ReactNode;
  /** Scrolls below the exercises. */
  actions: ReactNode;
  /** Floats at the bottom while the number pad is closed. */
  dock?: ReactNode;
}

function BottomPanel({ logger, dock }: Pick<LoggerBodyProps, 'logger' | 'dock'>) {
  const edit = useStore(logger.viewStore, (state) => state.edit);
  return edit ? <NumberPad logger={logger} edit={edit} /> : dock;
}

/** The screen layout that the live workout and the editor of past sessions share. */
export function LoggerBody({ logger, header, intro, actions, dock }: LoggerBodyProps) {
  const { t } = useTranslation();
  const exerciseKeys = useDraftSelector(logger, (draft) => draft.exercises.map(({ key }) => key));
  if (!exerciseKeys) return null;

  const showsEmptyState = logger.isLive && exerciseKeys.length === 0;
  return (
    <Screen layout="fixed" header={header} contentStyle={{ paddingBottom: 0, overflow: 'hidden' }}>
      <LoggerScrollView>
        {intro}
        {showsEmptyState && (
          <EmptyState
            icon={Dumbbell}
            title={t('workout.logger.emptyTitle')}
            message={t('workout.logger.emptyMessage')}
          />
        )}
        {exerciseKeys.map((exerciseKey) => (
          <ExerciseCard key={exerciseKey} logger={logger} exerciseKey={exerciseKey} />
        ))}
        <Button
          variant={showsEmptyState ? 'primary' : 'tinted'}
          icon={Plus}
          label={t('workout.logger.addExercises')}
          onPress={() => void openSheet(logger, { name: 'add' })}
        />
        {actions}
      </LoggerScrollView>
      <BottomPanel logger={logger} dock={dock} />
      <LoggerSheets logger={logger} />
    </Screen>
  );
}
