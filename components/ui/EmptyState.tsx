import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Illustration, PictureTile } from './PictureTile';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  illustration: Illustration;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="gap-3 py-6">
      <View className="items-center gap-3 pb-2">
        <PictureTile illustration={illustration} size={96} />
        <Heading size="large" className="text-center">
          {title}
        </Heading>
        {message ? (
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
