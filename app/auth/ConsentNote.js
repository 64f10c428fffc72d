import { StyleSheet } from 'react-native';

import { Banner, Row, Stack, Text, TextLink } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useExternalLinks } from '../shared/useExternalLinks';

export function ConsentNote() {
  const { t } = useLocalization();
  const links = useExternalLinks();

  return (
    <Stack>
      <Text variant="caption" color="textMuted">
        {t('auth.consent')}
      </Text>
      <Row isWrapping style={styles.links}>
        <TextLink role="link" variant="label" label={t('account.terms')} onPress={links.openTerms} />
        <TextLink role="link" variant="label" label={t('account.privacy')} onPress={links.openPrivacyNotice} />
      </Row>
      {links.errorMessage ? <Banner tone="danger" message={links.errorMessage} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.xl },
});
