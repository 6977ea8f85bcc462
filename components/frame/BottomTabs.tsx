import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, Text, View } from 'react-native';

import { COLORS, FONT_FAMILIES, FONT_SIZES } from '@/constants/tokens';
import { useTextLayout } from '@/hooks/useTextLayout';

// Four labels must fit side by side on a 320-point screen.
const MAX_LABEL_SCALE = 1.2;

export function BottomTabs({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const fontSize = FONT_SIZES.small * Math.min(useTextLayout().textScale, MAX_LABEL_SCALE);
  return (
    <View className="bg-page">
      <View
        role="tablist"
        className="flex-row rounded-t-sheet bg-brand px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => {
          const isSelected = state.index === index;
          const options = descriptors[route.key]?.options;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              className="flex-1 items-center pb-2 pt-3 active:opacity-70"
            >
              {options?.tabBarIcon?.({ focused: isSelected, color: COLORS.ink, size: 24 })}
              <Text
                allowFontScaling={false}
                className="text-ink"
                style={{ fontSize, fontFamily: FONT_FAMILIES[isSelected ? 'bold' : 'regular'] }}
              >
                {options?.title}
              </Text>
              <View className={`h-1 w-7 rounded-full ${isSelected ? 'bg-ink' : 'bg-brand'}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
