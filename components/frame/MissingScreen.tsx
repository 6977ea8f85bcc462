import { goBack } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

export function MissingScreen({ message }: { message: string }) {
  const { t } = useLocale();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('common.goBack')} onPress={goBack} />}
    >
      <EmptyState illustration="magnifying-glass-tilted-left" title={message} />
    </Screen>
  );
}
