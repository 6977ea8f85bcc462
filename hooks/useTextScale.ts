import { useWindowDimensions } from 'react-native';

import {
  FONT_FAMILIES,
  FONT_SIZES,
  type FontSize,
  type FontWeight,
  LARGE_TEXT_SCALE,
} from '@/constants/tokens';
import { usePreferences } from '@/state/preferences';

const MIN_WIDTH_FOR_COLUMNS = 350;
const MIN_HEIGHT_FOR_FIXED_SECTIONS = 620;

/** Returns the app's own text scale. React Native applies the phone's font scale on top of it. */
function useAppTextScale(): number {
  return usePreferences((preferences) => (preferences.largeText ? LARGE_TEXT_SCALE : 1));
}

export function useFontStyle(size: FontSize, weight: FontWeight) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize: FONT_SIZES[size] * useAppTextScale() };
}

/** Describes the room that the window leaves for text at the current text size. */
export function useTextLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = useAppTextScale() * fontScale;
  return {
    textScale,
    isNarrow: width / textScale < MIN_WIDTH_FOR_COLUMNS,
    isShort: height / textScale < MIN_HEIGHT_FOR_FIXED_SECTIONS,
  };
}
