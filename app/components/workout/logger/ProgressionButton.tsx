import { findExercise, type DraftExercise } from '@ironweek/core/workout/draft';
import type { LoadingSetup } from '@ironweek/core/workout/loadable-weight';
import { findCoachTargetOffer, findProgressionOffer, type TargetOffer } from '@ironweek/core/workout/progression';
import { updateSets } from '@ironweek/core/workout/set-edits';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { View } from 'react-native';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { i18n } from '../../../locales/i18n';
import { formatWeight } from '../../../locales/number-formats';
import { formatSet } from '../../../locales/set-formats';
import { useLoadingSetup } from '../../../store/workout-preferences';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { playHaptic } from '../../common/haptics';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { closePad } from './field-actions';
import { editDraft, useExerciseSelector, type ExerciseProps } from './logger';

function findOffer(
  exercise: DraftExercise,
  setup: LoadingSetup,
): (TargetOffer & { title: string; reason: string }) | null {
  const targetOffer = findCoachTargetOffer(exercise);
  if (targetOffer) {
    const values = formatSet(targetOffer.values, exercise, setup.unit);
    return {
      ...targetOffer,
      title: i18n.t('workout.logger.useTarget', { values }),
      reason: i18n.t('workout.logger.useTargetReason'),
    };
  }
  const progression = findProgressionOffer(exercise, setup);
  if (!progression) return null;
  const { setKeys, ...values } = progression;
  return {
    setKeys,
    values,
    title: i18n.t('workout.logger.progression', { weight: formatWeight(values.weightKg, setup.unit) }),
    reason: i18n.t('workout.logger.progressionReason'),
  };
}

/** Offers a coach's target or the next weight. It shares the card's footer, so no row moves when a tick removes it. */
export function ProgressionButton({ logger, exerciseKey }: ExerciseProps) {
  const styles = useStyles();
  const setup = useLoadingSetup();
  const lookupExercise = useExerciseLookup();
  const preview = useExerciseSelector({ logger, exerciseKey }, (exercise) => {
    const offer = findOffer(exercise, setup);
    return { exerciseId: exercise.exerciseId, title: offer?.title, reason: offer?.reason };
  });
  const injuryWarning = useInjuryWarning(preview && lookupExercise(preview.exerciseId));
  if (preview?.title === undefined || injuryWarning) return null;

  async function acceptOffer() {
    if (!(await closePad(logger))) return;
    playHaptic('selection');
    editDraft(logger, (draft) => {
      const exercise = findExercise(draft, exerciseKey);
      const offer = exercise && findOffer(exercise, setup);
      return offer ? updateSets(draft, offer.setKeys, offer.values) : draft;
    });
  }

  return (
    <FlatPressable onPress={() => void acceptOffer()} style={styles.button}>
      <Icon icon={TrendingUp} color="accent" size={18} />
      <View>
        <Text variant="label" color="accent" isFixedLayout style={styles.title}>
          {preview.title}
        </Text>
        <Text variant="caption" color="textSecondary" isFixedLayout>
          {preview.reason}
        </Text>
      </View>
    </FlatPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  title: { lineHeight: 17 },
}));
