import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import ringtone from '@/assets/sounds/new_order.wav';

export const RING_VIBRATION_PATTERN_MS = [0, 600, 300, 600, 1500];

/** Rings and vibrates until the returned function is called. */
export function startRinging(): () => void {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(ringtone);
  player.loop = true;
  player.play();
  Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
  return () => {
    Vibration.cancel();
    player.pause();
    // remove() only unregisters the player. release() frees its native decoder.
    player.remove();
    player.release();
  };
}
