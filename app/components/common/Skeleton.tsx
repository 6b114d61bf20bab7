import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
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

function SkeletonCard({ height }: { height: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { width: '100%', height, borderRadius: radii.lg, backgroundColor: colors.track, opacity: 0.6 },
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
        <SkeletonCard key={index} height={rowHeight} />
      ))}
    </Column>
  );
}
