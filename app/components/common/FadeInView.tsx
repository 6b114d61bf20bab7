import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { durationsMs, spacing } from '../../theme/tokens';

const ENTER_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: spacing.sm }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: durationsMs.normal,
} satisfies CSSAnimationProperties;

/** Fades and slides in when it mounts, unless motion is reduced. */
export function FadeInView({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && ENTER_ANIMATION]} {...props} />;
}
