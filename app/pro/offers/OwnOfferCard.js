import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Cover, IconButton, Row, Stack, Text, Touchable } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';

function OfferBadges({ offer }) {
  const { t } = useLocalization();
  return (
    <Row gap="sm" isWrapping>
      {offer.active ? null : <Badge tone="warning" icon="pause" label={t('offers.inactive')} />}
      <Badge icon="people-outline" label={t('common.places', { count: offer.maxRiders })} />
      <Badge icon="refresh-circle-outline" label={t(`catalog.policies.${offer.policy}`)} />
      {offer.active && offer.gearIncluded ? <Badge label={t('offers.fields.gearIncluded')} /> : null}
    </Row>
  );
}

export const OwnOfferCard = memo(function OwnOfferCard({ offer, onOpenMenu }) {
  const navigation = useNavigation();
  const { t, formatDetails, formatDuration, formatMoney } = useLocalization();

  return (
    <Card padding="none">
      <Touchable
        accessibilityHint={t('offers.editor.title')}
        onPress={() => navigation.navigate('OfferEditor', { offerId: offer.id })}
        style={styles.content}
      >
        <Row gap="md" align="start">
          <Cover spotCode={offer.spotCode} style={[styles.cover, !offer.active && styles.faded]} />
          <Stack flex={1} gap="xs">
            <Stack style={styles.title}>
              <Text variant="subheading">{offer.title}</Text>
            </Stack>
            <Text variant="caption" color="textMuted">
              {formatDetails([
                t(`catalog.spots.${offer.spotCode}`),
                formatDuration(offer.durationMin),
                t(`catalog.levels.${offer.level}`),
              ])}
            </Text>
            <Row gap="xs" align="baseline" isWrapping>
              <Text variant="subheading">{formatMoney(offer.priceEgp)}</Text>
              <Text variant="caption" color="textMuted">
                {t('offers.perRider')}
              </Text>
            </Row>
          </Stack>
        </Row>
        <OfferBadges offer={offer} />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('offers.menuLabel', { title: offer.title })}
        onPress={() => onOpenMenu(offer)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  cover: { width: 72, height: 72, borderRadius: RADII.field },
  faded: { opacity: 0.4 },
  title: { paddingEnd: SPACING.xxl },
  menuButton: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
});
