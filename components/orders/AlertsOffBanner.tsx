import { useNotificationPermission } from '@/hooks/app/useNotificationPermission';
import { useLocale } from '@/hooks/useLocale';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function AlertsOffBanner() {
  const { t } = useLocale();
  const { isEnabled, enableNotifications } = useNotificationPermission();
  if (isEnabled) return null;
  return (
    <Banner tone="danger" icon="bell-off" title={t('alerts.off')}>
      <Button
        size="compact"
        variant="danger"
        label={t('alerts.turnOn')}
        onPress={enableNotifications}
      />
    </Banner>
  );
}
