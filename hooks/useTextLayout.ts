import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import {
  FONT_FAMILIES,
  FONT_SIZES,
  type FontSize,
  type FontWeight,
  LARGE_TEXT_SCALE,
  MAX_TEXT_SCALE,
} from '@/constants/tokens';
import { usePreferences } from '@/state/preferences';

const MIN_WIDTH_FOR_COLUMNS = 350;
const MIN_HEIGHT_FOR_FIXED_SECTIONS = 620;

/** Returns the combined text scale of the app and the phone, and the room that the window leaves at it. */
export function useTextLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const appScale = usePreferences((preferences) => (preferences.largeText ? LARGE_TEXT_SCALE : 1));
  const textScale = clamp(appScale * fontScale, 1, MAX_TEXT_SCALE);
  return {
    textScale,
    isNarrow: width / textScale < MIN_WIDTH_FOR_COLUMNS,
    isShort: height / textScale < MIN_HEIGHT_FOR_FIXED_SECTIONS,
  };
}

/**
 * Returns a font that is already scaled, for use with `allowFontScaling={false}`. Android 14 scales
 * a line height less than its font size, which would clip Devanagari marks.
 */
export function useFontStyle(size: FontSize, weight: FontWeight) {
  const scaledSize = FONT_SIZES[size] * useTextLayout().textScale;
  // Headings stop growing where body text does, so that their words still fit on a line.
  const maxSize = Math.max(FONT_SIZES.body * MAX_TEXT_SCALE, FONT_SIZES[size] * LARGE_TEXT_SCALE);
  return { fontFamily: FONT_FAMILIES[weight], fontSize: Math.min(scaledSize, maxSize) };
}
