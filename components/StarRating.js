import { StyleSheet } from 'react-native';

import { useLocalization } from '../context/LocalizationContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function getStarIcon(fillFraction) {
  if (fillFraction >= 0.75) return 'star';
  return fillFraction >= 0.25 ? 'star-half' : 'star-outline';
}

/** Displays `value` stars, or lets the user choose them when `onChange` is set. */
export function StarRating({ value, onChange, size = onChange ? 38 : 15 }) {
  const { t } = useLocalization();

  function renderStar(count) {
    const name = getStarIcon(value - (count - 1));
    return <Icon key={count} name={name} size={size} color={name === 'star-outline' ? 'borderStrong' : 'rating'} />;
  }

  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={t('components.rating.value', { rating: value })}>
        {STAR_COUNTS.map(renderStar)}
      </Row>
    );
  }

  return (
    <Row role="radiogroup" gap="sm" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('components.rating.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.target}
        >
          {renderStar(count)}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});
