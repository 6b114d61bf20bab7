import type { Muscle } from '@ironweek/core/exercises/taxonomy';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { darkTheme } from '../../../theme/themes';
import { radii, spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { getMuscleLabel } from '../exercise-labels';

export function MuscleLegend({ muscles }: { muscles: readonly Muscle[] }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row wrap style={styles.caption}>
      <Text variant="caption" color="textMuted">
        {t('exercises.bodyMap.muscles')}
      </Text>
      {muscles.map((muscle) => (
        <Row key={muscle} gap="xs">
          <View style={styles.swatch} />
          <Text variant="caption" weight="medium">
            {getMuscleLabel(muscle)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function WrongTechniqueLabel({ mistake }: { mistake: string }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row justify="center" style={[styles.caption, styles.wrong]}>
      <Icon icon={X} color="onAccent" size={14} strokeWidth={3} />
      <Text variant="caption" weight="bold" color="onAccent" style={styles.wrongText}>
        {t('exercises.player.wrong', { mistake })}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  caption: { minHeight: spacing.xl, columnGap: spacing.md, paddingHorizontal: spacing.xs },
  // The animations use one palette in both themes.
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: darkTheme.colors.accent },
  wrong: { columnGap: spacing.xs, borderRadius: radii.sm, backgroundColor: colors.error },
  wrongText: { flexShrink: 1 },
}));
