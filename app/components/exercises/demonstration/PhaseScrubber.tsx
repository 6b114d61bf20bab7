import type { ExercisePhase } from '@ironweek/catalog/exercises/catalog-exercise';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredWidth } from '../../../hooks/use-measured-width';
import { createStyles } from '../../../theme/create-styles';
import type { Tone } from '../../../theme/themes';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/use-theme';
import { Text } from '../../common/Text';
import type { Playback } from './use-playback';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 6;
const TRACK_TOP = 11;
const SEGMENT_GAP = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PhaseScrubberProps {
  phases: readonly ExercisePhase[];
  playback: Playback;
  tone: Tone;
}

/** A slider with one labelled segment per phase. Touching it pauses the animation. */
export function PhaseScrubber({ phases, playback, tone }: PhaseScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, measureWidth] = useMeasuredWidth();
  const { progress, phaseIndex, pause, seekToPhase } = playback;
  const { progressStops, trackStops } = playback.scale;

  const gesture = useMemo(() => {
    function seekToTouch({ x }: { x: number }) {
      'worklet';
      progress.set(interpolate(x / Math.max(1, width), trackStops, progressStops, 'clamp'));
    }
    function startSeeking(event: { x: number }) {
      'worklet';
      scheduleOnRN(pause);
      seekToTouch(event);
    }
    return Gesture.Race(
      Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-16, 16]).onStart(startSeeking).onUpdate(seekToTouch),
      Gesture.Tap().onStart(startSeeking),
    );
  }, [progress, width, trackStops, progressStops, pause]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width * interpolate(progress.get(), progressStops, trackStops) }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('exercises.player.position')}
        aria-valuemin={1}
        aria-valuemax={phases.length}
        aria-valuenow={phaseIndex + 1}
        aria-valuetext={phases[phaseIndex]?.label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekToPhase(phaseIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={measureWidth}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, positionStyle]} />
        </View>
        {phases.map(({ label }, index) => (
          <View key={label} style={{ flex: (trackStops[index + 1] ?? 1) - (trackStops[index] ?? 0) }}>
            {index > 0 && <View style={styles.gap} />}
            <Text
              variant="caption"
              align="center"
              color={index === phaseIndex ? tone : 'textSecondary'}
              weight={index === phaseIndex ? 'semibold' : 'regular'}
              selectable={false}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        ))}
        <Animated.View style={[styles.thumb, positionStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { flex: 1, height: sizes.touchTarget, flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: TRACK_TOP,
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { left: '-100%', height: '100%' },
  gap: {
    position: 'absolute',
    top: TRACK_TOP,
    left: -SEGMENT_GAP / 2,
    width: SEGMENT_GAP,
    height: TRACK_HEIGHT,
    backgroundColor: colors.card,
  },
  label: { marginTop: 26, marginHorizontal: -spacing.sm },
  thumb: {
    position: 'absolute',
    top: TRACK_TOP + (TRACK_HEIGHT - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
}));
