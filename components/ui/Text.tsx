import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  COLORS,
  type FontSize,
  type FontWeight,
  LINE_HEIGHT_RATIO,
} from '@/constants/tokens';
import { useFontStyle } from '@/hooks/useTextScale';

// Like Android's own non-linear scaling, text that is already large grows less.
const MAX_SCALED_FONT_SIZE = 42;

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
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / font.fontSize)}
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
