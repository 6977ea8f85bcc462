import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const DRAW_DISTANCE = { atTop: 50, scrolled: 250 };

/** Returns list props that render few off-screen rows until the list scrolls, so that new data shows sooner. */
export function useDrawDistance() {
  const [isAtTop, setIsAtTop] = useState(true);
  return {
    drawDistance: isAtTop ? DRAW_DISTANCE.atTop : DRAW_DISTANCE.scrolled,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtTop(event.nativeEvent.contentOffset.y <= 0),
  };
}
