import { useLocalization } from '../context/LocalizationContext';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function RatingSummary({ rating, reviewCount, variant = 'body' }) {
  const { t, formatNumber, formatRating } = useLocalization();
  if (!reviewCount) return <Badge tone="info" label={t('components.rating.none')} />;

  return (
    <Row
      accessible
      role="img"
      aria-label={t('components.rating.summary', { rating: formatRating(rating), count: reviewCount })}
      gap="xs"
    >
      <Icon name="star" size={15} color="rating" />
      <Text variant={variant} weight="medium">
        {formatRating(rating)}
      </Text>
      <Text variant={variant} color="textMuted">{`(${formatNumber(reviewCount)})`}</Text>
    </Row>
  );
}
