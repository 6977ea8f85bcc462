import * as Speech from 'expo-speech';

import type { Language } from '@/domain/language';

/** Queues each sentence separately, because Android limits the length of one utterance. */
export function speakSentences(sentences: string[], language: Language, onEnd: () => void): void {
  sentences.forEach((sentence, index) => {
    const onDone = index === sentences.length - 1 ? onEnd : undefined;
    Speech.speak(sentence, { language: `${language}-IN`, rate: 0.9, onDone, onError: onEnd });
  });
}

export function stopSpeaking(): void {
  void Speech.stop();
}
