/** A 4-point grid. `md` separates cards and `lg` is the page margin. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, field: 48, pill: 36, header: 56, icon: 20, iconSmall: 16 } as const;

export const durationsMs = { fast: 100, normal: 200, slow: 300 } as const;

/** The limit on system text scaling inside a layout of fixed size. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;
