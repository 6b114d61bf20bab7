import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/themes';
import { durationsMs } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { clampProgress, getProgressAccessibilityProps } from './progress-value';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TIMING = { duration: durationsMs.slow };

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; larger values are clamped. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  /** Centred in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  size = 108,
  strokeWidth = 8,
  color = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const fraction = clampProgress(progress);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const animatedFraction = useDerivedValue(() => withTiming(fraction, TIMING));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - animatedFraction.get()) }));
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap={fraction > 0 ? 'round' : 'butt'}
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
