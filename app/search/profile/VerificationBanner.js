import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function VerificationBanner({ provider: { verificationStatus, ticked, certificate } }) {
  const { t, formatMonth } = useLocalization();
  if (verificationStatus !== 'verified') return null;
  if (!ticked) return <Banner tone="neutral" icon="document-text-outline" message={t('profile.documentsReviewed')} />;

  return (
    <Banner
      icon="shield-checkmark"
      title={t('profile.certificateChecked')}
      message={
        certificate &&
        t('profile.certificateValidity', { issuer: certificate.issuer, month: formatMonth(certificate.expiresOn) })
      }
    />
  );
}
