import { memo } from 'react';
import type { ColorName } from '../../theme/themes';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Glyph, type GlyphProps } from './Glyph';

interface IconProps extends Omit<GlyphProps, 'color' | 'size'> {
  color?: ColorName;
  size?: number;
}

/** A decorative icon: the enclosing control or the adjacent text carries its meaning. */
export const Icon = memo(function Icon({ color = 'textSecondary', size = sizes.icon, ...props }: IconProps) {
  return <Glyph color={useTheme().colors[color]} size={size} {...props} />;
});
