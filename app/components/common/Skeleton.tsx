import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Column } from './Stack';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.7 }, to: { opacity: 0.3 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({ width = '100%', height = 16, radius = 'sm' }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.track, opacity: 0.6 },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4, rowHeight = 72 }: { rowCount?: number; rowHeight?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy gap="md">
      {range(rowCount).map((index) => (
        <Skeleton key={index} height={rowHeight} radius="lg" />
      ))}
    </Column>
  );
}
