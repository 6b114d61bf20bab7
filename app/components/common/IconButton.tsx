import type { LucideIconData } from '@lucide/icons';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { radii, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const ICON_COLORS = { plain: 'textSecondary', raised: 'textPrimary', tinted: 'accent', primary: 'onAccent' } as const;

export interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIconData;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** The diameter of the visible circle. The touch target is never below 44 points. */
  size?: number;
  iconSize?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = sizes.touchTarget,
  iconSize,
  isIconFilled,
  style,
  ...props
}: IconButtonProps) {
  const { colors, tints } = useTheme();
  const backgroundColor = { plain: undefined, raised: colors.raised, tinted: tints.accent, primary: colors.accent }[
    variant
  ];
  return (
    <PressableScale aria-label={label} style={[styles.target, style]} {...props}>
      <View collapsable={false} style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon icon={icon} color={color ?? ICON_COLORS[variant]} size={iconSize} isFilled={isIconFilled} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
