import Check from '@lucide/icons/icons/check';
import Trophy from '@lucide/icons/icons/trophy';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { durationsMs } from '../../../theme/tokens';
import { Emblem } from '../../common/Emblem';
import { Confetti } from './Confetti';

const APPEARANCES = {
  record: { icon: Trophy, tone: 'record', isSolid: true, pieceCount: 44 },
  quietRecord: { icon: Trophy, tone: 'record', isSolid: false, pieceCount: 18 },
  complete: { icon: Check, tone: 'accent', isSolid: true, pieceCount: 0 },
} as const;

const ENTER_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 0.4 }], animationTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1) },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: durationsMs.slow,
} satisfies CSSAnimationProperties;

export function Medal({ variant, isAnimated }: { variant: keyof typeof APPEARANCES; isAnimated: boolean }) {
  const isMotionReduced = useReducedMotion();
  const { pieceCount, ...emblemProps } = APPEARANCES[variant];
  // The confetti mounts after the first paint.
  const mountedPieceCount = useDeferredValue<number>(pieceCount, 0);
  return (
    <View>
      <Confetti pieceCount={mountedPieceCount} isAnimated={isAnimated} />
      <Animated.View style={isAnimated && !isMotionReduced && ENTER_ANIMATION}>
        <Emblem {...emblemProps} />
      </Animated.View>
    </View>
  );
}
