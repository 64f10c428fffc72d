import { StyleSheet } from 'react-native';

import { Avatar, RatingSummary, Row, Stack, Text, Tick } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { IconCaption } from '../IconCaption';
import { ExpandableText } from './ExpandableText';
import { VerificationBanner } from './VerificationBanner';

const AVATAR_SIZE = 84;
const MAX_TITLE_LENGTH = 32;

/** Must follow a cover directly, because its avatar overlaps the view above it. */
export function ProfileSummary({ provider }) {
  const { t, formatDetails, formatList } = useLocalization();
  const spotNames = formatList(provider.spots.map((spotCode) => t(`catalog.spots.${spotCode}`)));
  const languageNames = formatList(provider.languages.map((language) => t(`catalog.languages.${language}`)));

  return (
    <Stack gap="md" style={styles.summary}>
      <Stack gap="xs">
        <Avatar hasRing size={AVATAR_SIZE} name={provider.displayName} photoUrl={provider.photoUrl} />
        <Row gap="sm">
          <Text role="heading" variant={provider.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
            {provider.displayName}
          </Text>
          {provider.ticked ? <Tick size={20} /> : null}
        </Row>
        <Row isWrapping style={styles.details}>
          <RatingSummary variant="label" rating={provider.ratingAvg} reviewCount={provider.ratingCount} />
          <Text variant="label" color="textMuted">
            {formatDetails([t(`catalog.providerTypes.${provider.type}`), spotNames])}
          </Text>
        </Row>
      </Stack>
      <VerificationBanner provider={provider} />
      {provider.bio ? <ExpandableText text={provider.bio} /> : null}
      {languageNames ? <IconCaption icon="language-outline">{languageNames}</IconCaption> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -AVATAR_SIZE / 2, paddingHorizontal: SPACING.lg },
  details: { columnGap: SPACING.sm, rowGap: SPACING.xs },
});
