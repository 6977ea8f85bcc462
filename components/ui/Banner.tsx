import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that fix the problem. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: BannerProps) {
  const { surface, color } = TONES[tone];
  const liveRegionProps = useAnnouncement(title);
  return (
    <View
      testID="banner"
      {...liveRegionProps}
      className={`gap-2 rounded-card px-3.5 py-3 ${surface}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color={color} />
        <View className="flex-1">
          <Text size={message ? 'body' : 'small'} weight="semibold" color={color}>
            {title}
          </Text>
          {message ? (
            <Text size="small" color={color}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

export function ErrorBanner({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" icon="alert-circle" title={message} /> : null;
}
