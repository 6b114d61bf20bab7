import type { WeightUnit } from '@ironweek/core/units/weight';
import { countSets, isMainSet, type DraftExercise } from '@ironweek/core/workout/draft';
import { getSupersetLabel, updateExercises } from '@ironweek/core/workout/exercise-edits';
import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatTimer } from '../../../locales/duration-formats';
import { i18n } from '../../../locales/i18n';
import { formatWeight } from '../../../locales/number-formats';
import { formatSetDistance, LOAD_SIGNS } from '../../../locales/set-formats';
import { sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { InjuryWarning } from '../../injuries/InjuryWarning';
import { closePad, openSheet } from './field-actions';
import { editDraft, useExerciseSelector, type ExerciseProps } from './logger';

function selectOverview(exercise: DraftExercise) {
  const { doneCount, totalCount } = countSets([exercise]);
  return {
    ...pick(exercise, ['exerciseId', 'name', 'loadType', 'restSec', 'target', 'isExpanded']),
    totalCount,
    // An expanded header shows neither value, so a tick or a key press does not render it again.
    doneCount: exercise.isExpanded ? 0 : doneCount,
    weightKg: exercise.isExpanded ? null : exercise.sets.find(isMainSet)?.weightKg,
  };
}

function describeSets(
  { exerciseId, target, doneCount, totalCount, weightKg, loadType }: ReturnType<typeof selectOverview>,
  unit: WeightUnit,
): string[] {
  if (doneCount > 0) return [i18n.t('workout.setProgress', { doneCount, count: totalCount })];
  const distance = target?.distanceM && formatSetDistance(exerciseId, target.distanceM, unit);
  const amount =
    loadType === 'duration' || loadType === 'distance'
      ? distance || (target?.durationSec && formatTimer(target.durationSec))
      : [...new Set(compact([target?.reps, target?.repsMax]))].join('–');
  return compact([
    target && amount ? `${target.sets} × ${amount}` : i18n.t('workout.setCount', { count: totalCount }),
    weightKg && `${LOAD_SIGNS[loadType]}${formatWeight(weightKg, unit)}`,
  ]);
}

export function ExerciseHeader({ logger, exerciseKey }: ExerciseProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const lookupExercise = useExerciseLookup();
  const overview = useExerciseSelector({ logger, exerciseKey }, (exercise, draft) => ({
    ...selectOverview(exercise),
    supersetLabel: getSupersetLabel(draft, exerciseKey),
    isUpNext:
      logger.isLive &&
      exercise === draft.exercises.find((other) => !other.isExpanded && other.sets.every((set) => !set.done)),
  }));
  const injuryWarning = useInjuryWarning(overview && logger.isLive ? lookupExercise(overview.exerciseId) : undefined);
  if (!overview) return null;

  const { exerciseId, name, restSec, isExpanded, supersetLabel } = overview;
  const details = compact([
    overview.isUpNext && t('workout.logger.upNext'),
    ...describeSets(overview, unit),
    isExpanded && logger.isLive && restSec > 0 && t('workout.rest.withTime', { time: formatTimer(restSec) }),
  ]);

  async function toggleExpanded() {
    if (await closePad(logger))
      editDraft(logger, (draft) => updateExercises(draft, [exerciseKey], { isExpanded: !isExpanded }));
  }

  return (
    <Row style={styles.header}>
      <FlatPressable
        aria-label={t('workout.exercise.technique', { name })}
        onPress={() => void openSheet(logger, { name: 'technique', exerciseKey })}
      >
        <ExerciseThumbnail exerciseId={exerciseId} size={isExpanded ? 60 : sizes.touchTarget} />
      </FlatPressable>
      <FlatPressable aria-expanded={isExpanded} onPress={() => void toggleExpanded()} style={styles.title}>
        <Column flex={1}>
          {supersetLabel && (
            <Text variant="overline" color="accent">
              {t('workout.logger.superset', { label: supersetLabel })}
            </Text>
          )}
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text color="textSecondary" style={styles.details}>
            {details.join(' · ')}
          </Text>
          <InjuryWarning warning={injuryWarning} />
        </Column>
        {!isExpanded && (
          <Column align="center" style={styles.chevron}>
            <Icon icon={ChevronDown} />
          </Column>
        )}
      </FlatPressable>
      {isExpanded && (
        <IconButton
          icon={Ellipsis}
          label={t('workout.exercise.options', { name })}
          onPress={() => void openSheet(logger, { name: 'exercise', exerciseKey })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: 10 },
  title: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginLeft: spacing.md },
  details: { fontSize: 13 },
  chevron: { width: sizes.touchTarget },
});
