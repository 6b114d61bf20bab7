import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { FieldFrame } from '../common/FieldFrame';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const LEVELS = [1, 2, 3, 4, 5] as const;

interface EnergyPickerProps {
  value: number | null;
  /** Receives null when the selected level is pressed again. */
  onChange: (value: number | null) => void;
}

export function EnergyPicker({ value, onChange }: EnergyPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldFrame label={t('metrics.field.energy')}>
      <Row role="radiogroup" aria-label={t('metrics.field.energy')} gap="sm">
        {LEVELS.map((level) => {
          const isSelected = level === value;
          const name = t(`metrics.energyLevel.level${level}`);
          return (
            <PressableScale
              key={level}
              role="radio"
              aria-label={t('metrics.energyOption', { level, name })}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : level)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text variant="value" color={isSelected ? 'accent' : 'textPrimary'} isFixedLayout>
                {level}
              </Text>
              <Text variant="caption" color={isSelected ? 'accent' : 'textSecondary'} numberOfLines={1} isFixedLayout>
                {name}
              </Text>
            </PressableScale>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
