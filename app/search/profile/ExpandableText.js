import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextLink } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 320;

/** Shows a user's `text`, collapsed at first if it is long. */
export function ExpandableText({ text, variant }) {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <Text isUserText variant={variant} numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong ? (
        <TextLink
          variant="label"
          label={isExpanded ? t('profile.readLess') : t('profile.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
