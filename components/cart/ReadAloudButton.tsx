import type { RequestedLine } from '@/domain/cart/cart';
import { useReadAloud } from '@/hooks/cart/useReadAloud';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';

export function ReadAloudButton({ lines, total }: { lines: RequestedLine[]; total: number }) {
  const { t } = useLocale();
  const { isSpeaking, toggleSpeech } = useReadAloud(lines, total);
  return (
    <Button
      variant="outline"
      icon={isSpeaking ? 'volume-x' : 'volume-2'}
      label={t(isSpeaking ? 'cart.stopReading' : 'cart.readAloud')}
      onPress={toggleSpeech}
    />
  );
}
