import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon: the enclosing control or the adjacent text carries its meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
      style={styles.glyph}
    />
  );
});

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
