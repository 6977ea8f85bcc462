import { router } from 'expo-router';

import { LanguageButtons } from '@/components/account/LanguageButtons';
import { Screen } from '@/components/frame/Screen';
import { ActionButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/UserContext';
import { formatPhone } from '@/domain/phone';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useLocale } from '@/hooks/useLocale';
import { setPreferences, usePreferences } from '@/state/preferences';
import { setActiveRole, useSessionState } from '@/state/session';

export default function ProfileScreen() {
  const { t } = useLocale();
  const user = useUser();
  const { largeText } = usePreferences();
  const { signOut, deleteAccount } = useAccountActions();
  const isOwner = useSessionState((session) => session.activeRole === 'owner');
  const ownerLabel = t(user.storeId ? 'profile.switchToStore' : 'profile.openStore');

  function switchRole() {
    setActiveRole(isOwner ? 'customer' : 'owner');
    router.replace('/');
  }

  return (
    <Screen isTab title={t('tabs.profile')}>
      <MenuRow
        icon="user"
        label={user.name || t('profile.addName')}
        detail={formatPhone(user.phone)}
        onPress={() => router.push('/name')}
      />
      {!isOwner && (
        <MenuRow
          icon="map-pin"
          label={t('address.listTitle')}
          onPress={() => router.push('/addresses')}
        />
      )}
      <MenuRow
        icon="repeat"
        label={isOwner ? t('profile.switchToShopping') : ownerLabel}
        onPress={switchRole}
      />
      <Card>
        <SwitchRow
          label={t('profile.largeText')}
          isOn={largeText}
          onChange={(isOn) => setPreferences({ largeText: isOn })}
        />
        <Row trailing={<LanguageButtons />}>
          <Text weight="semibold">{t('profile.language')}</Text>
        </Row>
      </Card>
      <ActionButton
        needsConnection={false}
        variant="outline"
        icon="log-out"
        label={t('profile.signOut')}
        action={signOut}
      />
      <ActionButton
        variant="danger"
        icon="trash-2"
        label={t('profile.deleteAccount')}
        action={deleteAccount}
      />
    </Screen>
  );
}
