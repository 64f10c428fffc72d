import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Cover, RatingSummary, Row, Stack, Text, Tick } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { LEVELS } from '../../../functions/domain/catalog';
import { getCoverSpotCode } from '../../shared/getCoverSpotCode';
import { IconCaption } from '../IconCaption';
import { useSearch } from '../SearchProvider';
import { AvailabilityBadge } from './AvailabilityBadge';

const AVATAR_SIZE = 56;
const MAX_LANGUAGE_COUNT = 3;

function formatLevels(levels, { t, formatList }) {
  if (levels.length === LEVELS.length) return t('search.card.allLevels');
  return formatList(LEVELS.filter((level) => levels.includes(level)).map((level) => t(`catalog.levels.${level}`)));
}

/** Puts `selectedLanguages` first, so that truncation never hides the language that the rider searched for. */
function formatLanguages({ languages, selectedLanguages }, { t, formatList }) {
  const orderedLanguages = new Set([...selectedLanguages.filter((code) => languages.includes(code)), ...languages]);
  const names = [...orderedLanguages].map((language) => t(`catalog.languages.${language}`));
  if (names.length <= MAX_LANGUAGE_COUNT) return formatList(names);

  const visibleNames = names.slice(0, MAX_LANGUAGE_COUNT - 1);
  const hiddenCount = names.length - visibleNames.length;
  return t('search.card.moreLanguages', { languages: formatList(visibleNames), hiddenCount });
}

export const ResultCard = memo(function ResultCard({ result }) {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatDetails, formatMoney } = localization;
  const selectedLanguages = useSearch().filters.languages;
  const { listing, levels, lowestPriceEgp } = result;
  const { providerId, languages } = listing;

  return (
    <Card padding="none" onPress={() => navigation.navigate('ProviderProfile', { providerId })}>
      <Cover photoUrl={listing.coverUrl} spotCode={getCoverSpotCode(providerId)} style={styles.cover}>
        <AvailabilityBadge result={result} />
      </Cover>
      <Stack gap="xs" style={styles.body}>
        <Avatar hasRing size={AVATAR_SIZE} name={listing.displayName} photoUrl={listing.photoUrl} />
        <Row gap="md">
          <Row gap="xs" flex={1}>
            <Text variant="subheading" numberOfLines={2}>
              {listing.displayName}
            </Text>
            {listing.ticked ? <Tick /> : null}
          </Row>
          <RatingSummary rating={listing.ratingAvg} reviewCount={listing.ratingCount} />
        </Row>
        <Row gap="sm" align="end">
          <Stack flex={1}>
            <Text variant="caption" color="textMuted">
              {formatDetails([t(`catalog.providerTypes.${listing.type}`), formatLevels(levels, localization)])}
            </Text>
            <IconCaption icon="language-outline">
              {formatLanguages({ languages, selectedLanguages }, localization)}
            </IconCaption>
          </Stack>
          {lowestPriceEgp === null ? null : (
            <Stack style={styles.price}>
              <Text variant="subheading" weight="semibold" align="end">
                {t('search.card.lowestPrice', { price: formatMoney(lowestPriceEgp) })}
              </Text>
              <Text variant="caption" color="textMuted" align="end">
                {t('search.pricePerRider')}
              </Text>
            </Stack>
          )}
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: 124, alignItems: 'flex-start', padding: SPACING.md },
  body: { marginTop: SPACING.sm - AVATAR_SIZE, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  price: { maxWidth: '50%' },
});
