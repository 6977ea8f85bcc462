import { compact } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';
import { reconnectToServer } from '@/services/device/network';
import { useConnection } from '@/state/connection';
import { useStorageFault } from '@/state/persistedState';
import { useStaleQueryCount } from '@/state/queryFailures';

import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  actionLabel: string;
  onPress: () => unknown;
}

function Notice({ icon, title, message, actionLabel, onPress }: NoticeProps) {
  const liveRegionProps = useAnnouncement(title);
  return (
    <View {...liveRegionProps}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-12 justify-center bg-unavailable px-gutter py-2 active:opacity-70"
      >
        <Row
          leading={<Icon name={icon} />}
          trailing={
            <Text size="small" weight="semibold" className="underline">
              {actionLabel}
            </Text>
          }
        >
          <Text size="small" weight="semibold">
            {title}
          </Text>
        </Row>
        {message ? <Caption>{message}</Caption> : null}
      </Pressable>
    </View>
  );
}

/** Reports a missing connection or failing storage at the top of every screen. */
export function ConnectionNotices() {
  const { t } = useLocale();
  const { isShort } = useTextLayout();
  const { hasNetwork, isServerReachable } = useConnection();
  const { fault } = useStorageFault();
  const hasStaleQuery = useStaleQueryCount() > 0;
  const [connectionTitle] = compact([
    !hasNetwork && t('alerts.noInternet'),
    !isServerReachable && t('alerts.weakConnection'),
    hasStaleQuery && t('alerts.updateFailed'),
  ]);
  return (
    <>
      {connectionTitle !== undefined && (
        <Notice
          icon="wifi-off"
          title={connectionTitle}
          message={isShort ? undefined : t('alerts.showingSaved')}
          actionLabel={t('common.retry')}
          onPress={reconnectToServer}
        />
      )}
      {fault && (
        <Notice
          icon="alert-triangle"
          title={t(`alerts.storage.${fault}.title`)}
          message={t(`alerts.storage.${fault}.message`)}
          actionLabel={t('common.ok')}
          onPress={() => useStorageFault.setState({ fault: null })}
        />
      )}
    </>
  );
}
