import { createRoutineDraft } from '@ironweek/core/workout/create-draft';
import { getSupersetLabel } from '@ironweek/core/workout/exercise-edits';
import { findLiveRecords } from '@ironweek/core/workout/live-records';
import { findProgressionOffer } from '@ironweek/core/workout/progression';
import { isWeightRequired } from '@ironweek/core/workout/set-edits';
import { findNextSet } from '@ironweek/core/workout/set-sequence';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatNumber } from '../../../locales/number-formats';
import { FlatPressable } from '../../common/FlatPressable';
import { RecordNotice } from '../live/RecordNotice';
import { WorkoutDock } from '../live/WorkoutDock';
import { WorkoutHeader } from '../live/WorkoutHeader';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseHeader } from './ExerciseHeader';
import { createLogger } from './logger';
import { LoggerBody } from './LoggerBody';
import { LoggerScrollView } from './LoggerScrollView';
import { LoggerSheets } from './LoggerSheets';
import { ProgressionButton } from './ProgressionButton';
import { SetRow } from './SetRow';
import { SetTable } from './SetTable';
import { SwipeToDelete } from './SwipeToDelete';
import { ValueCell } from './ValueCell';

/** A `ModuleLoader` for what the logger's first paint needs. */
export function loadLoggerModules(): unknown[] {
  return [
    [createRoutineDraft, getSupersetLabel, findLiveRecords, findProgressionOffer, isWeightRequired, findNextSet],
    [LoggerBody, LoggerScrollView, LoggerSheets, WorkoutHeader, WorkoutDock, RecordNotice],
    [ExerciseCard, ExerciseHeader, ProgressionButton, SetTable, SetRow, ValueCell],
    [SwipeToDelete, Gesture, GestureDetector, randomUUID, activateKeepAwakeAsync],
    [createLogger, FlatPressable, formatNumber(0)],
  ];
}
