import { Image } from 'expo-image';
import { router } from 'expo-router';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@/assets/images/logo.webp';
import { LanguageButtons } from '@/components/account/LanguageButtons';
import { Button } from '@/components/ui/Button';
import { Heading, Text } from '@/components/ui/Text';
import type { Role } from '@/domain/account/user';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';
import { setActiveRole } from '@/state/session';

function startSignIn(role: Role) {
  setActiveRole(role);
  router.push('/phone');
}

export default function WelcomeScreen() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const logoSize = useWindowDimensions().height * (useTextLayout().isShort ? 0.16 : 0.27);
  return (
    <View
      className="flex-1 bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-3 p-6">
        <View className="items-end">
          <LanguageButtons />
        </View>
        <View aria-hidden className="grow items-center justify-center">
          <Image
            accessibilityLabel=""
            source={logo}
            style={{ width: logoSize, height: logoSize }}
          />
        </View>
        <Heading size="display" weight="bold">
          {t('common.appName')}
        </Heading>
        <Text size="large" className="mb-3">
          {t('auth.tagline')}
        </Text>
        <Button
          icon="shopping-bag"
          className="py-5"
          label={t('auth.shop')}
          onPress={() => startSignIn('customer')}
        />
        <Button
          variant="outline"
          icon="home"
          className="py-5"
          label={t('auth.ownStore')}
          onPress={() => startSignIn('owner')}
        />
      </ScrollView>
    </View>
  );
}
