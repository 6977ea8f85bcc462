import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import { AppError } from '@/domain/api/errors';
import type { Coordinates } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';

// Indoors, getCurrentPositionAsync may never settle.
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export async function getCurrentCoordinates(): Promise<Coordinates> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) throw new AppError({ code: 'location_denied' });
  try {
    const { coords } = await withTimeout(
      () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      POSITION_TIMEOUT_MS,
    );
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    throw new AppError({ code: 'location_unavailable' });
  }
}
