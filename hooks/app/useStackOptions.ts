import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a stack's `screenOptions`, which follow from each route's group. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return ({ route }: { route: { name: string } }): NativeStackNavigationOptions => {
    if (route.name.startsWith('(bottom-sheets)')) {
      return { headerShown: false, animation: 'none', presentation: 'containedTransparentModal' };
    }
    const animation = route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default';
    return { headerShown: false, animation: isMotionReduced ? 'none' : animation };
  };
}
