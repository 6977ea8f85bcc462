import { Stack } from 'expo-router';

import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { UserContext } from '@/contexts/UserContext';
import { useUserQuery } from '@/hooks/account/useUserQuery';
import { useStackOptions } from '@/hooks/app/useStackOptions';
import { useLocale } from '@/hooks/useLocale';

const OWNER_ROUTES = [
  '(pages)/store-order/[orderId]',
  '(pages)/prices',
  '(pages)/starter-list',
  '(pages)/import',
  '(pages)/share',
  '(pages)/blocked',
  '(modals)/item',
  '(modals)/store-details',
  '(modals)/hours',
  '(bottom-sheets)/add-items',
  '(bottom-sheets)/order-tools',
  '(bottom-sheets)/order-line',
  '(bottom-sheets)/reject',
  '(bottom-sheets)/delivery-failure',
];

export default function SignedInLayout() {
  const { t } = useLocale();
  const screenOptions = useStackOptions();
  const userQuery = useUserQuery();
  const user = userQuery.data;
  if (!user) return <LoadingScreen isTab title={t('common.appName')} query={userQuery} />;

  return (
    <UserContext value={user}>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={user.storeId !== null}>
          {OWNER_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
    </UserContext>
  );
}
