import { Banner, IconTile, ListCard, ListRow, Tick } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getCoastDate } from '../../../functions/domain/coastTime';
import { getCertificateReminderDate, isCertificateExpired } from '../../../functions/domain/verification';
import { useNow } from '../../../hooks/useNow';

function getRenewalState({ provider: { certificate, reviewRequestedAt }, now }) {
  if (reviewRequestedAt) return 'renewalPending';
  if (isCertificateExpired({ certificate, now })) return 'expired';
  return getCertificateReminderDate(certificate) <= getCoastDate(now) ? 'expiring' : null;
}

/** A verified provider's tick and certificate expiry, with a prompt once a renewal is due. */
export function CertificateStatus({ provider }) {
  const { t, formatDateWithYear } = useLocalization();
  const now = useNow();
  const { certificate, ticked } = provider;
  const date = formatDateWithYear(certificate.expiresOn);
  const renewalState = getRenewalState({ provider, now });

  return (
    <>
      {renewalState ? (
        <Banner
          tone={renewalState === 'renewalPending' ? 'info' : 'warning'}
          message={t(`verification.certificate.${renewalState}`, { date })}
        />
      ) : null}
      <ListCard>
        <ListRow
          leading={ticked ? <Tick size={36} /> : <IconTile icon="checkmark" tone="neutral" size={36} />}
          title={ticked ? t('verification.tick.granted') : t('verification.tick.missing')}
          subtitle={ticked ? t('verification.tick.grantedHint') : t('verification.tick.missingHint')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('verification.certificate.issuedBy', { issuer: certificate.issuer })}
          subtitle={
            isCertificateExpired({ certificate, now })
              ? t('verification.certificate.expiredOn', { date })
              : t('verification.certificate.validUntil', { date })
          }
        />
      </ListCard>
    </>
  );
}
