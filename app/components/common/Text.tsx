import { mapValues } from 'es-toolkit/object';
import { createContext, use } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import type { ColorName } from '../../theme/themes';
import { FIXED_LAYOUT_FONT_SCALE, fontFamilies, type FontWeight } from '../../theme/tokens';
import { type TextVariant, typography } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Caps system text scaling, for text in a box that cannot grow. */
  isFixedLayout?: boolean;
}

const MAX_FONT_SCALE = 2;

const NestedTextContext = createContext(false);

// Inter's tabular feature also widens the hyphen, which splits words such as "Pull-up".
function containsHyphen(children: unknown): boolean {
  return Array.isArray(children)
    ? children.some(containsHyphen)
    : typeof children === 'string' && children.includes('-');
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isFixedLayout = false,
  style,
  children,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const isCapped = isFixedLayout || typography[variant].fontSize >= typography.title.fontSize;
  // Android gives a line the height of its last span, so a small unit would clip the large number before it.
  const inheritsLineHeight = Platform.OS === 'android' && use(NestedTextContext);
  return (
    <NativeText
      maxFontSizeMultiplier={isCapped ? FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        !containsHyphen(children) && styles.tabular,
        typography[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        style,
        inheritsLineHeight && styles.inheritedLineHeight,
      ]}
      {...props}
    >
      {typeof children === 'object' ? <NestedTextContext value>{children}</NestedTextContext> : children}
    </NativeText>
  );
}

const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const weightStyles = StyleSheet.create(mapValues(fontFamilies, (fontFamily) => ({ fontFamily })));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  inheritedLineHeight: { lineHeight: undefined },
});
