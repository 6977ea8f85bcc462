import { Screen } from '@/components/frame/Screen';
import { BlockButton } from '@/components/orders/BlockButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { useBlockedCustomers } from '@/hooks/orders/useBlockedCustomers';
import { useLocale } from '@/hooks/useLocale';

export default function BlockedCustomersScreen() {
  const { t } = useLocale();
  const query = useBlockedCustomers();
  return (
    <Screen title={t('blocked.title')}>
      <QueryFallback query={query} />
      {query.data?.length === 0 && (
        <EmptyState
          illustration="handshake"
          title={t('blocked.none')}
          message={t('blocked.noneHint')}
        />
      )}
      {query.data?.map((customer) => (
        <Card key={customer.customerId}>
          <Row trailing={<BlockButton customer={customer} />}>
            <Text weight="semibold">{customer.customerName}</Text>
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
