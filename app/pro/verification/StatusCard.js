import { Banner, Card, IconTile, Row, Stack, Text } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { VerificationSteps } from './VerificationSteps';

const STATUS_APPEARANCES = {
  none: { icon: 'shield-outline', tone: 'info', step: 'upload' },
  pending: { icon: 'hourglass-outline', tone: 'warning', step: 'review' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
};

export function StatusCard({ provider: { verificationStatus, rejectionReason } }) {
  const { t } = useLocalization();
  const { icon, tone, step } = STATUS_APPEARANCES[verificationStatus];

  return (
    <Card gap="md">
      <Row gap="md" align="start">
        <IconTile icon={icon} tone={tone} />
        <Stack flex={1} aria-live="polite">
          <Text role="heading" variant="subheading">
            {t(`verification.statusTitles.${verificationStatus}`)}
          </Text>
          <Text variant="label" color="textMuted">
            {t(`verification.statusMessages.${verificationStatus}`)}
          </Text>
        </Stack>
      </Row>
      {rejectionReason ? (
        <Banner tone="danger" title={t('verification.reason')} message={rejectionReason} isUserText />
      ) : null}
      {step ? <VerificationSteps currentStep={step} /> : null}
    </Card>
  );
}
