import { sortBy } from 'es-toolkit';

import type { CallableInput, StoreComparison } from '@/domain/api/contract';
import { formatRupees } from '@/domain/money';
import type { NearbyStore } from '@/domain/stores/nearby';
import { goBack } from '@/hooks/navigation';
import { useCrossStoreRequest } from '@/hooks/stores/useCrossStoreRequest';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { formatCoverage, formatDistance } from '@/translation/formatters';

import { StoreTile } from '../stores/StoreTile';
import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryFallback';
import { Caption, Heading, Text } from '../ui/Text';
import { SearchScope } from './SearchScope';

interface ChoiceProps {
  actionLabel: string;
  onChoose: (store: NearbyStore) => unknown;
}

interface ComparisonCardProps extends ChoiceProps {
  comparison: StoreComparison & { store: NearbyStore };
  isBest: boolean;
}

function ComparisonCard({ comparison, isBest, actionLabel, onChoose }: ComparisonCardProps) {
  const { t, language } = useLocale();
  const { store, total, missingCount, substitutionCount } = comparison;
  const choose = useAction(async () => onChoose(store));
  return (
    <Card testID="store-comparison">
      <Row leading={<StoreTile type={store.type} />}>
        <Text weight="semibold">{store.name}</Text>
        <Caption className="mb-0.5">{`${formatDistance(t, store.distanceKm)} · ${formatRupees(total)}`}</Caption>
        <Pill
          tone={missingCount === 0 ? 'success' : 'neutral'}
          label={formatCoverage(t, comparison, language)}
        />
        {substitutionCount > 0 && (
          <Caption>{t('move.substitutions', { count: substitutionCount })}</Caption>
        )}
      </Row>
      <ActionButton
        variant={isBest ? 'brand' : 'outline'}
        label={actionLabel}
        spokenLabel={`${actionLabel}: ${store.name}`}
        action={choose}
      />
    </Card>
  );
}

interface StoreComparisonsProps extends ChoiceProps {
  basket: CallableInput<'compareStores'>['basket'];
  excludedStoreId?: string;
}

/** Ranks the open stores nearby by how much of `basket` they stock, then by distance. */
export function StoreComparisons({
  basket,
  excludedStoreId,
  ...choiceProps
}: StoreComparisonsProps) {
  const { t } = useLocale();
  const request = useCrossStoreRequest(
    (storeIds) => callFunction('compareStores', { storeIds, basket }),
    excludedStoreId,
  );
  const comparisons = sortBy(request.query.data ?? [], [
    'missingCount',
    ({ store }) => store.distanceKm,
  ]);
  return (
    <QueryFallback query={request.query}>
      {comparisons.length > 0 ? (
        <Heading>{t('move.storesHeading')}</Heading>
      ) : (
        <EmptyState illustration="basket" title={t('move.none')} message={t('move.noneHint')}>
          <Button label={t('common.goBack')} onPress={goBack} />
        </EmptyState>
      )}
      {comparisons.map((comparison, index) => (
        <ComparisonCard
          key={comparison.storeId}
          comparison={comparison}
          isBest={index === 0}
          {...choiceProps}
        />
      ))}
      <SearchScope request={request} />
    </QueryFallback>
  );
}
