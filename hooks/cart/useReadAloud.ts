import { useEffect, useState } from 'react';

import type { RequestedLine } from '@/domain/cart/cart';
import { speakSentences, stopSpeaking } from '@/services/device/speech';
import { formatSpokenOrder } from '@/translation/orderText';

import { useLocale } from '../useLocale';

export function useReadAloud(lines: RequestedLine[], total: number) {
  const { t, language } = useLocale();
  const [isSpeaking, setIsSpeaking] = useState(false);
  useEffect(() => stopSpeaking, []);

  function toggleSpeech() {
    setIsSpeaking(!isSpeaking);
    if (isSpeaking) stopSpeaking();
    else
      speakSentences(formatSpokenOrder(t, lines, total, language), language, () =>
        setIsSpeaking(false),
      );
  }
  return { isSpeaking, toggleSpeech };
}
