import { range } from 'es-toolkit/math';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../../theme/create-styles';
import type { ColorName } from '../../theme/themes';
import { durationsMs, radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { clampProgress, getProgressAccessibilityProps } from './progress-value';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; larger values are clamped. */
  progress: number;
  color?: ColorName;
  height?: number;
  segmentCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  height = 8,
  segmentCount = 1,
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.normal;
  const fraction = clampProgress(progress);
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={[styles.bar, { height }, style]}>
      {range(segmentCount).map((index) => (
        <View key={index} style={styles.track}>
          <Animated.View
            style={[
              styles.fill,
              {
                width: `${clampProgress(fraction * segmentCount - index) * 100}%`,
                backgroundColor: colors[color],
                transitionProperty: 'width',
                transitionDuration,
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
}));
