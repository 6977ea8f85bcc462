import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/tokens';
import { goBack, useHardwareBack } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';

import { NewOrderAlert } from '../orders/NewOrderAlert';
import { IconButton } from '../ui/IconButton';
import { Heading } from '../ui/Text';
import { ConnectionNotices } from './ConnectionNotices';

const FILL = { flex: 1 };

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** Amber content below the title, or instead of it. */
  header?: ReactNode;
  /** The main action, which stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  /** A tab has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Set when `children` is a list that scrolls by itself. */
  isList?: boolean;
}

function TitleBar({ title, onBack }: { title: string; onBack: (() => void) | undefined }) {
  const { t } = useLocale();
  const { isNarrow } = useTextLayout();
  return (
    <View className={`min-h-12 flex-row items-center ${onBack ? '-mx-3' : ''}`}>
      {onBack && <IconButton icon="chevron-left" spokenLabel={t('common.back')} onPress={onBack} />}
      <Heading
        size={isNarrow ? 'large' : 'title'}
        weight="bold"
        className={`flex-1 ${onBack && !isNarrow ? 'mr-12 text-center' : 'mr-3'}`}
      >
        {title}
      </Heading>
    </View>
  );
}

function Notices() {
  // Screens further down the stack stay mounted, and must not announce the same notice.
  if (!useIsFocused()) return null;
  return (
    <>
      <NewOrderAlert />
      <ConnectionNotices />
    </>
  );
}

/** Every screen's frame: an amber header over a white sheet with a round top. */
export function Screen({
  title,
  header,
  footer,
  onBack = goBack,
  isTab = false,
  isList = false,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const backHandler = isTab ? undefined : onBack;
  useHardwareBack(backHandler);

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-hairline bg-page px-gutter pb-4 pt-3"
    >
      {footer}
    </View>
  );

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
      <View className="px-gutter py-3">
        {title !== undefined && <TitleBar title={title} onBack={backHandler} />}
        {header}
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-sheet bg-page"
        style={{ paddingBottom: bottomInset }}
      >
        <Notices />
        {isList ? (
          <KeyboardAvoidingView automaticOffset behavior="padding" style={FILL}>
            <View className="flex-1">{children}</View>
            {footerView}
          </KeyboardAvoidingView>
        ) : (
          <>
            <KeyboardAwareScrollView
              tabIndex={0}
              bottomOffset={footerHeight + 2 * GUTTER}
              keyboardShouldPersistTaps="handled"
              style={FILL}
            >
              <View className="gap-3 p-gutter">{children}</View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
          </>
        )}
      </View>
    </View>
  );
}
