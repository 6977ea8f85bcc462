import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { GUTTER } from '@/constants/tokens';
import { useLocale } from '@/hooks/useLocale';
import type { Pagination } from '@/hooks/usePagedQuery';

import { Button } from './Button';

const CONTENT_STYLE = { paddingHorizontal: GUTTER };
// Anchoring would hide new orders above the first visible row.
const NO_SCROLL_ANCHORING = { disabled: true };

const SEPARATORS = {
  gap: () => <View className="h-3" />,
  line: () => <View className="h-px bg-hairline" />,
};

/** FlashList throws on a layout event that arrives after its row was removed, so this drops it. */
function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => layoutHandler.current?.(event)} />;
}

interface ListProps<Entry> extends FlashListProps<Entry> {
  ref?: Ref<FlashListRef<Entry>>;
  separator: keyof typeof SEPARATORS;
  header?: ReactNode;
  /** Shown while `data` is empty. */
  emptyState?: ReactNode;
  footer?: ReactNode;
}

export function List<Entry>({ separator, header, emptyState, footer, ...props }: ListProps<Entry>) {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={
        <View className={`gap-3 pt-gutter ${header ? 'pb-2' : ''}`}>{header}</View>
      }
      ListFooterComponent={
        <View className="gap-3 pb-gutter pt-3">
          {!props.data?.length && emptyState}
          {footer}
        </View>
      }
      {...props}
    />
  );
}

export function getEntryId(entry: { id: string }): string {
  return entry.id;
}

export function LoadMoreButton({
  pagination,
  label,
}: {
  pagination: Pagination | undefined;
  label?: string;
}) {
  const { t } = useLocale();
  if (!pagination?.hasMore) return null;
  return (
    <Button
      needsConnection
      variant="outline"
      label={label ?? t('common.showOlder')}
      isPending={pagination.isLoadingMore}
      onPress={pagination.loadMore}
    />
  );
}
