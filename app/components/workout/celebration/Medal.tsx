import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { darkTheme } from '../../../theme/themes';
import { durationsMs, radii, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/use-theme';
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
  const { colors, tints } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { icon: Glyph, tone, isSolid, pieceCount } = APPEARANCES[variant];
  // The light theme's tones are darkened for text; a solid medal stays bright in both themes.
  const medalColors = isSolid ? darkTheme.colors : colors;
  // The confetti mounts after the first paint.
  const mountedPieceCount = useDeferredValue<number>(pieceCount, 0);
  return (
    <View>
      <Confetti pieceCount={mountedPieceCount} isAnimated={isAnimated} />
      <Animated.View
        style={[styles.halo, { backgroundColor: tints[tone] }, isAnimated && !isMotionReduced && ENTER_ANIMATION]}
      >
        <View
          style={[
            styles.disc,
            { backgroundColor: isSolid ? medalColors[tone] : tints[tone], borderColor: medalColors[tone] },
          ]}
        >
          <Glyph aria-hidden color={medalColors[isSolid ? 'onAccent' : tone]} size={32} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.sm, borderRadius: radii.pill },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
