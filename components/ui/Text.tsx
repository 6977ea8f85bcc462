import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  COLORS,
  type FontSize,
  type FontWeight,
  LINE_HEIGHT_RATIO,
} from '@/constants/tokens';
import { useFontStyle } from '@/hooks/useTextLayout';

interface TextProps extends NativeTextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'ink',
  style,
  ...props
}: TextProps) {
  const font = useFontStyle(size, weight);
  const lineHeight = Math.ceil(font.fontSize * LINE_HEIGHT_RATIO);
  return (
    <NativeText
      allowFontScaling={false}
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[{ ...font, lineHeight, color: COLORS[color], maxWidth: '100%' }, style]}
      {...props}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" weight="semibold" {...props} />;
}

export function Caption(props: TextProps) {
  return <Text size="small" color="secondary" {...props} />;
}
