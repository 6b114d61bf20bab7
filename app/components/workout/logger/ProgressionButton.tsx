import { findExercise } from '@ironweek/core/workout/draft';
import { findProgressionOffer } from '@ironweek/core/workout/progression';
import { updateSets } from '@ironweek/core/workout/set-edits';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { formatWeight } from '../../../locales/number-formats';
import { useLoadingSetup } from '../../../store/workout-preferences';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { playHaptic } from '../../common/haptics';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { closePad } from './field-actions';
import { editDraft, useExerciseSelector, type ExerciseProps } from './logger';

/** Offers the next weight. It shares the card's footer, so no row moves when the first tick removes it. */
export function ProgressionButton({ logger, exerciseKey }: ExerciseProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setup = useLoadingSetup();
  const lookupExercise = useExerciseLookup();
  const preview = useExerciseSelector({ logger, exerciseKey }, (exercise) => ({
    exerciseId: exercise.exerciseId,
    weightKg: findProgressionOffer(exercise, setup)?.weightKg,
  }));
  const injuryWarning = useInjuryWarning(preview && lookupExercise(preview.exerciseId));
  if (preview?.weightKg === undefined || injuryWarning) return null;

  async function acceptOffer() {
    if (!(await closePad(logger))) return;
    playHaptic('selection');
    editDraft(logger, (draft) => {
      const exercise = findExercise(draft, exerciseKey);
      const offer = exercise && findProgressionOffer(exercise, setup);
      return offer ? updateSets(draft, offer.setKeys, { weightKg: offer.weightKg, reps: offer.reps }) : draft;
    });
  }

  return (
    <FlatPressable onPress={() => void acceptOffer()} style={styles.button}>
      <Icon icon={TrendingUp} color="accent" size={18} />
      <View>
        <Text variant="label" color="accent" isFixedLayout style={styles.title}>
          {t('workout.logger.progression', { weight: formatWeight(preview.weightKg, setup.unit) })}
        </Text>
        <Text variant="caption" color="textSecondary" isFixedLayout>
          {t('workout.logger.progressionReason')}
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
