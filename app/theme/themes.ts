import { mapValues } from 'es-toolkit/object';
import { applyOpacity, blendColors } from './color-math';

/** A colour with a meaning. `record` is reserved for personal records and Premium. */
export type Tone = 'accent' | 'record' | 'success' | 'warning' | 'error' | 'water' | 'streak';

const darkTones: Record<Tone, string> = {
  accent: '#06B6D4',
  record: '#D4AF37',
  success: '#22C55E',
  warning: '#F59E0B',
  error: '#F87171',
  water: '#60A5FA',
  streak: '#FB923C',
};

const lightTones: Record<Tone, string> = {
  accent: '#0369A1',
  record: '#84670A',
  success: '#15803D',
  warning: '#B45309',
  error: '#C81E1E',
  water: '#2563EB',
  streak: '#C2410C',
};

const darkColors = {
  ...darkTones,
  page: '#0A0E13',
  card: '#12171F',
  raised: '#1A2029',
  border: '#FFFFFF14',
  borderStrong: '#475569',
  track: '#262E3A',
  backdrop: '#000000A6',
  textPrimary: '#F1F5F9',
  textSecondary: '#94A3B8',
  textMuted: '#7B8DA1',
  /** Text and icons on a solid fill of any tone. */
  onAccent: '#0A0E13',
  thumb: '#FFFFFF',
  protein: darkTones.success,
  carbs: darkTones.warning,
  fat: '#EF4444',
};
export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...lightTones,
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#94A3B8',
  track: '#E2E8F0',
  backdrop: '#0F172A66',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5B6B80',
  onAccent: '#FFFFFF',
  thumb: '#FFFFFF',
  protein: lightTones.success,
  carbs: lightTones.warning,
  fat: lightTones.error,
};

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  /** The fill of a selected or highlighted surface. */
  tints: Record<Tone, string>;
  /** The border of a highlighted surface. */
  tintBorders: Record<Tone, string>;
  avatarColors: readonly string[];
  /** The `boxShadow` of a surface that floats above the page. */
  shadow: string;
}

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tints: mapValues(darkTones, (color) => applyOpacity(color, 0.12)),
  tintBorders: mapValues(darkTones, (color) => applyOpacity(color, 0.4)),
  avatarColors: ['#C4B5FD', '#6EE7B7', '#F9A8D4', '#93C5FD', '#FDBA74', '#67E8F9'],
  shadow: '0 8px 24px #00000080',
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  // Opaque, so that text of the same tone keeps a contrast of 4.5 on any underlying surface.
  tints: mapValues(lightTones, (color) => blendColors(color, lightColors.card, 0.075)),
  tintBorders: mapValues(lightTones, (color) => applyOpacity(color, 0.35)),
  avatarColors: ['#5B21B6', '#065F46', '#9D174D', '#1E40AF', '#9A3412', '#155E75'],
  shadow: '0 8px 24px #0F172A24',
};
