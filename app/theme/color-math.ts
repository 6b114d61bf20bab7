function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0');
}

function parseChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16);
}

/** Returns `color` (`#RRGGBB`) with an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque result of drawing `color` at `opacity` over `background`. Both are `#RRGGBB`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const channels = [0, 1, 2].map(
    (index) => parseChannel(color, index) * opacity + parseChannel(background, index) * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
