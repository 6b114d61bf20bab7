import { useContext } from 'react';
import { measure, scrollTo, useFrameCallback, useScrollOffset, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ScrollContainerContext } from '../scroll-container';
import type { Viewport } from './row-order';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Scrolls the enclosing scroll view at `speed`, in points per millisecond, from `start` until `stop`. Both are worklets. */
export function useAutoScroll() {
  const containerRef = useContext(ScrollContainerContext);
  const scrollOffset = useScrollOffset(containerRef);
  const speed = useSharedValue(0);
  const viewport = useSharedValue<Viewport>({ top: -Infinity, bottom: Infinity });
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = speed.get() * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    if (containerRef && distance !== 0) scrollTo(containerRef, 0, Math.max(0, scrollOffset.get() + distance), false);
  }, false);

  function start() {
    'worklet';
    const frame = containerRef && measure(containerRef);
    if (frame) viewport.set({ top: frame.pageY, bottom: frame.pageY + frame.height });
    scheduleOnRN(setActive, true);
  }

  function stop() {
    'worklet';
    speed.set(0);
    scheduleOnRN(setActive, false);
  }

  return { scrollOffset, speed, viewport, start, stop };
}
export type AutoScroll = ReturnType<typeof useAutoScroll>;
