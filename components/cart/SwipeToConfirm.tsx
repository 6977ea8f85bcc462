import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COLORS } from '@/constants/tokens';
import { useLocale } from '@/hooks/useLocale';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const THUMB_SIZE = 64;
const TRACK_PADDING = 6;
const MIN_TRAVEL_FRACTION = 0.85;
// Allows the arc of a thumb, and rejects a diagonal swipe.
const MAX_VERTICAL_DRIFT = 70;

const styles = StyleSheet.create({ thumb: { width: THUMB_SIZE, height: THUMB_SIZE, zIndex: 1 } });

interface SwipeToConfirmProps {
  isDisabled: boolean;
  isPending: boolean;
  onConfirm: () => void;
}

export function SwipeToConfirm({ isDisabled, isPending, onConfirm }: SwipeToConfirmProps) {
  const { t } = useLocale();
  const [trackWidth, setTrackWidth] = useState(0);
  const offset = useSharedValue(0);
  const travel = trackWidth - THUMB_SIZE - 2 * TRACK_PADDING;
  const isGreyed = isDisabled && !isPending;

  const swipe = Gesture.Pan()
    .withTestId('confirm-swipe')
    .enabled(!isDisabled && !isPending && travel > 0)
    .activeOffsetX(10)
    .failOffsetY([-20, 20])
    .onUpdate((event) => offset.set(Math.min(Math.max(event.translationX, 0), travel)))
    .onEnd((event, wasReleased) => {
      const isComplete =
        event.translationX >= travel * MIN_TRAVEL_FRACTION &&
        Math.abs(event.translationY) <= MAX_VERTICAL_DRIFT;
      if (wasReleased && isComplete) scheduleOnRN(onConfirm);
    })
    .onFinalize(() => offset.set(withTiming(0)));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View
      testID="confirm-slider"
      // Screen readers use the button below the slider.
      aria-hidden
      aria-disabled={isDisabled}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      className={`flex-row items-center rounded-[38px] ${isGreyed ? 'bg-unavailable' : 'bg-ink'}`}
      style={{ padding: TRACK_PADDING }}
    >
      <GestureDetector gesture={swipe}>
        <Animated.View testID="confirm-thumb" style={[styles.thumb, thumbStyle]}>
          <View
            className={`flex-1 items-center justify-center rounded-full ${isGreyed ? 'bg-page' : 'bg-brand'}`}
          >
            {isPending ? (
              <ActivityIndicator color={COLORS.ink} />
            ) : (
              <Icon name={isGreyed ? 'lock' : 'chevrons-right'} size={28} />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
      <View className="flex-1 px-2">
        <Text weight="semibold" color={isGreyed ? 'secondary' : 'brand'} className="text-center">
          {t(isPending ? 'cart.sending' : 'cart.swipe')}
        </Text>
        <Text size="small" color={isGreyed ? 'secondary' : 'page'} className="text-center">
          {t('cart.cashOnDelivery')}
        </Text>
      </View>
    </View>
  );
}
