import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components';
import { CARD_SHADOW, RADII, SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';

const VARIANT_COLORS = {
  received: { background: 'surface', text: 'text', caption: 'textMuted' },
  own: { background: 'primary', text: 'onPrimary', caption: 'onPrimary' },
  failed: { background: 'dangerSoft', text: 'text', caption: 'danger' },
};

/** `variant` is a key of VARIANT_COLORS. A received message calls `onReport` on a long press. */
export function MessageBubble({ variant, senderName, text, caption, onReport }) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const tokens = VARIANT_COLORS[variant];
  const bubbleStyle = [styles.bubble, { backgroundColor: colors[tokens.background] }];
  const content = (
    <>
      <Text isUserText color={tokens.text}>
        {text}
      </Text>
      <Text variant="small" weight="regular" align="end" color={tokens.caption}>
        {caption}
      </Text>
    </>
  );

  if (variant !== 'received') {
    return (
      <View
        accessible
        aria-label={t('chat.message.ownLabel', { time: caption, text })}
        style={[bubbleStyle, styles.own]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('chat.message.label', { name: senderName, time: caption, text })}
      accessibilityActions={[{ name: 'report', label: t('chat.message.report') }]}
      onAccessibilityAction={onReport}
      onLongPress={onReport}
      style={[bubbleStyle, styles.received]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: SPACING.xs },
  received: { alignSelf: 'flex-start', borderBottomStartRadius: SPACING.xs, boxShadow: CARD_SHADOW },
});
