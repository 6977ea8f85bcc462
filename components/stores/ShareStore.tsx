import { useRef } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { COLORS } from '@/constants/tokens';
import { useAdapters } from '@/contexts/AdaptersContext';
import { getStoreLink, type Store } from '@/domain/stores/store';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { renderPosterHtml } from '@/services/poster';

import { Screen } from '../frame/Screen';
import { ActionButton } from '../ui/Button';
import { Caption, Heading, Text } from '../ui/Text';

export function ShareStore({ store }: { store: Store }) {
  const { t } = useLocale();
  const { sharing, linkOrigin } = useAdapters();
  const qrCardRef = useRef<View>(null);
  const link = getStoreLink(linkOrigin, store);

  const shareLink = useAction(() =>
    sharing.shareText(t('share.message', { store: store.name, link })),
  );
  const shareImage = useAction(
    async () => qrCardRef.current && sharing.shareViewImage(qrCardRef.current),
  );
  const printPoster = useAction(async () =>
    sharing.printHtml(await renderPosterHtml(store.name, link)),
  );

  return (
    <Screen
      title={t('share.title')}
      footer={
        <ActionButton
          needsConnection={false}
          icon="link"
          label={t('share.link')}
          action={shareLink}
        />
      }
    >
      <View
        ref={qrCardRef}
        collapsable={false}
        className="items-center gap-3 rounded-card bg-brand p-gutter"
      >
        <Heading size="title" weight="bold" className="text-center">
          {store.name}
        </Heading>
        <View
          accessible
          role="img"
          aria-label={t('share.qrCode')}
          className="rounded-control bg-page p-5"
        >
          <QRCode value={link} size={190} color={COLORS.ink} />
        </View>
        <Text
          weight="semibold"
          className="text-center"
        >{`${t('common.appName')} · ${t('messages.poster.scan')}`}</Text>
      </View>
      <Caption selectable testID="store-link" className="text-center">
        {link}
      </Caption>
      <ActionButton
        needsConnection={false}
        variant="outline"
        icon="image"
        label={t('share.image')}
        action={shareImage}
      />
      <ActionButton
        needsConnection={false}
        variant="outline"
        icon="printer"
        label={t('share.poster')}
        action={printPoster}
      />
    </Screen>
  );
}
