import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { cubicBezier, useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { darkTheme } from '../../../theme/themes';
import { useTheme } from '../../../theme/use-theme';

const DURATION_MS = 2200;
const FALL_DISTANCE = 70;
const BURST_EASING = cubicBezier(0.1, 0.9, 0.3, 1);
/** The fractional parts of multiples of these numbers spread evenly over [0, 1), without the clumps of random ones. */
const SEQUENCE_STEPS = { x: 0.7548776662, y: 0.569840291, angle: 0.4142135624 };

/** Returns where a piece comes to rest, relative to the medal. The area narrows towards the edges beside the text. */
function computeRestingPose(pieceIndex: number) {
  const sampleSequence = (step: number) => (0.5 + Math.floor(pieceIndex / 2) * step + (pieceIndex % 2) * 0.37) % 1;
  const y = -40 + sampleSequence(SEQUENCE_STEPS.y) ** 1.4 * 270;
  const minDistance = y < 40 ? 56 : y < 85 ? 110 : 136;
  return {
    x: (pieceIndex % 2 === 0 ? -1 : 1) * (minDistance + sampleSequence(SEQUENCE_STEPS.x) * (176 - minDistance)),
    y,
    angle: sampleSequence(SEQUENCE_STEPS.angle) * 360,
    opacity: Math.min(1, 1.1 - y / 300),
  };
}

function buildTransform(x: number, y: number, angle: number, scale: number) {
  return [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }, { scale }];
}

/** Bursts once from the centre of its parent and settles around it. With reduced motion, it only shows the end. */
export const Confetti = memo(function Confetti({
  pieceCount,
  isAnimated,
}: {
  pieceCount: number;
  isAnimated: boolean;
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { record, accent } = darkTheme.colors;
  const pieceColors = [record, accent, record, colors.textSecondary, record];

  function renderPiece(pieceIndex: number) {
    const { x, y, angle, opacity } = computeRestingPose(pieceIndex);
    const restingStyle = { opacity, transform: buildTransform(x, y, angle, 1) };
    const spin = Math.sign(x) * 360;
    const animation = {
      animationName: {
        from: {
          opacity: 0,
          transform: buildTransform(0, 0, angle - 2 * spin, 0.3),
          animationTimingFunction: BURST_EASING,
        },
        '35%': {
          opacity: 1,
          transform: buildTransform(x * 0.92, y - FALL_DISTANCE, angle - spin, 1.25),
          animationTimingFunction: 'ease-in-out',
        },
        to: restingStyle,
      },
      animationDuration: DURATION_MS + (pieceIndex % 7) * 120,
      animationDelay: (pieceIndex % 4) * 50,
      animationFillMode: 'backwards',
    } satisfies CSSAnimationProperties;
    const backgroundColor = pieceColors[pieceIndex % pieceColors.length];
    return (
      <Animated.View
        key={pieceIndex}
        style={[
          pieceIndex % 3 === 0 ? styles.dot : styles.strip,
          { backgroundColor },
          restingStyle,
          isAnimated && !isMotionReduced && animation,
        ]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.origin}>
      {range(pieceCount).map(renderPiece)}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  strip: { position: 'absolute', width: 5, height: 11, borderRadius: 1 },
  dot: { position: 'absolute', width: 6, height: 6, borderRadius: 3 },
});
