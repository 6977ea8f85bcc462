import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextLayout } from '@/hooks/useTextLayout';

const MIN_TEXT_WIDTH = 96;

/** Equal columns that stack when a column would be narrower than `minWidth` at the current text size. */
export function Columns({ children, minWidth = 130 }: PropsWithChildren<{ minWidth?: number }>) {
  const { textScale } = useTextLayout();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="shrink grow" style={{ flexBasis: minWidth * textScale }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

interface RowProps extends PropsWithChildren {
  leading?: ReactNode;
  trailing?: ReactNode;
  className?: string;
  testID?: string;
}

/** Text between a picture and a control. The control moves below when the text would be squeezed. */
export function Row({ leading, trailing, children, className = '', testID }: RowProps) {
  const { textScale } = useTextLayout();
  return (
    <View
      testID={testID}
      className={`flex-row flex-wrap items-center gap-x-3 gap-y-1 ${className}`}
    >
      {leading}
      <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}>
        {children}
      </View>
      {trailing && <View className="ml-auto max-w-full">{trailing}</View>}
    </View>
  );
}
