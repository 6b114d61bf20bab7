import type { ExercisePhase } from '@ironweek/catalog/exercises/catalog-exercise';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { PressableScale } from '../../common/PressableScale';
import { Text } from '../../common/Text';

interface CueListProps {
  phases: readonly ExercisePhase[];
  currentIndex: number;
  onSelect: (phaseIndex: number) => void;
}

export function CueList({ phases, currentIndex, onSelect }: CueListProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View>
      {phases.map(({ label, cue }, index) => {
        const isCurrent = index === currentIndex;
        return (
          <PressableScale
            key={label}
            aria-label={t('exercises.player.cue', { label, cue })}
            onPress={() => onSelect(index)}
            style={[styles.row, isCurrent && styles.current]}
          >
            <Text weight="semibold" color={isCurrent ? 'accent' : 'textMuted'} style={styles.label}>
              {label}
            </Text>
            {/* The weight is constant, so that highlighting never changes where a cue wraps. */}
            <Text weight="medium" color={isCurrent ? 'textPrimary' : 'textSecondary'} style={styles.cue}>
              {cue}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent, backgroundColor: tints.accent },
  label: { minWidth: 58, fontSize: 13 },
  cue: { flex: 1 },
}));
