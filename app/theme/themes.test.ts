import { blendColors } from './color-math';
import { darkTheme, lightTheme, type Tone } from './themes';

function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(foreground: string, background: string): number {
  const ratio = (computeLuminance(foreground) + 0.05) / (computeLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([darkTheme, lightTheme])('$scheme theme', ({ colors, tints }) => {
  const tones = Object.keys(tints) as Tone[];

  it.each(['page', 'card', 'raised'] as const)('keeps a text contrast of 4.5 on %s', (surface) => {
    const textColors = ['textPrimary', 'textSecondary', 'textMuted', ...tones] as const;
    expect(textColors.filter((name) => computeContrast(colors[name], colors[surface]) < 4.5)).toEqual([]);
  });

  it.each(tones)('keeps a text contrast of 4.5 on solid and tinted %s', (tone) => {
    const tintedCard = blendColors(tints[tone], colors.card, parseInt(tints[tone].slice(7) || 'ff', 16) / 255);
    expect(computeContrast(colors.onAccent, colors[tone])).toBeGreaterThanOrEqual(4.5);
    expect(computeContrast(colors[tone], tintedCard)).toBeGreaterThanOrEqual(4.5);
    expect(computeContrast(colors.textSecondary, tintedCard)).toBeGreaterThanOrEqual(4.5);
  });
});
