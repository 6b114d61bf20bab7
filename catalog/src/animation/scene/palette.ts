import { lerp } from '../geometry/scalar';

/** One palette serves the light and the dark theme. */
export const PALETTE = {
  skin: '#EAB48F',
  skinShade: '#D69B76',
  fingerShadow: '#A46B49',
  leg: '#E0A57F',
  legShade: '#CD8F6A',
  farSkin: '#BE825E',
  shirt: '#66778F',
  shirtShade: '#526279',
  shorts: '#3C4A63',
  farShorts: '#323E54',
  hair: '#5E4033',
  shoe: '#66778F',
  farShoe: '#526279',
  sole: '#B4BFCE',
  primaryMuscle: '#06B6D4',
  secondaryMuscle: '#7CCBD8',
  mistake: '#EF4444',
  steel: '#9AA7B8',
  iron: '#7C8BA1',
  ironShade: '#5A6880',
  frame: '#465266',
  plate: '#4A576B',
  plateShade: '#343F52',
  pad: '#949EAD',
  padShade: '#7A8494',
  band: '#F59E0B',
  floor: '#64748B',
} as const;

/** Returns the red, green and blue channels of `#RRGGBB`, in 0..255. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16));
}

export function mixColors(from: string, to: string, fraction: number): string {
  const target = parseColor(to);
  const channels = parseColor(from).map((channel, index) => Math.round(lerp(channel, target[index] ?? 0, fraction)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
