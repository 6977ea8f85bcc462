import { expect, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { RING_VIBRATION_PATTERN_MS, startRinging } from '@/services/device/ringer';

function getPlayer() {
  return createAudioPlayer.mock.results[0].value;
}

test('loops the ringtone and the vibration', () => {
  startRinging();
  expect(getPlayer().loop).toBe(true);
  expect(getPlayer().play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(RING_VIBRATION_PATTERN_MS, true);
});

test('rings in silent mode', () => {
  startRinging();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('stopping cancels the vibration and releases the player', () => {
  const stopRinging = startRinging();
  stopRinging();
  expect(Vibration.cancel).toHaveBeenCalled();
  expect(getPlayer().pause).toHaveBeenCalled();
  expect(getPlayer().release).toHaveBeenCalled();
});
