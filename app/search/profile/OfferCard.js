import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { IconCaption } from '../IconCaption';

function OfferDetails({ offer }) {
  const { t, formatList } = useLocalization();
  return (
    <>
      <Divider />
      {offer.description ? (
        <Text isUserText variant="label">
          {offer.description}
        </Text>
      ) : null}
      <IconCaption icon="language-outline">
        {formatList(offer.languages.map((language) => t(`catalog.languages.${language}`)))}
      </IconCaption>
      <Stack>
        <Text variant="caption" weight="medium">
          {t('profile.offers.policyTitle', { policy: t(`catalog.policies.${offer.policy}`) })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`catalog.policyTerms.${offer.policy}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('profile.offers.providerCancellation')}
        </Text>
      </Stack>
    </>
  );
}

/** The selected card also shows the offer's description, languages and cancellation policy. */
export function OfferCard({ offer, isSelected, isSpotShown, onPress }) {
  const { t, formatDetails, formatDuration, formatMoney } = useLocalization();
  const groupSize =
    offer.maxRiders === 1 ? t('profile.offers.private') : t('profile.offers.maxRiders', { count: offer.maxRiders });

  return (
    <Card role="radio" aria-checked={isSelected} gap="md" isSelected={isSelected} onPress={onPress}>
      <Stack>
        <Row gap="md" align="start" justify="between">
          <Text variant="subheading">{offer.title}</Text>
          <Text variant="subheading" style={styles.price}>
            {formatMoney(offer.priceEgp)}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {formatDetails([
            t(`catalog.levels.${offer.level}`),
            formatDuration(offer.durationMin),
            groupSize,
            isSpotShown && t(`catalog.spots.${offer.spotCode}`),
          ])}
        </Text>
      </Stack>
      <Row gap="sm" isWrapping>
        <Badge
          tone={offer.policy === 'strict' ? 'warning' : 'success'}
          label={t(`profile.offers.policySummaries.${offer.policy}`)}
        />
        <Badge label={offer.gearIncluded ? t('profile.offers.gearIncluded') : t('profile.offers.gearExcluded')} />
      </Row>
      {isSelected ? <OfferDetails offer={offer} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0 },
});
