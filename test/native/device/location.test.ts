import { expect, jest, test } from '@jest/globals';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { getCurrentCoordinates } from '@/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test('returns the current position', async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 28.57, longitude: 77.24 } });
  expect(await getCurrentCoordinates()).toEqual({ lat: 28.57, lng: 77.24 });
});

test('rejects with location_denied when permission is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(getCurrentCoordinates()).rejects.toHaveProperty('details.code', 'location_denied');
});

test('rejects with location_unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  await expect(getCurrentCoordinates()).rejects.toHaveProperty(
    'details.code',
    'location_unavailable',
  );
});

test('times out after 15 seconds without a fix', async () => {
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const handleError = jest.fn();
  getCurrentCoordinates().catch(handleError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(
    expect.objectContaining({ details: { code: 'location_unavailable' } }),
  );
});
