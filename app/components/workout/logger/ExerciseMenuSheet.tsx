import type { DraftExercise } from '@ironweek/core/workout/draft';
import {
  getSupersetLabel,
  groupExercises,
  joinSupersetWithNext,
  updateExercises,
} from '@ironweek/core/workout/exercise-edits';
import { replaceWarmUpSets } from '@ironweek/core/workout/set-edits';
import { generateWarmUpSets } from '@ironweek/core/workout/warm-up';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import ChartNoAxesColumnIncreasing from '@lucide/icons/icons/chart-no-axes-column-increasing';
import Link from '@lucide/icons/icons/link';
import StickyNote from '@lucide/icons/icons/sticky-note';
import Timer from '@lucide/icons/icons/timer';
import Trash from '@lucide/icons/icons/trash';
import Unlink from '@lucide/icons/icons/unlink';
import { useTranslation } from 'react-i18next';
import { formatSet } from '../../../locales/set-formats';
import { useLoadingSetup } from '../../../store/workout-preferences';
import { ActionSheet } from '../../common/ActionSheet';
import { formatRestTime } from '../RestTimePicker';
import { deleteExercise } from './exercise-actions';
import { openSheet } from './field-actions';
import { editDraft, type LoggerSheetProps } from './logger';

export function ExerciseMenuSheet({
  logger,
  draft,
  exercise,
  onClose,
}: LoggerSheetProps & { exercise: DraftExercise }) {
  const { t } = useTranslation();
  const setup = useLoadingSetup();
  const exerciseKey = exercise.key;
  const warmUpSets = generateWarmUpSets(exercise, setup);
  const isInLastGroup = groupExercises(draft.exercises).pop()?.includes(exercise);

  const actions = [
    {
      label: t(exercise.notes ? 'workout.exercise.editNote' : 'workout.exercise.addNote'),
      icon: StickyNote,
      onPress: () => void openSheet(logger, { name: 'note', exerciseKey }),
    },
    logger.isLive && {
      label: t('workout.exercise.restTime'),
      description: formatRestTime(exercise.restSec),
      icon: Timer,
      onPress: () => void openSheet(logger, { name: 'rest', exerciseKey }),
    },
    exercise.loadType === 'external' && {
      label: t('workout.exercise.warmUp'),
      description:
        warmUpSets.map((set) => formatSet(set, exercise, setup.unit, 'compact')).join(', ') ||
        t('workout.exercise.warmUpNeedsWeight'),
      icon: ChartNoAxesColumnIncreasing,
      disabled: warmUpSets.length === 0,
      onPress: () => editDraft(logger, (current) => replaceWarmUpSets(current, exerciseKey, warmUpSets)),
    },
    !isInLastGroup && {
      label: t('workout.exercise.joinSuperset'),
      icon: Link,
      onPress: () => editDraft(logger, (current) => joinSupersetWithNext(current, exerciseKey)),
    },
    getSupersetLabel(draft, exerciseKey) !== null && {
      label: t('workout.exercise.leaveSuperset'),
      icon: Unlink,
      onPress: () => editDraft(logger, (current) => updateExercises(current, [exerciseKey], { supersetId: null })),
    },
    {
      label: t('workout.exercise.replace'),
      icon: ArrowLeftRight,
      onPress: () => void openSheet(logger, { name: 'replace', exerciseKey }),
    },
    draft.exercises.length > 1 && {
      label: t('workout.exercise.reorder'),
      icon: ArrowUpDown,
      onPress: () => void openSheet(logger, { name: 'reorder' }),
    },
    {
      label: t('workout.exercise.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteExercise(logger, exercise),
    },
  ];
  return <ActionSheet isOpen title={exercise.name} actions={actions} onClose={onClose} />;
}
