export const COLORS = {
  brand: '#F4B740',
  tint: '#FCF3DC',
  page: '#FFFFFF',
  soft: '#FBF7EF',
  hairline: '#E4E0D8',
  field: '#8C867A',
  ink: '#1B1813',
  secondary: '#4B463D',
  success: '#14532D',
  'success-surface': '#E4F3EC',
  danger: '#8A1C0F',
  'danger-surface': '#FBEAE7',
  unavailable: '#EEEBE4',
} as const;
export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_SIZES = {
  small: 16,
  body: 18,
  large: 20,
  title: 24,
  headline: 28,
  display: 42,
} as const;
export type FontSize = keyof typeof FONT_SIZES;

// Poppins' ascent plus descent, which is the least that keeps Devanagari marks unclipped.
export const LINE_HEIGHT_RATIO = 1.4;
export const LARGE_TEXT_SCALE = 1.25;
export const MAX_TEXT_SCALE = 2;

export const RADII = { control: 14, card: 18, sheet: 24 } as const;
export const GUTTER = 20;
