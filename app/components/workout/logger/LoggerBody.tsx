import Dumbbell from '@lucide/icons/icons/dumbbell';
import Plus from '@lucide/icons/icons/plus';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { ExerciseCard } from './ExerciseCard';
import { openSheet } from './field-actions';
import { getDraft, useDraftSelector, type Logger } from './logger';
import { countVisibleRows } from './logger-layout';
import { LoggerScrollView } from './LoggerScrollView';
import { LoggerSheets } from './LoggerSheets';
import { NumberPad } from './NumberPad';

const MIN_HEADER_HEIGHT = 56;
const MIN_INTRO_HEIGHT = 260;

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
  const { height } = useWindowDimensions();
  // The screen slides up, so half a screen of exercises is enough for its first paint.
  const viewportHeight = Math.min(height - (intro ? MIN_INTRO_HEIGHT : 0), height / 2) - MIN_HEADER_HEIGHT;
  const isPainted = useDeferredValue(true, false);
  const rowLimits = isPainted ? null : countVisibleRows(getDraft(logger)?.exercises ?? [], viewportHeight);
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
        {exerciseKeys.slice(0, rowLimits?.length).map((exerciseKey, index) => (
          <ExerciseCard
            key={exerciseKey}
            logger={logger}
            exerciseKey={exerciseKey}
            rowLimit={rowLimits?.[index] ?? Infinity}
          />
        ))}
        {(!rowLimits || rowLimits.length === exerciseKeys.length) && (
          <Button
            variant={showsEmptyState ? 'primary' : 'tinted'}
            icon={Plus}
            label={t('workout.logger.addExercises')}
            onPress={() => void openSheet(logger, { name: 'add' })}
          />
        )}
        {isPainted && actions}
      </LoggerScrollView>
      <BottomPanel logger={logger} dock={dock} />
      <LoggerSheets logger={logger} />
    </Screen>
  );
}
