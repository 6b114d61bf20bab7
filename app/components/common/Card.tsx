import { mapValues } from 'es-toolkit/object';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import type { Tone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { PressableScale } from './PressableScale';

export interface CardProps extends ViewProps {
  /** `raised` is for a card inside a card or sheet. */
  tone?: Tone | 'raised';
  padding?: keyof typeof spacing | 'none';
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ tone, padding = 'lg', onPress, style, ...props }: CardProps) {
  const { tints, tintBorders } = useTheme();
  const styles = useStyles();
  const toneStyle =
    tone === 'raised' ? styles.raised : tone && { backgroundColor: tints[tone], borderColor: tintBorders[tone] };
  const cardStyle = [styles.card, toneStyle, padding !== 'none' && paddingStyles[padding], style];
  return onPress ? (
    <PressableScale onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const paddingStyles = StyleSheet.create(mapValues(spacing, (padding) => ({ padding })));

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  raised: { borderRadius: radii.md, borderWidth: 0, backgroundColor: colors.raised },
}));
