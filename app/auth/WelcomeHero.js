import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover, IconButton, Logo, Row, Stack, Text } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

/** Takes the height that the buttons below it leave. */
export function WelcomeHero({ onClose }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const [textHeight, setTextHeight] = useState(0);
  const paddingTop = insets.top + (isCompact ? SPACING.sm : SPACING.xxl);

  return (
    <Cover spotCode="dahab" scrimHeight={paddingTop + textHeight} style={[styles.cover, { paddingTop }]}>
      <Stack gap={isCompact ? 'sm' : 'xl'} onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}>
        <Row gap="md">
          <Logo />
          <Text variant="title" color="onImage" style={styles.appName}>
            {t('auth.welcome.appName')}
          </Text>
          {onClose ? <IconButton variant="onImage" icon="close" label={t('common.close')} onPress={onClose} /> : null}
        </Row>
        <Stack gap="sm">
          <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onImage">
            {t('auth.welcome.title')}
          </Text>
          <Text variant="subheading" weight="regular" color="onImage">
            {t('auth.welcome.subtitle')}
          </Text>
        </Stack>
      </Stack>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingBottom: RADII.sheet + SPACING.lg },
  appName: { flex: 1, fontSize: 24 },
});
