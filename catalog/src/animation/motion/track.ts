import { clamp } from 'es-toolkit/math';

import { getItem } from '../geometry/scalar';
import type { Vector } from '../geometry/vector';

/**
 * A value over progress 0..1: a constant, evenly spaced keyframes, keyframes by progress (`{ 0: 5, 0.3: 20, 1: 25 }`)
 * or a function. Interpolation is monotone cubic: it never overshoots, and two equal keyframes hold the value.
 */
export type Track = number | readonly number[] | Readonly<Record<number, number>> | ((progress: number) => number);

export type VectorTrack = readonly [x: Track, y: Track, z: Track];

interface Keyframe {
  progress: number;
  value: number;
}

/** Returns the track that passes through evenly timed `points`. */
export function moveThroughPoints(...points: Vector[]): VectorTrack {
  return [points.map(([x]) => x), points.map(([, y]) => y), points.map(([, , z]) => z)];
}

const keyframesByTrack = new WeakMap<object, Keyframe[]>();

function listKeyframes(track: Readonly<Record<number, number>>): Keyframe[] {
  const cached = keyframesByTrack.get(track);
  if (cached) return cached;
  const keyScale = Array.isArray(track) ? 1 / Math.max(1, track.length - 1) : 1;
  const keyframes = Object.entries(track)
    .map(([key, value]) => ({ progress: Number(key) * keyScale, value }))
    .sort((a, b) => a.progress - b.progress);
  keyframesByTrack.set(track, keyframes);
  return keyframes;
}

function computeSlope(keyframes: Keyframe[], index: number, isPeriodic: boolean): number {
  const lastSegment = keyframes.length - 2;
  const getSecant = (segment: number): number => {
    const from = getItem(keyframes, segment);
    const to = getItem(keyframes, segment + 1);
    return (to.value - from.value) / (to.progress - from.progress);
  };
  const blendSecants = (a: number, b: number): number => (a * b > 0 ? (2 * a * b) / (a + b) : 0);
  if (lastSegment === 0) return getSecant(0);
  if (index > 0 && index <= lastSegment) return blendSecants(getSecant(index - 1), getSecant(index));
  if (isPeriodic) return blendSecants(getSecant(lastSegment), getSecant(0));
  // This end slope makes the outer segment a parabola.
  return index === 0
    ? 2 * getSecant(0) - computeSlope(keyframes, 1, false)
    : 2 * getSecant(lastSegment) - computeSlope(keyframes, lastSegment, false);
}

export function evaluateTrack(track: Track, progress: number, isPeriodic = false): number {
  if (typeof track === 'number') return track;
  if (typeof track === 'function') return track(progress);
  const keyframes = listKeyframes(track);
  if (keyframes.length < 2) return getItem(keyframes, 0).value;
  const index = clamp(keyframes.filter((key) => key.progress <= progress).length - 1, 0, keyframes.length - 2);
  const from = getItem(keyframes, index);
  const to = getItem(keyframes, index + 1);
  const duration = to.progress - from.progress;
  const t = clamp((progress - from.progress) / duration, 0, 1);
  const startSlope = computeSlope(keyframes, index, isPeriodic);
  const endSlope = computeSlope(keyframes, index + 1, isPeriodic);
  return (
    from.value +
    (to.value - from.value) * t * t * (3 - 2 * t) +
    duration * t * (1 - t) * (startSlope * (1 - t) - endSlope * t)
  );
}
