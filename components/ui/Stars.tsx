import { range } from 'es-toolkit';
import { Pressable, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { COLORS } from '@/constants/tokens';
import { MAX_STARS } from '@/domain/stores/review';
import { useLocale } from '@/hooks/useLocale';

const STAR_VALUES = range(1, MAX_STARS + 1);
const STAR_POINTS = '12,2 15,8.6 22,9.4 16.8,14.2 18.2,21.3 12,17.8 5.8,21.3 7.2,14.2 2,9.4 9,8.6';

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? COLORS.brand : COLORS.page}
        stroke={isFilled ? COLORS.ink : COLORS.field}
        strokeWidth={isFilled ? 1.6 : 1}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function StarRating({ stars }: { stars: number }) {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: stars })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= stars} size={22} />
      ))}
    </View>
  );
}

export function StarInput({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useLocale();
  return (
    <View
      role="radiogroup"
      aria-label={t('reviews.yourRating')}
      className="flex-row justify-between"
    >
      {STAR_VALUES.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === stars}
          aria-label={t('reviews.stars', { count: value })}
          onPress={() => onChange(value)}
          className="h-14 w-14 items-center justify-center active:opacity-70"
        >
          <Star isFilled={value <= stars} size={46} />
        </Pressable>
      ))}
    </View>
  );
}
