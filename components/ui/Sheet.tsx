import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, GUTTER, RADII } from '@/constants/tokens';
import { goBack } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './IconButton';
import { Heading } from './Text';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    backgroundColor: COLORS.page,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
});

interface SheetProps extends PropsWithChildren {
  title: string;
  /** False while the sheet holds typed text, which a stray drag must not discard. */
  canDragToClose?: boolean;
}

/** The frame of a route in the (bottom-sheets) group. */
export function Sheet({ title, canDragToClose = true, children }: SheetProps) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={goBack}
          className="absolute inset-0 bg-ink/60"
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose={canDragToClose}
          topInset={insets.top + GUTTER}
          onClose={goBack}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              className="gap-3 px-gutter pt-2"
              style={{ paddingBottom: insets.bottom + GUTTER }}
            >
              <View className="h-1 w-10 self-center rounded-full bg-field" />
              <View className="flex-row items-center">
                <Heading size="large" className="flex-1">
                  {title}
                </Heading>
                <IconButton icon="x" spokenLabel={t('common.close')} onPress={goBack} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}
