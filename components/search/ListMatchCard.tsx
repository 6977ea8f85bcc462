import { useState } from 'react';

import { getCatalogueSearch } from '@/domain/catalogue/catalogueSearch';
import type { Item } from '@/domain/catalogue/item';
import { type ListMatch, matchLineToItem } from '@/domain/search';
import type { StoreType } from '@/domain/stores/store';
import type { MatchChoice } from '@/hooks/cart/useListMatches';
import { useLocale } from '@/hooks/useLocale';

import { QuantityStepper } from '../cart/QuantityStepper';
import { ItemLabel } from '../inventory/ItemLabel';
import { ItemTile } from '../inventory/ItemTile';
import { Button } from '../ui/Button';
import { Card, PressableCard } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { SearchBox } from '../ui/SearchBox';
import { Caption, Text } from '../ui/Text';

const MAX_OPTIONS = 6;
const LEFT_OUT: MatchChoice = { item: null, quantity: 0, issue: null };

interface ListMatchCardProps {
  match: ListMatch<Item>;
  items: Item[];
  storeType: StoreType;
  onChange: (choice: MatchChoice) => void;
}

function MatchOptions({ match, items, storeType, onChange }: ListMatchCardProps) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const options = query
    ? getCatalogueSearch(items)(query)
        .filter((item) => item.inStock)
        .slice(0, MAX_OPTIONS)
        .map((item) => matchLineToItem(match.text, item))
    : match.candidates;
  return (
    <>
      <SearchBox label={t('store.search')} value={searchText} onChangeText={setSearchText} />
      {query !== '' && options.length === 0 && (
        <Caption>{t('search.noMatches', { query })}</Caption>
      )}
      {options.map((option) => (
        <PressableCard key={option.item.id} isSoft onPress={() => onChange(option)}>
          <Row leading={<ItemTile item={option.item} storeType={storeType} size={48} />}>
            <ItemLabel item={option.item} />
          </Row>
        </PressableCard>
      ))}
      <Button
        variant="outline"
        size="compact"
        label={t('list.leaveOut')}
        onPress={() => onChange(LEFT_OUT)}
      />
    </>
  );
}

/** One written line beside the item that it matched, which the customer can change. */
export function ListMatchCard(props: ListMatchCardProps) {
  const { t } = useLocale();
  const [isChanging, setIsChanging] = useState(false);
  const {
    match: { text, item, quantity, issue },
    storeType,
    onChange,
  } = props;
  const toggleLabel = t(isChanging ? 'common.close' : 'common.change');

  function stepQuantity(difference: number) {
    onChange(
      quantity + difference > 0 ? { item, quantity: quantity + difference, issue: null } : LEFT_OUT,
    );
  }

  function selectOption(choice: MatchChoice) {
    setIsChanging(false);
    onChange(choice);
  }

  return (
    <Card testID="list-match">
      <Row
        className="-my-2"
        trailing={
          <Button
            variant="link"
            label={toggleLabel}
            spokenLabel={`${toggleLabel}: ${text}`}
            onPress={() => setIsChanging(!isChanging)}
          />
        }
      >
        <Text color="secondary">{`“${text}”`}</Text>
      </Row>
      {item && (
        <Row
          leading={<ItemTile item={item} storeType={storeType} size={48} />}
          trailing={
            <QuantityStepper itemName={item.name} quantity={quantity} onStep={stepQuantity} />
          }
        >
          <ItemLabel item={item} quantity={quantity} />
        </Row>
      )}
      {issue && <Pill tone={item ? 'notice' : 'danger'} label={t(`list.issues.${issue}`)} />}
      {!item && !issue && <Pill tone="neutral" label={t('list.leftOut')} />}
      {isChanging && <MatchOptions {...props} onChange={selectOption} />}
    </Card>
  );
}
