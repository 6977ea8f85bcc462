import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps extends PropsWithChildren {
  isSoft?: boolean;
  testID?: string;
}

function getCardClasses(isSoft = false): string {
  return `gap-3 rounded-card border border-hairline p-3.5 ${isSoft ? 'bg-soft' : 'bg-page'}`;
}

export function Card({ isSoft, ...props }: CardProps) {
  return <View className={getCardClasses(isSoft)} {...props} />;
}

/** A card that is one button. A screen reader speaks its text. */
export function PressableCard({ isSoft, ...props }: CardProps & { onPress: () => void }) {
  return (
    <Pressable role="button" className={`active:opacity-70 ${getCardClasses(isSoft)}`} {...props} />
  );
}
