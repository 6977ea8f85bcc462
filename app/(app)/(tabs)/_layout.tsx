import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { BottomTabs } from '@/components/frame/BottomTabs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useUser } from '@/contexts/UserContext';
import { useLocale } from '@/hooks/useLocale';
import { useSessionState } from '@/state/session';

function getTabOptions(title: string, icon: IconName) {
  return { title, tabBarIcon: () => <Icon name={icon} /> };
}

export default function TabsLayout() {
  const { t } = useLocale();
  const activeRole = useSessionState((session) => session.activeRole);
  if (!useUser().roles.includes(activeRole)) return <Redirect href="/" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />}>
      <Tabs.Protected guard={activeRole === 'customer'}>
        <Tabs.Screen name="stores" options={getTabOptions(t('tabs.stores'), 'home')} />
        <Tabs.Screen name="orders" options={getTabOptions(t('tabs.orders'), 'clock')} />
      </Tabs.Protected>
      <Tabs.Protected guard={activeRole === 'owner'}>
        <Tabs.Screen name="store-orders" options={getTabOptions(t('tabs.orders'), 'inbox')} />
        <Tabs.Screen name="inventory" options={getTabOptions(t('tabs.items'), 'list')} />
        <Tabs.Screen name="store-settings" options={getTabOptions(t('tabs.store'), 'settings')} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={getTabOptions(t('tabs.profile'), 'user')} />
    </Tabs>
  );
}
