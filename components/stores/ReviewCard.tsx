import type { Review } from '@/domain/stores/review';
import { useLocale } from '@/hooks/useLocale';
import { formatDateTime } from '@/translation/dates';
import { formatPartyName } from '@/translation/formatters';

import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { StarRating } from '../ui/Stars';
import { Caption, Text } from '../ui/Text';

export function ReviewCard({ review }: { review: Review }) {
  const { t } = useLocale();
  return (
    <Card testID="review-card">
      <Row trailing={<StarRating stars={review.stars} />}>
        <Text weight="semibold">{formatPartyName(t, review.customerName)}</Text>
        <Caption>{formatDateTime(t, review.createdAt)}</Caption>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}
