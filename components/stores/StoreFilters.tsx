import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { STORE_TYPES } from '@/domain/stores/store';
import type { StoreList } from '@/hooks/stores/useStoreList';
import { useLocale } from '@/hooks/useLocale';

import { ChipBar } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Caption, Heading } from '../ui/Text';

export function StoreFilters({ list }: { list: StoreList }) {
  const { t } = useLocale();
  if (!list.nearby.data?.length) return null;

  const sortLabel = t(`stores.sort.${list.sortKey}`);
  const typeOptions = STORE_TYPES.map((type) => ({
    value: type,
    label: t(`stores.types.${type}`),
    count: list.countsByType && (list.countsByType[type] ?? 0),
  }));
  return (
    <>
      <ChipBar
        label={t('stores.type')}
        options={[{ value: null, label: t('common.all') }, ...typeOptions]}
        value={list.typeFilter}
        onChange={list.setTypeFilter}
      />
      <Row
        className="-my-2"
        trailing={
          <Pressable
            role="button"
            aria-label={`${t('stores.sortTitle')}: ${sortLabel}`}
            onPress={() => router.push('/sort')}
            className="min-h-12 flex-row items-center gap-1 active:opacity-70"
          >
            <Caption>{sortLabel}</Caption>
            <Icon name="chevron-down" size={20} />
          </Pressable>
        }
      >
        <Heading>
          {list.nearby.isComplete
            ? t('stores.countWithinRadius', { count: list.stores.length })
            : t('stores.nearest')}
        </Heading>
      </Row>
    </>
  );
}
