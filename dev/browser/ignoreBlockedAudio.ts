/**
 * A browser rejects `play()` before the first click and when `pause()` follows at once. expo-audio
 * leaves that rejection unhandled, which would open Expo's error overlay.
 */
export function ignoreBlockedAudio(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playOrWarn() {
    return play
      .call(this)
      .catch((error: Error) => console.warn(`Audio did not play: ${error.message}`));
  };
}
