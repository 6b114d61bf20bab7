import { countLoopFrames, FRAMES_PER_SECOND, type Tempo } from '@ironweek/catalog/exercises/phase-timeline';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createScrubberScale, findPhaseIndex, getPhaseMidpoint, type ScrubberScale } from './scrubber-scale';

export interface Playback {
  /** With reduced motion it starts as `still`, in which the animation is not loaded. */
  status: 'still' | 'playing' | 'paused';
  /** Position in the loop, from 0 to 1. */
  progress: SharedValue<number>;
  scale: ScrubberScale;
  phaseIndex: number;
  play: () => void;
  pause: () => void;
  /** Pauses in the middle of a phase. `phaseIndex` wraps around. */
  seekToPhase: (phaseIndex: number) => void;
}

/** The clock of one animation. It advances on the UI thread and renders once per phase. */
export function usePlayback(tempo: Tempo, speed: number): Playback {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<Playback['status']>(isMotionReduced ? 'still' : 'playing');
  const [phaseIndex, setPhaseIndex] = useState(0);
  const progress = useSharedValue(0);
  const scale = useMemo(() => createScrubberScale(tempo), [tempo]);
  const loopDurationMs = (countLoopFrames(tempo) / FRAMES_PER_SECOND / speed) * 1000;

  const advanceProgress = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      progress.set((progress.get() + (timeSincePreviousFrame ?? 0) / loopDurationMs) % 1);
    },
    [progress, loopDurationMs],
  );
  const clock = useFrameCallback(advanceProgress, false);
  const isRunning = status === 'playing' && isFocused;
  useEffect(() => clock.setActive(isRunning), [clock, isRunning]);

  useAnimatedReaction(
    () => findPhaseIndex(scale, progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPhaseIndex, index);
    },
    [scale, progress],
  );

  const play = useCallback(() => setStatus('playing'), []);
  const pause = useCallback(() => setStatus('paused'), []);

  function seekToPhase(index: number) {
    const phaseCount = scale.progressStops.length - 1;
    pause();
    progress.set(getPhaseMidpoint(scale, (index + phaseCount) % phaseCount));
  }

  return { status, progress, scale, phaseIndex, play, pause, seekToPhase };
}
