import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Avatar, Badge, Card, Icon, Row, Stack, Text, Tick } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { isCertificateExpired } from '../../../functions/domain/verification';
import { formatWaitingTime } from './formatWaitingTime';

function ReviewSummary({ provider: { verificationStatus, reviewRequestedAt, rejectionReason, certificate }, now }) {
  const { t, formatDateWithYear } = useLocalization();

  if (reviewRequestedAt) {
    return (
      <>
        <Badge tone="warning" icon="time-outline" label={formatWaitingTime(t, { reviewRequestedAt, now })} />
        {verificationStatus === 'verified' ? <Badge tone="info" label={t('verifier.renewal')} /> : null}
      </>
    );
  }
  if (verificationStatus === 'rejected') {
    return (
      <Text isUserText variant="caption" color="danger" numberOfLines={2}>
        {rejectionReason}
      </Text>
    );
  }
  if (!certificate) return null;

  const date = formatDateWithYear(certificate.expiresOn);
  return isCertificateExpired({ certificate, now }) ? (
    <Badge tone="danger" icon="ribbon-outline" label={t('verification.certificate.expiredOn', { date })} />
  ) : (
    <Badge tone="success" icon="ribbon-outline" label={t('verification.certificate.validUntil', { date })} />
  );
}

export const ProviderCard = memo(function ProviderCard({ provider, now }) {
  const navigation = useNavigation();
  const { t, formatDetails, formatList } = useLocalization();
  const spotNames = formatList(provider.spots.map((code) => t(`catalog.spots.${code}`)));

  return (
    <Card onPress={() => navigation.navigate('DocumentReview', { providerId: provider.id })}>
      <Row gap="md">
        <Avatar name={provider.displayName} photoUrl={provider.photoUrl} size={52} />
        <Stack flex={1} gap="sm">
          <Stack>
            <Row gap="xs">
              <Text variant="subheading" numberOfLines={2}>
                {provider.displayName}
              </Text>
              {provider.ticked ? <Tick /> : null}
            </Row>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {formatDetails([t(`catalog.providerTypes.${provider.type}`), spotNames])}
            </Text>
          </Stack>
          <Row gap="xs" isWrapping>
            <ReviewSummary provider={provider} now={now} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
});
