import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '@/constants/illustrations';

const ILLUSTRATION_RATIO = 0.66;

export type Illustration = keyof typeof ILLUSTRATIONS;

interface PictureTileProps {
  illustration: Illustration;
  /** Covers the illustration once it has loaded. */
  photoUrl?: string;
  size?: number;
  isDimmed?: boolean;
}

export function PictureTile({
  illustration,
  photoUrl,
  size = 60,
  isDimmed = false,
}: PictureTileProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const illustrationSize = size * ILLUSTRATION_RATIO;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-control ${isDimmed ? 'bg-unavailable' : 'bg-tint'}`}
      style={{ width: size, height: size }}
    >
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS[illustration]}
        recyclingKey={illustration}
        style={{ width: illustrationSize, height: illustrationSize }}
      />
      {photoUrl !== undefined && photoUrl !== failedUrl && (
        <Image
          accessibilityLabel=""
          source={photoUrl}
          recyclingKey={photoUrl}
          onError={() => setFailedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDimmed && <View className="absolute inset-0 bg-unavailable/60" />}
    </View>
  );
}
