import type { LucideIconData } from '@lucide/icons';
import { View } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface PillProps extends Omit<PressableScaleProps, 'children' | 'role'> {
  label: string;
  /** `checkbox` for a filter, `radio` for one of several, `button` for an action or a menu. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIconData;
  trailingIcon?: LucideIconData;
}

/** A 36-point chip inside a 44-point touch target, so wrapped rows of pills need no row gap. */
export function Pill({ label, role = 'button', isSelected = false, icon, trailingIcon, style, ...props }: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
        <Text color={color} weight="medium" numberOfLines={1} isFixedLayout style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    height: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
  label: { flexShrink: 1, fontSize: 13 },
}));
