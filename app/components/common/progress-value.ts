import { clamp } from 'es-toolkit/math';
import type { ViewProps } from 'react-native';

/** Clamps `progress` to 0..1. NaN, from a target of 0, counts as 0. */
export function clampProgress(progress: number): number {
  return clamp(progress || 0, 0, 1);
}

export function getProgressAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
