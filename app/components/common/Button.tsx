import type { LucideIconData } from '@lucide/icons';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, darkTheme, type Theme, type Tone } from '../../theme/themes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'ghost';

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  tone?: Tone;
  /** `large` is 52 points high and `medium` 44. */
  size?: 'large' | 'medium';
  icon?: LucideIconData;
  isIconFilled?: boolean;
  isRounded?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

function getAppearance(
  { colors, tints, scheme }: Theme,
  variant: ButtonVariant,
  tone?: Tone,
): { surface?: ViewStyle; color: ColorName } {
  switch (variant) {
    case 'primary':
      // The light theme's gold is darkened for text, and looks brown as a fill.
      if (tone === 'record' && scheme === 'light')
        return { surface: { backgroundColor: darkTheme.colors.record }, color: 'textPrimary' };
      return { surface: { backgroundColor: colors[tone ?? 'accent'] }, color: 'onAccent' };
    case 'secondary':
      return {
        surface: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
        color: tone ?? 'textPrimary',
      };
    case 'tinted':
      return { surface: { backgroundColor: tints[tone ?? 'accent'] }, color: tone ?? 'accent' };
    case 'ghost':
      return { color: tone ?? 'textSecondary' };
  }
}

export function Button({
  label,
  variant = 'primary',
  tone,
  size = 'large',
  icon,
  isIconFilled,
  isRounded = false,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const { surface, color } = getAppearance(theme, variant, tone);
  const isLarge = size === 'large';
  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], isRounded && styles.rounded, isLoading && styles.loading, surface, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={theme.colors[color]} />}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          color={color}
          size={isLarge && !isIconFilled ? sizes.icon : sizes.iconSmall}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant={isLarge ? 'heading' : 'label'}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, gap: spacing.sm },
  medium: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 14, gap: 6 },
  rounded: { borderRadius: radii.pill },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
