import { Banner, Icon, ListCard, ListRow } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useExternalLinks } from '../shared/useExternalLinks';

function ExternalLinkRow(rowProps) {
  return (
    <ListRow
      role="link"
      hasChevron={false}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      {...rowProps}
    />
  );
}

/** `children` are rows that precede the links. */
export function SupportLinks({ children }) {
  const { config } = useServices();
  const { t } = useLocalization();
  const links = useExternalLinks();

  return (
    <>
      {links.errorMessage ? <Banner tone="danger" message={links.errorMessage} /> : null}
      <ListCard>
        {children}
        <ExternalLinkRow
          icon="mail-outline"
          title={t('account.contactSupport')}
          subtitle={config.supportEmail}
          onPress={links.contactSupport}
        />
        <ExternalLinkRow icon="document-text-outline" title={t('account.terms')} onPress={links.openTerms} />
        <ExternalLinkRow icon="lock-closed-outline" title={t('account.privacy')} onPress={links.openPrivacyNotice} />
      </ListCard>
    </>
  );
}
