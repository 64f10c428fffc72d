import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `isLarge` is for the root screen of a tab. `titleAccessory`, such as a Tick, follows the title. `titleAction` holds
 * Touchable props that make the title and subtitle a button.
 */
export function Header({ title, subtitle, titleAccessory, titleAction, onBack, trailing, isLarge, isOnImage }) {
  const { t } = useLocalization();
  const color = isOnImage ? 'onImage' : 'text';
  const TitleContainer = titleAction ? Touchable : Stack;
  return (
    <Row gap="sm" style={styles.header}>
      {onBack ? (
        <IconButton
          icon="chevron-back"
          size={26}
          color={color}
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      ) : null}
      <TitleContainer style={styles.titleContainer} {...titleAction}>
        <Row gap="xs">
          {title ? (
            <Text
              role="heading"
              variant={isLarge ? 'title' : 'subheading'}
              color={color}
              numberOfLines={2}
              style={!isLarge && styles.title}
            >
              {title}
            </Text>
          ) : null}
          {titleAccessory}
        </Row>
        {subtitle ? (
          <Text variant="caption" color={isOnImage ? 'onImage' : 'textMuted'} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </TitleContainer>
      {trailing ? (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  backButton: { marginStart: -SPACING.md, marginEnd: -SPACING.xs },
  titleContainer: { flex: 1, justifyContent: 'center' },
  title: { fontSize: 18, lineHeight: 24 },
  trailing: { maxWidth: '48%' },
});
