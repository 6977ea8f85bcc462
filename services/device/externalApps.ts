import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { type Coordinates, getMapLink } from '@/domain/geo';
import { COUNTRY_CODE } from '@/domain/phone';

/** Resolves to false if no app handles `url`. Unlike canOpenURL, this needs no manifest queries. */
function tryOpenUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export function openDialer(phone: string): Promise<boolean> {
  return tryOpenUrl(`tel:${COUNTRY_CODE}${phone}`);
}

export function openDirections(point: Coordinates): Promise<boolean> {
  const position = `${point.lat},${point.lng}`;
  return tryOpenUrl(
    Platform.select({
      android: `geo:${position}?q=${position}`,
      ios: `maps://?daddr=${position}`,
      default: getMapLink(point),
    }),
  );
}

export async function copyToClipboard(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
}
